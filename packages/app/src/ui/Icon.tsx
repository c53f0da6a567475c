import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { type ColorRole, RADII, type Tone } from "./theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
}

export function Icon({
  name,
  size = 20,
  color = "textSecondary",
}: IconProps & { color?: ColorRole }): ReactNode {
  const { theme } = useUnistyles();
  return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} />;
}

export function CircledIcon({
  name,
  size = 40,
  tone = "primary",
}: IconProps & { tone?: Tone }): ReactNode {
  return (
    <View style={styles.circle(size, tone)}>
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

export function SelectionIcon({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={24} />
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: (size: number, tone: Tone) => ({
    width: size,
    height: size,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.tints[tone],
  }),
}));
