import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MAX_CONTENT_WIDTH, SPACING, type SpacingStep } from "./theme";

interface ColumnProps extends PropsWithChildren {
  gap?: SpacingStep;
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
  isCentered?: boolean;
}

export function Column({ gap = "sm", isFlexible, isCentered, children }: ColumnProps): ReactNode {
  return (
    <View style={[styles.gap(gap), isFlexible && styles.flexible, isCentered && styles.centered]}>
      {children}
    </View>
  );
}

interface RowProps extends PropsWithChildren {
  gap?: SpacingStep;
  canWrap?: boolean;
  /** Pushes the children to the two ends. */
  isJustified?: boolean;
}

export function Row({ gap = "sm", canWrap, isJustified, children }: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        styles.gap(gap),
        canWrap && styles.wrapping,
        isJustified && styles.justified,
      ]}
    >
      {children}
    </View>
  );
}

/** Fits as many columns as it can. `minColumnWidth` grows with the user's text size. */
export function Grid({
  minColumnWidth,
  children,
}: PropsWithChildren<{ minColumnWidth: number }>): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={styles.cell(minColumnWidth)}>{child}</View>,
      )}
    </View>
  );
}

/** Applies the side margins, and centers the content on a tablet. */
export function ContentFrame({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.contentFrame}>{children}</View>;
}

export function Spacer({ size }: { size: SpacingStep }): ReactNode {
  return <View style={styles.spacer(size)} />;
}

const styles = StyleSheet.create((_theme, runtime) => ({
  gap: (step: SpacingStep) => ({ gap: SPACING[step] }),
  spacer: (step: SpacingStep) => ({ height: SPACING[step] }),
  flexible: { flex: 1 },
  centered: { alignItems: "center" },
  row: { flexDirection: "row", alignItems: "center", flexShrink: 1 },
  wrapping: { flexWrap: "wrap" },
  justified: { justifyContent: "space-between" },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: (minWidth: number) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: minWidth * runtime.fontScale,
  }),
  contentFrame: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    marginHorizontal: "auto",
    paddingHorizontal: SPACING.lg,
  },
}));
