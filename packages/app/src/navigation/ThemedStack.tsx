import { type NativeStackNavigationOptions, Stack } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { Platform, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { CrashScreen } from "../screens/FailureScreen";
import { SPACING } from "../ui/theme";

export function ThemedStack({ children }: PropsWithChildren): ReactNode {
  const { theme } = useUnistyles();
  const screenOptions: NativeStackNavigationOptions = {
    headerShadowVisible: false,
    headerBackButtonDisplayMode: "minimal",
    headerTintColor: theme.colors.textPrimary,
    headerTitleStyle: { fontWeight: "600" },
  };
  return (
    <Stack screenOptions={screenOptions} unstable_screenErrorBoundary={CrashScreen}>
      {children}
    </Stack>
  );
}

/** Only iOS has a collapsing large title; elsewhere the bar's own title is enlarged. */
export function createLargeTitleOptions(title: string): NativeStackNavigationOptions {
  if (Platform.OS !== "ios")
    return { title, headerTitleStyle: { fontSize: 28, fontWeight: "700" } };
  // Before iOS 26 the collapsed bar is transparent unless it is given a blur.
  const headerBlurEffect = parseInt(Platform.Version) < 26 ? "systemChromeMaterial" : undefined;
  return {
    title,
    headerLargeTitleEnabled: true,
    headerLargeStyle: { backgroundColor: "transparent" },
    headerBlurEffect,
  };
}

/** Puts `children` at the trailing end of the current screen's navigation bar. */
export function HeaderActions({ children }: PropsWithChildren): ReactNode {
  return (
    <Stack.Screen
      options={{ headerRight: () => children && <View style={styles.actions}>{children}</View> }}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.sm },
});
