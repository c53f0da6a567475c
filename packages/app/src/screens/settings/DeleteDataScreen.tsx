import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { closeScreen } from "../../navigation/routes";
import { deleteAllData } from "../../state/deletion";
import { Button } from "../../ui/Button";
import { ErrorNotice, Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Heading, Section } from "../../ui/Section";
import { TextBox } from "../../ui/TextField";

const CONFIRMATION_WORD = "DELETE";
const CONFIRMATION_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export function DeleteDataScreen(): ReactNode {
  const runtime = useRuntime();
  const [confirmationText, setConfirmationText] = useState("");
  const deletion = useMutation({
    mutationFn: () => deleteAllData(runtime),
    onSuccess: closeScreen,
  });
  const isConfirmed = confirmationText.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Screen
      isFooterSticky
      footer={
        <Button
          variant="destructive"
          label="Delete Everything"
          isDisabled={!isConfirmed}
          isLoading={deletion.isPending}
          onPress={deletion.mutate}
        />
      }
    >
      <Heading
        title="Erase Empanel’s data from this phone"
        message="This cancels running analyses, removes every recording, result, custom juror and your API key, and signs you out. Your account and plan remain."
      />
      <Notice
        tone="warning"
        message="There is no backup. Export anything you want to keep first."
      />
      <Section title={CONFIRMATION_LABEL}>
        <TextBox
          label={CONFIRMATION_LABEL}
          autoCapitalize="characters"
          autoCorrect={false}
          value={confirmationText}
          onChangeText={setConfirmationText}
        />
      </Section>
      <ErrorNotice error={deletion.error} />
    </Screen>
  );
}
