import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./AppText";
import { type Action, Button } from "./Button";
import { CircledIcon, type IconName } from "./Icon";
import { SPACING, type Tone } from "./theme";

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <CircledIcon name={icon} size={72} tone={tone} />
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 180 },
  container: {
    alignItems: "center",
    alignSelf: "center",
    maxWidth: 420,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xl,
  },
});
