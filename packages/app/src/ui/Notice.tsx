import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getErrorMessage } from "../text/errorMessages";
import { AppText } from "./AppText";
import type { Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";
import { RADII, SPACING, type Tone } from "./theme";
import { TouchTarget } from "./TouchTarget";

const ICONS: Record<Tone, IconName> = {
  primary: "information-circle",
  neutral: "information-circle",
  positive: "checkmark-circle",
  warning: "warning",
  negative: "alert-circle",
};

export function TintedBox({ tone, children }: PropsWithChildren<{ tone: Tone }>): ReactNode {
  return <View style={styles.box(tone)}>{children}</View>;
}

export function Notice({
  tone,
  message,
  action,
}: {
  tone: Tone;
  message: string;
  action?: Action;
}): ReactNode {
  return (
    <TintedBox tone={tone}>
      <Row>
        <Icon name={ICONS[tone]} color={tone} />
        <AppText role={tone === "negative" ? "alert" : undefined}>{message}</AppText>
      </Row>
      {action && (
        <TouchTarget onPress={() => action.onPress()}>
          <AppText variant="headline" color={tone} isCentered>
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </TintedBox>
  );
}

/** Draws nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
  }, [error]);
  return error && <Notice tone="negative" message={getErrorMessage(error)} />;
}

const styles = StyleSheet.create((theme) => ({
  box: (tone: Tone) => ({
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: theme.tints[tone],
  }),
}));
