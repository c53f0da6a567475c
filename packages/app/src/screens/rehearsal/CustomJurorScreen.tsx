import { customPersonaInputSchema, MAX_PERSONA_TEXT_LENGTH, type Persona } from "@empanel/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { EditScreen } from "../../components/EditScreen";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useRuntime } from "../../hooks/useRuntime";
import { listPersonas, saveCustomPersona } from "../../state/library/personas";
import { QueryContent } from "../../ui/QueryContent";
import { TextField } from "../../ui/TextField";

function CustomJurorForm({ persona }: { persona: Persona | undefined }): ReactNode {
  const { database, services } = useRuntime();
  const form = useForm({
    defaultValues: persona
      ? customPersonaInputSchema.parse(persona)
      : { name: "", background: "", worldview: "" },
    resolver: zodResolver(customPersonaInputSchema),
  });
  const { control } = form;
  return (
    <EditScreen
      form={form}
      onSave={(input) =>
        saveCustomPersona(database, persona?.id ?? services.device.createId(), input)
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="A name or label, like Juror No. 7"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="background"
        label="Background"
        multiline
        characterLimit={MAX_PERSONA_TEXT_LENGTH}
        placeholder="Work, family, and any experience close to your case"
      />
      <TextField
        control={control}
        name="worldview"
        label="Worldview"
        multiline
        characterLimit={MAX_PERSONA_TEXT_LENGTH}
        placeholder="Whom they trust, and what it takes to convince them"
        hint="Attitudes predict a juror better than age or occupation. Edits don’t change earlier results."
      />
    </EditScreen>
  );
}

export function CustomJurorScreen(): ReactNode {
  const { personaId } = useLocalSearchParams<{ personaId?: string }>();
  const query = useDatabaseQuery(["personas"], listPersonas);
  return (
    <QueryContent query={query}>
      {(personas) => (
        <CustomJurorForm
          persona={personas.find(({ id, builtIn }) => id === personaId && !builtIn)}
        />
      )}
    </QueryContent>
  );
}
