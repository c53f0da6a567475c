import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppleSignInButton } from "../../components/account/AppleSignInButton";
import { type Fact, FactList } from "../../components/FactList";
import { useUser } from "../../hooks/useRuntime";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Column, Row } from "../../ui/layout";
import { Logo } from "../../ui/Logo";
import { Screen } from "../../ui/Screen";
import { SPACING } from "../../ui/theme";

const STEPS: Fact[] = [
  {
    icon: "videocam-outline",
    label: "Rehearse",
    detail: "Record an opening, a closing or a witness, or import a recording.",
  },
  {
    icon: "people-outline",
    label: "Seat a jury",
    detail: "AI jurors with 14 outlooks react to the words, the voice and the body language.",
  },
  {
    icon: "trending-up-outline",
    label: "Fix what lost them",
    detail: "Jump to the exact line, take the rewrite, and see who changes their mind.",
  },
];

export function OnboardingScreen(): ReactNode {
  if (useUser().isOnboarded) return <Redirect href="/" />;
  return (
    <View style={styles.screen}>
      <Screen>
        <Row gap="md">
          <Logo />
          <AppText variant="title">Empanel</AppText>
        </Row>
        <AppText variant="largeTitle" role="heading">
          Hear from the jury before trial.
        </AppText>
        <FactList facts={STEPS} />
        <Column>
          <AppleSignInButton />
          <Button
            icon="mail-outline"
            label="Continue with Email"
            onPress={() => router.navigate("/sign-in")}
          />
          <Button
            variant="plain"
            label="Use My Own API Key"
            onPress={() => router.navigate("/api-key")}
          />
          <AppText variant="caption" isCentered>
            Your first analysis is free.
          </AppText>
        </Column>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  screen: { flex: 1, paddingTop: runtime.insets.top + SPACING.lg },
}));
