import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Column } from "./layout";
import { SPACING } from "./theme";
import { TouchTarget } from "./TouchTarget";

export interface ListRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  accessory?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  icon,
  label,
  detail,
  accessory,
  isDestructive,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <View style={styles.row}>
      <Icon name={icon} size={22} color={isDestructive ? "negative" : "primary"} />
      <Column gap="none" isFlexible>
        <AppText variant="headline" color={isDestructive ? "negative" : "textPrimary"}>
          {label}
        </AppText>
        {detail ? <AppText color="textSecondary">{detail}</AppText> : null}
      </Column>
      {accessory}
      {onPress && <Icon name="chevron-forward" size={16} />}
    </View>
  );
  return onPress ? <TouchTarget onPress={() => onPress()}>{content}</TouchTarget> : content;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
