import { type PropsWithChildren, type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { Column, ContentFrame } from "./layout";
import { SPACING } from "./theme";

export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.footer}>
      <ContentFrame>
        <Column>{children}</Column>
      </ContentFrame>
    </View>
  );
}

interface ScreenProps extends PropsWithChildren {
  footer?: ReactNode;
  /** Raises `footer` with the keyboard. A tall footer would leave no room for the field. */
  isFooterSticky?: boolean;
}

/** A scrolling screen that keeps the focused field above the keyboard. */
export function Screen({ footer, isFooterSticky = false, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        bottomOffset={2 * SPACING.xl + (isFooterSticky ? footerHeight : 0)}
      >
        <ContentFrame>
          <View style={styles.content}>{children}</View>
        </ContentFrame>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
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
