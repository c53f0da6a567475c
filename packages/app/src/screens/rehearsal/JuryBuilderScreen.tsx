import { formatTimestamp, type Persona } from "@empanel/shared";
import { Stack } from "expo-router";
import { type ReactNode, useState } from "react";

import { AnalysisLoader } from "../../components/AnalysisLoader";
import { PersonaGrid } from "../../components/jury/PersonaGrid";
import { PresetRow } from "../../components/jury/PresetRow";
import { SubmitPanel } from "../../components/jury/SubmitPanel";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useUser } from "../../hooks/useRuntime";
import { openAnalysisScreen } from "../../navigation/routes";
import type { AnalysisDetails } from "../../state/library/analyses";
import { getInitialPersonaIds } from "../../state/library/panelRules";
import { listPersonas } from "../../state/library/personas";
import { MODE_LABELS } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { ListCard } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { QueryContent } from "../../ui/QueryContent";
import { Screen } from "../../ui/Screen";

function DraftSummary({ analysis, recording }: AnalysisDetails): ReactNode {
  return (
    <ListCard>
      <ListRow
        icon="create-outline"
        label={analysis.title}
        detail={MODE_LABELS[analysis.mode]}
        onPress={() => openAnalysisScreen(analysis.id, "setup")}
      />
      <ListRow
        icon="play-circle-outline"
        label="Review Recording"
        accessory={
          <AppText color="textSecondary" isNumeric>
            {formatTimestamp(recording.durationSec)}
          </AppText>
        }
        onPress={() => openAnalysisScreen(analysis.id, "review")}
      />
    </ListCard>
  );
}

function PanelEditor({
  details,
  personas,
}: {
  details: AnalysisDetails;
  personas: Persona[];
}): ReactNode {
  const { analysis, result } = details;
  const { lastPersonaIds } = useUser();
  const [selectedIds, setSelectedIds] = useState(() =>
    getInitialPersonaIds(details, lastPersonaIds),
  );
  const offeredPersonas = result
    ? personas.filter(({ id }) => !analysis.jurorPersonaIds.includes(id))
    : personas;
  const selectedPersonas = offeredPersonas.filter(({ id }) => selectedIds.includes(id));

  return (
    <Screen footer={<SubmitPanel details={details} personas={selectedPersonas} />}>
      {result ? (
        <>
          <Stack.Screen options={{ title: "Add Jurors" }} />
          <AppText color="textSecondary">
            These jurors haven’t heard “{analysis.title}” yet. The scores and the consultant’s
            report will be redone over the whole panel.
          </AppText>
        </>
      ) : (
        <>
          <DraftSummary {...details} />
          <PresetRow selectedIds={selectedIds} onChange={setSelectedIds} />
        </>
      )}
      <PersonaGrid personas={offeredPersonas} selectedIds={selectedIds} onChange={setSelectedIds} />
    </Screen>
  );
}

function JuryBuilder(details: AnalysisDetails): ReactNode {
  const query = useDatabaseQuery(["personas"], listPersonas);
  return (
    <QueryContent query={query}>
      {(personas) => <PanelEditor details={details} personas={personas} />}
    </QueryContent>
  );
}

export function JuryBuilderScreen(): ReactNode {
  return <AnalysisLoader Content={JuryBuilder} />;
}
