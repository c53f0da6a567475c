import {
  emailStartRequestSchema,
  type EmailVerifyRequest,
  emailVerifyRequestSchema,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "@empanel/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import { AppleSignInButton } from "../../components/account/AppleSignInButton";
import { useRuntime, useUser } from "../../hooks/useRuntime";
import { closeScreen } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { Column } from "../../ui/layout";
import { ErrorNotice, Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Heading } from "../../ui/Section";
import { TextField } from "../../ui/TextField";

function EmailStep({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const { backend } = useRuntime().services;
  const { isOnboarded } = useUser();
  const form = useForm({
    defaultValues: { email: "" },
    resolver: zodResolver(emailStartRequestSchema),
  });
  const sending = useMutation({
    mutationFn: (email: string) => backend.requestEmailCode(email),
    onSuccess: (_result, email) => onCodeSent(email),
  });
  const submitForm = form.handleSubmit(({ email }) => sending.mutate(email));

  return (
    <>
      {isOnboarded && (
        <Notice
          tone="primary"
          message="Sign in to send recordings to the jury. Everything in your Library is safe."
        />
      )}
      <Heading
        title="What’s your email?"
        message="We’ll send you a one-time code. There’s no password."
      />
      <TextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="you@firm.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Column>
        <ErrorNotice error={sending.error} />
        <Button label="Send Code" isLoading={sending.isPending} onPress={submitForm} />
        {isOnboarded && <AppleSignInButton />}
      </Column>
    </>
  );
}

function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactNode {
  const { services, userStore } = useRuntime();
  const form = useForm({
    defaultValues: { email, code: "" },
    resolver: zodResolver(emailVerifyRequestSchema),
  });
  const verification = useMutation({
    mutationFn: async (request: EmailVerifyRequest) =>
      userStore.startSession(await services.backend.verifyEmailCode(request)),
  });
  const resending = useMutation({
    mutationFn: () => services.backend.requestEmailCode(email),
    onSuccess: () => verification.reset(),
  });
  const submitForm = form.handleSubmit((request) => verification.mutate(request));

  return (
    <>
      <Heading
        title="Check your email"
        message={`We sent a 6-digit code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      />
      <TextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Column>
        <ErrorNotice error={resending.error ?? verification.error} />
        {resending.isSuccess && verification.isIdle && (
          <Notice tone="positive" message="A new code is on its way." />
        )}
        <Button label="Sign In" isLoading={verification.isPending} onPress={submitForm} />
        <Button
          variant="plain"
          label="Send a New Code"
          isLoading={resending.isPending}
          onPress={resending.mutate}
        />
        <Button variant="plain" label="Use a Different Email" onPress={onChangeEmail} />
      </Column>
    </>
  );
}

export function SignInScreen(): ReactNode {
  const isSignedIn = useUser().account !== null;
  const [email, setEmail] = useState<string | null>(null);
  useEffect(() => {
    if (isSignedIn) closeScreen();
  }, [isSignedIn]);

  return (
    <Screen>
      {email ? (
        <CodeStep email={email} onChangeEmail={() => setEmail(null)} />
      ) : (
        <EmailStep onCodeSent={setEmail} />
      )}
    </Screen>
  );
}
