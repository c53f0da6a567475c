import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { type ColorRole, RADII, SPACING } from "./theme";
import { TouchTarget } from "./TouchTarget";

type ButtonVariant = "primary" | "secondary" | "plain" | "destructive";

const CONTENT_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: "onPrimary",
  secondary: "primary",
  plain: "primary",
  destructive: "negative",
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconName;
  /** For a navigation bar. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isLoading,
  isDisabled,
}: ButtonProps): ReactNode {
  const color = CONTENT_COLORS[variant];
  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
    >
      <View style={[styles.pill, styles[variant], isCompact && styles.compact]}>
        {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
        <AppText variant="headline" color={color} isCentered allowFontScaling={!isCompact}>
          {label}
        </AppText>
      </View>
    </TouchTarget>
  );
}

/** `label` is read by screen readers and not drawn. */
export function IconButton({ label, onPress, icon }: Action & { icon: IconName }): ReactNode {
  return (
    <TouchTarget aria-label={label} onPress={() => onPress()}>
      <View style={styles.iconFrame}>
        <Icon name={icon} size={22} color="primary" />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: 36, gap: SPACING.xs, paddingHorizontal: SPACING.md },
  primary: { backgroundColor: theme.colors.primary },
  secondary: { backgroundColor: theme.tints.primary },
  plain: { backgroundColor: "transparent" },
  destructive: { backgroundColor: theme.tints.negative },
  iconFrame: { alignItems: "center" },
}));
