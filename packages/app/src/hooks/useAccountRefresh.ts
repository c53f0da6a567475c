import { useQuery } from "@tanstack/react-query";

import { useRuntime, useUser } from "./useRuntime";

/** Updates the cached account on mount and on return to the app. A failure leaves it as it is. */
export function useAccountRefresh(isEnabled = true): void {
  const { userStore } = useRuntime();
  const { account } = useUser();
  useQuery({
    queryKey: ["account", account?.id],
    queryFn: () => userStore.refreshAccount(),
    enabled: isEnabled && account !== null,
  });
}
