import { DarkTheme, DefaultTheme, router, Stack, type Theme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useUnistyles } from "react-native-unistyles";

import { useRuntime } from "../hooks/useRuntime";
import { SheetHost } from "../ui/SheetHost";
import { ThemedStack } from "./ThemedStack";

const TITLES_BY_ROUTE = {
  "sign-in": "Sign In",
  "api-key": "API Key",
  subscribe: "Subscribe",
  "delete-data": "Delete All Data",
  new: "New Analysis",
  record: "Record",
  "custom-juror": "Custom Juror",
  compare: "Compare",
  "analysis/[id]/review": "Review",
  "analysis/[id]/setup": "Details",
  "analysis/[id]/rename": "Rename",
  "analysis/[id]/jury": "Jury Builder",
  "analysis/[id]/processing": "Processing",
  "analysis/[id]/results": "Results",
  "analysis/[id]/try-again": "Try Again",
  "analysis/[id]/transcript": "Transcript",
  "analysis/[id]/delivery": "Delivery",
  "analysis/[id]/takeaways": "What the Jury Took Away",
  "analysis/[id]/objections": "Objection Check",
  "analysis/[id]/client": "The Jury’s View",
  "+not-found": "",
};

function useNavigationTheme(): Theme {
  const { theme, rt: runtime } = useUnistyles();
  const { background, border, primary, textPrimary } = theme.colors;
  const baseTheme = runtime.themeName === "dark" ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background,
      border,
      primary,
      card: background,
      text: textPrimary,
    },
  };
}

export function RootLayout(): ReactNode {
  const { userStore } = useRuntime();
  const navigationTheme = useNavigationTheme();
  useEffect(() => userStore.sessionExpired$.on(() => router.navigate("/sign-in")), [userStore]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <SheetHost>
            <StatusBar />
            <ThemedStack>
              <Stack.Screen name="(tabs)" options={{ headerShown: false, title: "Library" }} />
              <Stack.Screen
                name="onboarding"
                options={{ headerShown: false, title: "Welcome", animation: "fade" }}
              />
              {Object.entries(TITLES_BY_ROUTE).map(([name, title]) => (
                <Stack.Screen key={name} name={name} options={{ title }} />
              ))}
            </ThemedStack>
          </SheetHost>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
