import { DEFAULT_ANALYSIS_SETUP } from "@empanel/shared";
import type { ReactNode } from "react";

import { ReadinessNotice } from "../../components/setup/ReadinessNotice";
import { SetupFields } from "../../components/setup/SetupFields";
import { useSetupForm } from "../../components/setup/setupForm";
import { SourceActions } from "../../components/setup/SourceActions";
import { Screen } from "../../ui/Screen";

export function NewAnalysisScreen(): ReactNode {
  const form = useSetupForm({ ...DEFAULT_ANALYSIS_SETUP, title: "", hasWitnessConsent: false });
  return (
    <Screen footer={<SourceActions form={form} parentAnalysisId={null} />}>
      <ReadinessNotice />
      <SetupFields form={form} />
    </Screen>
  );
}
