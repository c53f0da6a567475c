import { DEFAULT_MODEL_ID, verifyModelAccess } from "@empanel/analysis/model/modelClient";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Switch } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { ReadinessNotice } from "../../components/setup/ReadinessNotice";
import { useRuntime, useUser } from "../../hooks/useRuntime";
import { closeScreen } from "../../navigation/routes";
import { apiKeyFormSchema, createStoredKeyClient } from "../../state/apiKey";
import { Button } from "../../ui/Button";
import { ListCard } from "../../ui/Card";
import { Column } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { ErrorNotice, Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Heading } from "../../ui/Section";
import { TextField } from "../../ui/TextField";

function KeyEntryForm(): ReactNode {
  const { services, userStore } = useRuntime();
  const { isOnboarded } = useUser();
  const form = useForm({ defaultValues: { apiKey: "" }, resolver: zodResolver(apiKeyFormSchema) });
  const saving = useMutation({
    async mutationFn(apiKey: string) {
      await verifyModelAccess(services.createModelClient(apiKey), DEFAULT_MODEL_ID);
      await userStore.saveApiKey(apiKey);
      if (!isOnboarded) closeScreen();
    },
  });
  const submitForm = form.handleSubmit(({ apiKey }) => saving.mutate(apiKey));

  return (
    <>
      <TextField
        control={form.control}
        name="apiKey"
        label="Anthropic API key"
        placeholder="sk-ant-…"
        hint="Create one in the Anthropic Console. It stays in this phone’s secure storage and goes only to Anthropic."
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={submitForm}
      />
      <Column>
        <ErrorNotice error={saving.error} />
        <Button label="Test and Save" isLoading={saving.isPending} onPress={submitForm} />
      </Column>
    </>
  );
}

function SavedKeyControls(): ReactNode {
  const { services, userStore } = useRuntime();
  const { isOwnKeyEnabled } = useUser();
  const { theme } = useUnistyles();
  const keyTest = useMutation({
    mutationFn: async () =>
      verifyModelAccess(await createStoredKeyClient(services), DEFAULT_MODEL_ID),
  });
  const removal = useMutation({ mutationFn: () => userStore.deleteApiKey() });
  const routeChange = useMutation({
    mutationFn: (isEnabled: boolean) => userStore.updatePreferences({ isOwnKeyEnabled: isEnabled }),
  });

  return (
    <>
      <ListCard>
        <ListRow icon="key-outline" label="Key saved" detail="sk-ant-••••••••••••" />
        <ListRow
          icon="swap-horizontal-outline"
          label="Analyze with my key"
          detail={
            isOwnKeyEnabled ? "Anthropic bills you directly." : "Analyses use your Empanel plan."
          }
          accessory={
            <Switch
              aria-label="Analyze with my key"
              value={isOwnKeyEnabled}
              trackColor={{ true: theme.colors.positive }}
              onValueChange={(isEnabled) => routeChange.mutate(isEnabled)}
            />
          }
        />
      </ListCard>
      <ReadinessNotice />
      <Column>
        <ErrorNotice error={keyTest.error ?? removal.error ?? routeChange.error} />
        {keyTest.isSuccess && <Notice tone="positive" message="The key works." />}
        <Button
          variant="secondary"
          label="Test Key"
          isLoading={keyTest.isPending}
          onPress={keyTest.mutate}
        />
        <Button
          variant="destructive"
          label="Remove Key"
          isLoading={removal.isPending}
          onPress={removal.mutate}
        />
      </Column>
    </>
  );
}

export function ApiKeyScreen(): ReactNode {
  const { hasApiKey } = useUser();
  return (
    <Screen>
      <Heading
        title="Use your own Anthropic account"
        message="Analyses run from this phone, with no monthly limit and recordings of up to 45 minutes. Empanel’s server sees none of it."
      />
      {hasApiKey ? <SavedKeyControls /> : <KeyEntryForm />}
    </Screen>
  );
}
