import { Children, type PropsWithChildren, type ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RADII, SPACING } from "./theme";

interface CardProps extends PropsWithChildren {
  isHighlighted?: boolean;
}

export function Card({ isHighlighted, children }: CardProps): ReactNode {
  return (
    <View style={[styles.surface, styles.padded, isHighlighted && styles.highlighted]}>
      {children}
    </View>
  );
}

export function PressableCard({
  isHighlighted,
  ...props
}: CardProps & Omit<PressableProps, "style">): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.surface,
        styles.padded,
        styles.compact,
        isHighlighted && styles.highlighted,
        (pressed || props.disabled) && styles.dimmed,
      ]}
    />
  );
}

/** A card of rows with a separator between them. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && styles.separated}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function Separator(): ReactNode {
  return <View style={styles.separated} />;
}

const styles = StyleSheet.create((theme) => ({
  surface: {
    backgroundColor: theme.colors.card,
    borderRadius: RADII.card,
    borderCurve: "continuous",
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.border,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  compact: { flexGrow: 1, padding: SPACING.md, gap: SPACING.xs },
  highlighted: {
    borderColor: theme.colors.primary,
    outlineColor: theme.colors.primary,
    outlineWidth: 1,
    outlineStyle: "solid",
  },
  dimmed: { opacity: 0.55 },
  separated: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: theme.colors.border },
}));
