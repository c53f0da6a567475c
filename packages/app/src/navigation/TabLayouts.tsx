import { Redirect, Stack } from "expo-router";
import { type BottomTabNavigationOptions, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";

import { useAccountRefresh } from "../hooks/useAccountRefresh";
import { useUser } from "../hooks/useRuntime";
import { getActiveRoute } from "../state/UserStore";
import { Icon } from "../ui/Icon";
import { createLargeTitleOptions, ThemedStack } from "./ThemedStack";

function createTabOptions(
  title: string,
  icon: "albums" | "stats-chart" | "settings",
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={icon} size={22} color="primary" />
      ) : (
        <Icon name={`${icon}-outline`} size={22} />
      ),
  };
}

export function TabsLayout(): ReactNode {
  const { theme } = useUnistyles();
  const user = useUser();
  useAccountRefresh(getActiveRoute(user) === "hosted");

  if (!user.isOnboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: theme.colors.textSecondary,
        tabBarStyle: { backgroundColor: theme.colors.card },
      }}
    >
      <Tabs.Screen name="(library)" options={createTabOptions("Library", "albums")} />
      <Tabs.Screen name="progress" options={createTabOptions("Progress", "stats-chart")} />
      <Tabs.Screen name="settings" options={createTabOptions("Settings", "settings")} />
    </Tabs>
  );
}

export function LibraryLayout(): ReactNode {
  return (
    <ThemedStack>
      <Stack.Screen name="index" options={createLargeTitleOptions("Library")} />
    </ThemedStack>
  );
}

export function ProgressLayout(): ReactNode {
  return (
    <ThemedStack>
      <Stack.Screen name="index" options={createLargeTitleOptions("Progress")} />
    </ThemedStack>
  );
}

export function SettingsLayout(): ReactNode {
  return (
    <ThemedStack>
      <Stack.Screen name="index" options={createLargeTitleOptions("Settings")} />
      <Stack.Screen name="plan" options={{ title: "Plan" }} />
      <Stack.Screen name="guide" options={{ title: "User Guide" }} />
      <Stack.Screen name="privacy" options={{ title: "Where Your Data Goes" }} />
    </ThemedStack>
  );
}
