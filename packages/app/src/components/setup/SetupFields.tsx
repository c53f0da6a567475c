import {
  type AnalysisMode,
  analysisModeSchema,
  MAX_NOTES_LENGTH,
  partySideSchema,
  type TrialPhase,
} from "@empanel/shared";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import { MODE_LABELS, PARTY_SIDE_LABELS, TRIAL_PHASE_LABELS } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { ChoiceChips, SegmentedControl } from "../../ui/choices";
import { Column } from "../../ui/layout";
import { Section } from "../../ui/Section";
import { TextField } from "../../ui/TextField";
import type { SetupForm } from "./setupForm";
import { WitnessConsentField } from "./WitnessConsentField";

const PHASES_BY_MODE: Record<AnalysisMode, TrialPhase[]> = {
  presentation: ["opening", "closing", "other"],
  testimony: ["direct", "cross", "other"],
};

const MODE_HINTS: Record<AnalysisMode, string> = {
  presentation: "An opening, a closing or any talk. Everything below is optional.",
  testimony: "A practice Q&A with the camera on the witness. The details are optional.",
};

export function SetupFields({ form }: { form: SetupForm }): ReactNode {
  const { control } = form;
  const { field: modeField } = useController({ control, name: "mode" });
  const { field: sideField } = useController({ control, name: "partySide" });
  const { field: phaseField } = useController({ control, name: "trialPhase" });

  function selectMode(mode: AnalysisMode): void {
    modeField.onChange(mode);
    if (!PHASES_BY_MODE[mode].includes(phaseField.value)) phaseField.onChange("other");
  }

  return (
    <>
      <Column>
        <SegmentedControl
          values={analysisModeSchema.options}
          labels={MODE_LABELS}
          selectedValue={modeField.value}
          onSelect={selectMode}
        />
        <AppText variant="caption">{MODE_HINTS[modeField.value]}</AppText>
        {modeField.value === "testimony" && <WitnessConsentField form={form} />}
      </Column>
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Case name or topic"
        returnKeyType="done"
      />
      <Section title="Your side">
        <ChoiceChips
          values={partySideSchema.options}
          labels={PARTY_SIDE_LABELS}
          selectedValue={sideField.value}
          onSelect={sideField.onChange}
        />
      </Section>
      <Section title="Stage of trial">
        <ChoiceChips
          values={PHASES_BY_MODE[modeField.value]}
          labels={TRIAL_PHASE_LABELS}
          selectedValue={phaseField.value}
          onSelect={phaseField.onChange}
        />
      </Section>
      <TextField
        control={control}
        name="caseNotes"
        label="Case notes"
        multiline
        characterLimit={MAX_NOTES_LENGTH}
        placeholder="What would the jury already know?"
        hint="Jurors read these as background, so leave out strategy."
      />
      <TextField
        control={control}
        name="opposingArgument"
        label="The other side’s argument"
        multiline
        characterLimit={MAX_NOTES_LENGTH}
        placeholder="Their best points, in a few sentences"
        hint="Jurors who hear both sides give a more realistic reading."
      />
    </>
  );
}
