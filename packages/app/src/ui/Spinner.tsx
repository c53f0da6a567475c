import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import type { ColorRole } from "./theme";

export function Spinner({ color = "primary" }: { color?: ColorRole }): ReactNode {
  const { theme } = useUnistyles();
  return <ActivityIndicator aria-label="In progress" color={theme.colors[color]} />;
}
