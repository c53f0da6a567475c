import type { PriorityFollowUp, TimedQuote } from "@empanel/shared";
import type { ComponentType, ReactNode } from "react";

import { FOLLOW_UP_LABELS, formatQuote } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { Badge, type BadgeAppearance } from "../../ui/Badge";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/layout";
import { Section } from "../../ui/Section";

const STATUS_APPEARANCES: Record<PriorityFollowUp["status"], BadgeAppearance> = {
  fixed: { tone: "positive", icon: "checkmark" },
  open: { tone: "warning", icon: "ellipse-outline" },
};

function PlainQuote({ quote }: { quote: string }): ReactNode {
  return <AppText variant="quote">{formatQuote(quote)}</AppText>;
}

interface FollowUpSectionProps {
  followUps: PriorityFollowUp[];
  /** Draws the new line. A screen with a player passes `SeekableQuote`. */
  NewLine?: ComponentType<TimedQuote>;
}

export function FollowUpSection({
  followUps,
  NewLine = PlainQuote,
}: FollowUpSectionProps): ReactNode {
  if (followUps.length === 0) return null;
  return (
    <Section title="Last take’s priorities">
      {followUps.map(({ earlierPriority, status, comment, newLine }, index) => (
        <Card key={index}>
          <Column gap="xs">
            <Row>
              <Badge {...STATUS_APPEARANCES[status]} label={FOLLOW_UP_LABELS[status]} />
            </Row>
            <AppText variant="headline">{earlierPriority.title}</AppText>
            <AppText color="textSecondary">{comment}</AppText>
          </Column>
          <Section title="Was">
            <PlainQuote quote={earlierPriority.weakLine} />
          </Section>
          {newLine && (
            <Section title="Now">
              <NewLine {...newLine} />
            </Section>
          )}
        </Card>
      ))}
    </Section>
  );
}
