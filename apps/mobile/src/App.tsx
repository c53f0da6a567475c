// The themes must be configured before any style sheet is created.
import "@empanel/app/ui/configureTheme";
import { AppProvider } from "@empanel/app/AppProvider";
import type { Services } from "@empanel/app/services/services";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

const routeContext = require.context("../app", true, /\.tsx$/);

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routeContext} />
    </AppProvider>
  );
}
