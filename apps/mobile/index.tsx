import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactNode } from "react";

import { App } from "./src/App";
import { createNativeServices } from "./src/services/nativeServices";

const services = createNativeServices(Constants.expoConfig?.extra?.settings);

function ProductionApp(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
