import type { Persona } from "@empanel/shared";
import { selectionAsync } from "expo-haptics";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { Button } from "../../ui/Button";
import { Grid } from "../../ui/layout";
import { Section } from "../../ui/Section";
import { PersonaSheet } from "./PersonaSheet";
import { PersonaTile } from "./PersonaTile";

export interface PersonaSelectionProps {
  personas: Persona[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function PersonaGrid({ personas, selectedIds, onChange }: PersonaSelectionProps): ReactNode {
  const [profilePersona, setProfilePersona] = useState<Persona | null>(null);

  function togglePersona({ id }: Persona): void {
    void selectionAsync();
    onChange(
      selectedIds.includes(id)
        ? selectedIds.filter((selectedId) => selectedId !== id)
        : [...selectedIds, id],
    );
  }

  return (
    <Section title="Jurors">
      <Grid minColumnWidth={140}>
        {personas.map((persona) => (
          <PersonaTile
            key={persona.id}
            persona={persona}
            isSelected={selectedIds.includes(persona.id)}
            onToggle={() => togglePersona(persona)}
            onShowProfile={() => setProfilePersona(persona)}
          />
        ))}
      </Grid>
      <Button
        variant="secondary"
        icon="person-add-outline"
        label="Create Custom Juror"
        onPress={() => router.navigate("/custom-juror")}
      />
      {profilePersona && (
        <PersonaSheet persona={profilePersona} onClose={() => setProfilePersona(null)} />
      )}
    </Section>
  );
}
