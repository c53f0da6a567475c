import type { ReactNode } from "react";
import { Platform, Text, type TextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ColorRole } from "./theme";

type TextVariant =
  | "largeTitle"
  | "title"
  | "headline"
  | "largeBody"
  | "body"
  | "label"
  | "caption"
  | "overline"
  | "quote";

const MAX_FONT_SCALE = 2;

interface AppTextProps extends Omit<TextProps, "style"> {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  /** Gives digits equal widths. */
  isNumeric?: boolean;
}

export function AppText({
  variant = "body",
  color,
  isCentered,
  isNumeric,
  ...props
}: AppTextProps): ReactNode {
  const defaultColor =
    variant === "caption" || variant === "overline" ? "textSecondary" : "textPrimary";
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.text(color ?? defaultColor),
        styles[variant],
        isCentered && styles.centered,
        isNumeric && styles.numeric,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (color: ColorRole) => ({ color: theme.colors[color], flexShrink: 1 }),
  centered: { textAlign: "center" },
  numeric: { fontVariant: ["tabular-nums"] },
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: "700", letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "700", letterSpacing: -0.3 },
  headline: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  largeBody: { fontSize: 20, lineHeight: 28 },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  quote: {
    fontSize: 16,
    lineHeight: 23,
    fontFamily: Platform.select({ ios: "Georgia", default: "serif" }),
  },
}));
