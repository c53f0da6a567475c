import { type PropsWithChildren, type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { Column, ContentFrame } from "./layout";
import { SPACING } from "./theme";

/** A bar at the bottom of a screen that rises with the keyboard. */
export function ScreenFooter({
  children,
  onHeightChange,
}: PropsWithChildren<{ onHeightChange?: (height: number) => void }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        style={styles.footer}
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      >
        <ContentFrame>
          <Column>{children}</Column>
        </ContentFrame>
      </View>
    </KeyboardStickyView>
  );
}

/** A scrolling screen that keeps the focused field above the keyboard and `footer`. */
export function Screen({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        bottomOffset={footerHeight + SPACING.xl}
      >
        <ContentFrame>
          <View style={styles.content}>{children}</View>
        </ContentFrame>
      </KeyboardAwareScrollView>
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  content: {
    gap: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl + runtime.insets.bottom,
  },
  footer: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md + runtime.insets.bottom,
    backgroundColor: theme.colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: theme.colors.border,
  },
}));
