import { hasActiveSubscription } from "@empanel/shared";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { Button } from "../../ui/Button";
import { ErrorNotice, Notice } from "../../ui/Notice";

export function RestoreButton({ onRestored }: { onRestored?: () => void }): ReactNode {
  const { services, userStore } = useRuntime();
  const restoration = useMutation({
    async mutationFn() {
      await userStore.withToken(() => services.billing.restore());
      const account = await userStore.refreshAccount();
      return { isSubscribed: hasActiveSubscription(account) };
    },
    onSuccess({ isSubscribed }) {
      if (isSubscribed) onRestored?.();
    },
  });
  return (
    <>
      <ErrorNotice error={restoration.error} />
      {restoration.data && (
        <Notice
          tone="neutral"
          message={
            restoration.data.isSubscribed
              ? "Your subscription is active."
              : "No active subscription was found for this account."
          }
        />
      )}
      <Button
        variant="plain"
        label="Restore Purchase"
        isLoading={restoration.isPending}
        onPress={restoration.mutate}
      />
    </>
  );
}
