import { analysisInputSchema, MAX_PANEL_SIZE } from "@empanel/shared";
import type { ReactNode } from "react";

import { ResultLoader } from "../../components/AnalysisLoader";
import { ReadinessNotice } from "../../components/setup/ReadinessNotice";
import { useSetupForm } from "../../components/setup/setupForm";
import { SourceActions } from "../../components/setup/SourceActions";
import { WitnessConsentField } from "../../components/setup/WitnessConsentField";
import type { CompletedAnalysis } from "../../state/library/analyses";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Heading, Section } from "../../ui/Section";

function TryAgainForm({ analysis, result }: CompletedAnalysis): ReactNode {
  const form = useSetupForm({ ...analysisInputSchema.parse(analysis), hasWitnessConsent: false });
  return (
    <Screen footer={<SourceActions form={form} parentAnalysisId={analysis.id} />}>
      <Heading
        title={analysis.title}
        message="The same jurors will hear the new take with no memory of the last one."
      />
      {result.jurorResults.length > MAX_PANEL_SIZE && (
        <Notice
          tone="primary"
          message={`A new take starts with the first ${MAX_PANEL_SIZE} of them. Use Add Jurors afterward for the rest.`}
        />
      )}
      <ReadinessNotice />
      {analysis.mode === "testimony" && <WitnessConsentField form={form} />}
      <Section title="To work on this time">
        {result.consultantReport.priorities.map(({ title, rewrite }, index) => (
          <Card key={index}>
            <AppText variant="headline">
              {index + 1}. {title}
            </AppText>
            <AppText color="textSecondary">{rewrite}</AppText>
          </Card>
        ))}
      </Section>
    </Screen>
  );
}

export function TryAgainScreen(): ReactNode {
  return <ResultLoader Content={TryAgainForm} />;
}
