import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { RADII, SPACING, type Tone } from "./theme";

export interface BadgeAppearance {
  tone: Tone;
  icon: IconName;
}

export function Badge({ label, tone, icon }: BadgeAppearance & { label: string }): ReactNode {
  return (
    <View style={styles.badge(tone)}>
      <Icon name={icon} size={13} color={tone} />
      <AppText variant="label" color={tone} isNumeric>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone: Tone) => ({
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.control,
    backgroundColor: theme.tints[tone],
  }),
}));
