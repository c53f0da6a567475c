import { PRESETS } from "@empanel/shared";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { useUser } from "../../hooks/useRuntime";
import { ChoiceChips } from "../../ui/choices";
import { Section } from "../../ui/Section";
import type { PersonaSelectionProps } from "./PersonaGrid";

export function PresetRow({
  selectedIds,
  onChange,
}: Omit<PersonaSelectionProps, "personas">): ReactNode {
  const { lastPersonaIds } = useUser();
  const lastPanel = {
    id: "last-panel",
    name: "Last Panel",
    description: "The jurors you chose last time.",
    personaIds: lastPersonaIds,
  };
  const presets = lastPersonaIds.length > 0 ? [lastPanel, ...PRESETS] : PRESETS;
  const activePreset = presets.findLast(
    ({ personaIds }) =>
      personaIds.length === selectedIds.length &&
      personaIds.every((id) => selectedIds.includes(id)),
  );

  return (
    <Section title="Presets" caption={activePreset?.description ?? "Your own mix."}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <ChoiceChips
          values={presets.map((preset) => preset.id)}
          labels={Object.fromEntries(presets.map((preset) => [preset.id, preset.name]))}
          selectedValue={activePreset?.id}
          onSelect={(presetId) =>
            onChange(presets.find((preset) => preset.id === presetId)?.personaIds ?? [])
          }
        />
      </ScrollView>
    </Section>
  );
}
