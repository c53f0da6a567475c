import { router } from "expo-router";
import type { ReactNode } from "react";

import { Notice } from "../../ui/Notice";

export function SignInPrompt(): ReactNode {
  return (
    <Notice
      tone="primary"
      message="Sign in to use your free analysis or a subscription."
      action={{ label: "Sign In", onPress: () => router.navigate("/sign-in") }}
    />
  );
}
