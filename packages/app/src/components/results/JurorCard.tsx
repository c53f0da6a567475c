import type { AnalysisSetup, JurorResult } from "@empanel/shared";
import type { ReactNode } from "react";

import { listReactions } from "../../state/results/trust";
import { EFFECT_LABELS, listJurorAnswers } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { Row } from "../../ui/layout";
import { LabeledText, Section } from "../../ui/Section";
import { ExpandableJurorCard } from "./ExpandableJurorCard";
import { LeanBadge } from "./LeanBadge";
import { MomentList } from "./MomentList";
import { TrustChart } from "./TrustChart";

export function JurorCard({
  juror,
  setup,
}: {
  juror: JurorResult;
  setup: AnalysisSetup;
}): ReactNode {
  const summary = (
    <>
      <Row>
        <LeanBadge juror={juror} partySide={setup.partySide} />
      </Row>
      <AppText>{juror.summary}</AppText>
    </>
  );
  return (
    <ExpandableJurorCard persona={juror.personaSnapshot} summary={summary}>
      <Section
        title="Trust timeline"
        caption={juror.moments.length === 0 ? "No single line stood out to this juror." : undefined}
      >
        <TrustChart
          subject={juror.personaSnapshot.name}
          reactions={listReactions([juror], setup)}
        />
      </Section>
      <MomentList moments={juror.moments} effectLabels={EFFECT_LABELS} />
      {juror.inconsistencies.length > 0 && (
        <Section title="Inconsistencies I caught">
          <MomentList moments={juror.inconsistencies} />
        </Section>
      )}
      {listJurorAnswers(juror).map((answer) => (
        <LabeledText key={answer.label} {...answer} />
      ))}
    </ExpandableJurorCard>
  );
}
