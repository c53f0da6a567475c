import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { CircledIcon } from "../../ui/Icon";
import { RADII, SPACING } from "../../ui/theme";

const BAR_WEIGHTS = [0.25, 0.45, 0.7, 0.55, 0.85, 1, 0.85, 0.55, 0.7, 0.45, 0.25];
const BAR_WIDTH = 8;
const MAX_BAR_HEIGHT = 88;

export function LevelMeter({ level }: { level: number }): ReactNode {
  return (
    <View accessible role="img" aria-label="Microphone level" style={styles.meter}>
      <CircledIcon name="mic" size={80} />
      <View style={styles.bars}>
        {BAR_WEIGHTS.map((weight, index) => (
          <View
            key={index}
            style={[styles.bar, { height: Math.max(BAR_WIDTH, level * weight * MAX_BAR_HEIGHT) }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  meter: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.lg },
  bars: { height: MAX_BAR_HEIGHT, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  bar: { width: BAR_WIDTH, borderRadius: RADII.pill, backgroundColor: theme.colors.primary },
}));
