import { analyzeDelivery, type SpeakerDelivery } from "@empanel/analysis/delivery/analyzeDelivery";
import { type ReactNode, useState } from "react";

import { ResultLoader } from "../../components/AnalysisLoader";
import { SeekableQuote } from "../../components/playback/SeekableQuote";
import { DeliveryChart } from "../../components/results/DeliveryChart";
import { ResultPlayerLayout } from "../../components/results/ResultPlayerLayout";
import type { CompletedAnalysis } from "../../state/library/analyses";
import {
  type DeliveryMeasure,
  describeDelivery,
  describeFinding,
} from "../../text/describeDelivery";
import { SPEAKER_LABELS } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { SegmentedControl } from "../../ui/choices";
import { Column } from "../../ui/layout";
import { Screen } from "../../ui/Screen";

const COLLAPSED_FINDING_COUNT = 3;

function MeasureCard({
  measure,
  delivery,
}: {
  measure: DeliveryMeasure;
  delivery: SpeakerDelivery;
}): ReactNode {
  const { title, value, meaning, findings } = measure;
  const [visibleFindingCount, setVisibleFindingCount] = useState(COLLAPSED_FINDING_COUNT);
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="overline" role="heading">
          {title}
        </AppText>
        <AppText variant="title" isNumeric>
          {value}
        </AppText>
        <AppText color="textSecondary">{meaning}</AppText>
      </Column>
      <DeliveryChart measure={measure} delivery={delivery} />
      {findings.slice(0, visibleFindingCount).map((finding, index) => (
        <SeekableQuote
          key={index}
          timeSec={finding.timeSec}
          quote={finding.quote}
          badge={<Badge tone="warning" icon="flag-outline" label={describeFinding(finding)} />}
        />
      ))}
      {findings.length > visibleFindingCount && (
        <Button
          variant="secondary"
          label={`Show All ${findings.length}`}
          onPress={() => setVisibleFindingCount(findings.length)}
        />
      )}
    </Card>
  );
}

function Delivery(completed: CompletedAnalysis): ReactNode {
  // Reversed, so that the witness precedes the attorney.
  const deliveries = analyzeDelivery(completed.result).reverse();
  const speakers = deliveries.map(({ speaker }) => speaker);
  const [activeSpeaker, setActiveSpeaker] = useState(speakers[0]);
  const delivery = deliveries.find(({ speaker }) => speaker === activeSpeaker);

  return (
    <ResultPlayerLayout {...completed}>
      <Screen>
        <Column gap="md">
          {speakers.length > 1 && (
            <SegmentedControl
              values={speakers}
              labels={SPEAKER_LABELS}
              selectedValue={activeSpeaker}
              onSelect={setActiveSpeaker}
            />
          )}
          {delivery &&
            describeDelivery(delivery).map((measure) => (
              <MeasureCard key={measure.id} measure={measure} delivery={delivery} />
            ))}
        </Column>
        <AppText variant="caption">
          Shaded bands are general public-speaking guides, not courtroom rules. The two points on
          each chart play its highest and lowest passages.
        </AppText>
      </Screen>
    </ResultPlayerLayout>
  );
}

export function DeliveryScreen(): ReactNode {
  return <ResultLoader Content={Delivery} />;
}
