import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { ErrorNotice } from "../../ui/Notice";

export function AppleSignInButton(): ReactNode {
  const { services, userStore } = useRuntime();
  const { appleSignIn, backend } = services;
  const signIn = useMutation({
    async mutationFn() {
      const credential = await appleSignIn?.requestCredential();
      if (credential) await userStore.startSession(await backend.signInWithApple(credential));
    },
  });

  if (!appleSignIn) return null;
  return (
    <>
      <ErrorNotice error={signIn.error} />
      <appleSignIn.Button onPress={() => signIn.mutate()} />
    </>
  );
}
