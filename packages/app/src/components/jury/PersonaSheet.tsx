import type { Persona } from "@empanel/shared";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { deleteCustomPersona } from "../../state/library/personas";
import { Button } from "../../ui/Button";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { Grid } from "../../ui/layout";
import { LabeledText } from "../../ui/Section";
import { Sheet } from "../../ui/Sheet";
import { JurorIdentity } from "./JurorAvatar";

export function PersonaSheet({
  persona,
  onClose,
}: {
  persona: Persona;
  onClose: () => void;
}): ReactNode {
  const { database } = useRuntime();
  const [isDeleting, setIsDeleting] = useState(false);

  function openEditor(): void {
    onClose();
    router.navigate({ pathname: "/custom-juror", params: { personaId: persona.id } });
  }

  if (isDeleting) {
    return (
      <ConfirmSheet
        title={`Delete ${persona.name}?`}
        message="Feedback this juror has already given stays in your results."
        confirmLabel="Delete Juror"
        onConfirm={() => deleteCustomPersona(database, persona.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Juror profile" onClose={onClose}>
      <JurorIdentity persona={persona} />
      <LabeledText label="Background" text={persona.background} />
      <LabeledText label="Outlook" text={persona.worldview} />
      {persona.builtIn ? (
        <LabeledText label="Bias" text={persona.bias} />
      ) : (
        <Grid minColumnWidth={120}>
          <Button variant="secondary" label="Edit" onPress={openEditor} />
          <Button variant="destructive" label="Delete" onPress={() => setIsDeleting(true)} />
        </Grid>
      )}
    </Sheet>
  );
}
