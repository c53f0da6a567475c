import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { RuntimeContext } from "./hooks/useRuntime";
import { FailureScreen } from "./screens/FailureScreen";
import type { Services } from "./services/services";
import { type Runtime, startRuntime, stopRuntime } from "./state/runtime";

type Startup =
  | { status: "starting" }
  | { status: "failed" }
  | { status: "ready"; runtime: Runtime };

/** Starts the runtime on `services`. The splash screen stays until `children` are drawn. */
export function AppProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [startup, setStartup] = useState<Startup>({ status: "starting" });

  useEffect(() => {
    if (startup.status !== "starting") {
      hideSplashScreen();
      return;
    }
    startRuntime(services).then(
      (runtime) => setStartup({ status: "ready", runtime }),
      (error: unknown) => {
        console.error(error);
        setStartup({ status: "failed" });
      },
    );
  }, [services, startup]);

  useEffect(() => {
    return () => {
      if (startup.status === "ready") stopRuntime(startup.runtime);
    };
  }, [startup]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      // iOS can launch the app in the background, where the locked keystore fails the startup.
      if (state === "active" && startup.status === "failed") setStartup({ status: "starting" });
    });
    return () => subscription.remove();
  }, [startup.status]);

  switch (startup.status) {
    case "starting":
      return null;
    case "failed":
      return (
        <FailureScreen
          title="Your Library didn’t open"
          message="Nothing has been deleted. Check that the phone has free storage, then try again."
          action={{ label: "Retry", onPress: () => setStartup({ status: "starting" }) }}
        />
      );
    case "ready":
      return (
        <RuntimeContext value={startup.runtime}>
          <QueryClientProvider client={startup.runtime.queryClient}>{children}</QueryClientProvider>
        </RuntimeContext>
      );
  }
}
