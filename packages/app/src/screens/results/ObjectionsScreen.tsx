import type { ReactNode } from "react";

import { ResultLoader } from "../../components/AnalysisLoader";
import { ResultPlayerLayout } from "../../components/results/ResultPlayerLayout";
import { RewriteCard } from "../../components/results/RewriteCard";
import type { CompletedAnalysis } from "../../state/library/analyses";
import { formatCount } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";

function Objections(completed: CompletedAnalysis): ReactNode {
  const { objectionRisks } = completed.result.consultantReport;
  return (
    <ResultPlayerLayout {...completed}>
      <Screen>
        {objectionRisks.length === 0 ? (
          <EmptyState
            icon="shield-checkmark-outline"
            tone="positive"
            title="Nothing flagged"
            message="The consultant found no line likely to draw an objection."
          />
        ) : (
          <Section title={`${formatCount(objectionRisks.length, "line")} may draw an objection`}>
            {objectionRisks.map(({ ground, explanation, quote, timeSec, saferWording }, index) => (
              <RewriteCard
                key={index}
                title={ground}
                reason={explanation}
                weakLine={quote}
                timeSec={timeSec}
                rewrite={saferWording}
                rewriteLabel="Safer wording"
              />
            ))}
          </Section>
        )}
        <AppText variant="caption" isCentered>
          This covers common objections for your side and stage of trial. Practice varies by court,
          so use your own judgment.
        </AppText>
      </Screen>
    </ResultPlayerLayout>
  );
}

export function ObjectionsScreen(): ReactNode {
  return <ResultLoader Content={Objections} />;
}
