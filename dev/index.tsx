// The development entry of the app, for a phone and for the browser preview.
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { DevelopmentApp } from "./src/DevelopmentApp";

registerRootComponent(DevelopmentApp);
