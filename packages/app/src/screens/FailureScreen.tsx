import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { returnToLibrary } from "../navigation/routes";
import { EmptyState, type EmptyStateProps } from "../ui/EmptyState";

export function FailureScreen(
  props: Pick<EmptyStateProps, "title" | "message" | "action">,
): ReactNode {
  return (
    <View style={styles.screen}>
      <EmptyState icon="alert-circle-outline" tone="warning" {...props} />
    </View>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <FailureScreen
      title="This isn’t here anymore"
      message="It may have been deleted."
      action={{ label: "Back to Library", onPress: returnToLibrary }}
    />
  );
}

/** Replaces a screen that threw while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  function leaveScreen(): void {
    returnToLibrary();
    void retry();
  }
  return (
    <FailureScreen
      title="This screen ran into a problem"
      message="Your recordings and results are safe."
      action={{ label: "Back to Library", onPress: leaveScreen }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, justifyContent: "center", backgroundColor: theme.colors.background },
}));
