import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RADII } from "../theme";

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={styles.fill(percent)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    height: 6,
    borderRadius: RADII.pill,
    overflow: "hidden",
    backgroundColor: theme.tints.neutral,
  },
  fill: (percent: number) => ({
    width: `${percent}%`,
    height: "100%",
    borderRadius: RADII.pill,
    backgroundColor: theme.colors.primary,
  }),
}));
