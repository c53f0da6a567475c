import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import { AppText } from "../../ui/AppText";
import { PressableCard } from "../../ui/Card";
import { SelectionIcon } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import type { SetupForm } from "./setupForm";

export function WitnessConsentField({ form }: { form: SetupForm }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: "hasWitnessConsent" });
  return (
    <Column>
      <PressableCard
        role="checkbox"
        aria-checked={field.value}
        onPress={() => field.onChange(!field.value)}
      >
        <Row gap="md">
          <SelectionIcon isSelected={field.value} />
          <AppText>
            The witness has agreed to be recorded and to have AI jurors assess how they come across.
          </AppText>
        </Row>
      </PressableCard>
      {fieldState.error && (
        <AppText variant="caption" color="negative" role="alert">
          {fieldState.error.message}
        </AppText>
      )}
    </Column>
  );
}
