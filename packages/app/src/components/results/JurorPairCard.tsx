import type { JurorResult } from "@empanel/shared";
import type { ReactNode } from "react";

import type { Comparison, JurorChange, JurorPair } from "../../state/results/compareAnalyses";
import { formatQuote } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { Section } from "../../ui/Section";
import { ExpandableJurorCard } from "./ExpandableJurorCard";
import { LeanBadge } from "./LeanBadge";

const CHANGE_LABELS: Record<JurorChange, string> = {
  leanChanged: "Changed their mind",
  strengthIncreased: "Same lean, firmer",
  strengthDecreased: "Same lean, less sure",
  unchanged: "No change",
};

function JurorReasons({ title, juror }: { title: string; juror: JurorResult }): ReactNode {
  return (
    <Section title={title}>
      <AppText>{juror.summary}</AppText>
      {juror.moments
        .filter((moment) => moment.effect === "sway")
        .map(({ quote, comment }, index) => (
          <Column key={index} gap="xs">
            {quote ? <AppText variant="quote">{formatQuote(quote)}</AppText> : null}
            <AppText color="textSecondary">{comment}</AppText>
          </Column>
        ))}
    </Section>
  );
}

export function JurorPairCard({
  pair,
  comparison,
}: {
  pair: JurorPair;
  comparison: Comparison;
}): ReactNode {
  const hasLeanChanged = pair.change === "leanChanged";
  // Between unrelated rehearsals, another lean is not a change of mind.
  const changeLabel =
    hasLeanChanged && !comparison.isSameSeries ? "Leaned differently" : CHANGE_LABELS[pair.change];
  const summary = (
    <>
      <Row gap="xs" canWrap>
        <LeanBadge juror={pair.before} partySide={comparison.before.analysis.partySide} />
        <Icon name="arrow-forward" size={14} />
        <LeanBadge juror={pair.after} partySide={comparison.after.analysis.partySide} />
      </Row>
      <AppText variant="label" color={hasLeanChanged ? "primary" : "textSecondary"}>
        {changeLabel}
      </AppText>
    </>
  );
  return (
    <ExpandableJurorCard
      persona={pair.after.personaSnapshot}
      summary={summary}
      isHighlighted={hasLeanChanged}
    >
      <JurorReasons title="Before" juror={pair.before} />
      <JurorReasons title="After" juror={pair.after} />
    </ExpandableJurorCard>
  );
}
