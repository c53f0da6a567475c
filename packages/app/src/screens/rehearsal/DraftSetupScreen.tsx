import { analysisInputSchema } from "@empanel/shared";
import type { ReactNode } from "react";

import { AnalysisLoader } from "../../components/AnalysisLoader";
import { EditScreen } from "../../components/EditScreen";
import { SetupFields } from "../../components/setup/SetupFields";
import { convertSetupForm, useSetupForm } from "../../components/setup/setupForm";
import { useRuntime } from "../../hooks/useRuntime";
import { type AnalysisDetails, updateAnalysis } from "../../state/library/analyses";
import { NotFoundScreen } from "../FailureScreen";

function DraftSetupForm({ analysis }: AnalysisDetails): ReactNode {
  const { database } = useRuntime();
  const form = useSetupForm({
    ...analysisInputSchema.parse(analysis),
    hasWitnessConsent: analysis.mode === "testimony",
  });
  // A result is read against its setup, so the setup is fixed from submission on.
  if (analysis.status !== "draft") return <NotFoundScreen />;
  return (
    <EditScreen
      form={form}
      onSave={(values) => updateAnalysis(database, analysis.id, convertSetupForm(values))}
    >
      <SetupFields form={form} />
    </EditScreen>
  );
}

export function DraftSetupScreen(): ReactNode {
  return <AnalysisLoader Content={DraftSetupForm} />;
}
