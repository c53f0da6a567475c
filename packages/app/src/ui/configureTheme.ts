import { StyleSheet } from "react-native-unistyles";

import { type Theme, THEMES } from "./theme";

declare module "react-native-unistyles" {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({ themes: THEMES, settings: { adaptiveThemes: true } });
