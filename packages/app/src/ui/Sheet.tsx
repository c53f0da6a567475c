import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from "react";
import { BackHandler, Keyboard, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { ContentFrame, Row } from "./layout";
import { openSheetCount$ } from "./SheetHost";
import { SPACING } from "./theme";

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called after the user dismisses the sheet. The parent then stops rendering it. */
  onClose: () => void;
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const { theme } = useUnistyles();

  useEffect(() => {
    isMountedRef.current = true;
    openSheetCount$.set((count) => count + 1);
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
      openSheetCount$.set((count) => count - 1);
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // Unmounting also dismisses the modal, and must not close a sheet that replaced this one.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SPACING.xl}
      backdropComponent={SheetBackdrop}
      backgroundStyle={{ backgroundColor: theme.colors.card, borderRadius: SPACING.xl }}
      handleIndicatorStyle={{ backgroundColor: theme.colors.textSecondary }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <ContentFrame>
          <View role="dialog" style={styles.content}>
            <Row isJustified>
              <AppText variant="title" role="heading" numberOfLines={3}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={() => modalRef.current?.dismiss()} />
            </Row>
            {children}
          </View>
        </ContentFrame>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  content: { gap: SPACING.lg, paddingBottom: SPACING.xl + runtime.insets.bottom },
}));
