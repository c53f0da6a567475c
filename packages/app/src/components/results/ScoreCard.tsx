import { type AnalysisResult, SCORE_CATEGORIES, type ScoreCategory } from "@empanel/shared";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { CompletedAnalysis } from "../../state/library/analyses";
import { computeJurySplit } from "../../state/results/jurySplit";
import { METRIC_LABELS } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { ProgressBar } from "../../ui/charts/ProgressBar";
import { ScoreRing } from "../../ui/charts/ScoreRing";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { LabeledText, Section } from "../../ui/Section";
import { Sheet } from "../../ui/Sheet";
import { SPACING } from "../../ui/theme";
import { TouchTarget } from "../../ui/TouchTarget";
import { JurySplitBar } from "./JurySplitBar";

function ScoreBar({
  label,
  value,
  maxValue,
}: {
  label: string;
  value: number;
  maxValue: number;
}): ReactNode {
  return (
    <Column gap="xs">
      <Row isJustified>
        <AppText>{label}</AppText>
        <AppText variant="headline" isNumeric>
          {value}
        </AppText>
      </Row>
      <ProgressBar label={label} fraction={value / maxValue} />
    </Column>
  );
}

function CategorySheet({
  result,
  category,
  onClose,
}: {
  result: AnalysisResult;
  category: ScoreCategory;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title={`${METRIC_LABELS[category]}: ${result.scores[category]}`} onClose={onClose}>
      <LabeledText
        label="The consultant’s reading"
        text={result.consultantReport.scoreExplanations[category]}
      />
      <Section
        title="Each juror’s rating, out of 10"
        caption="The score is the average rating times 10. An ordinary, competent performance rates a 5."
      >
        {result.jurorResults.map((juror) => (
          <ScoreBar
            key={juror.personaId}
            label={juror.personaSnapshot.name}
            value={juror.categoryRatings[category]}
            maxValue={10}
          />
        ))}
      </Section>
    </Sheet>
  );
}

export function ScoreCard({ analysis, result }: CompletedAnalysis): ReactNode {
  const [openCategory, setOpenCategory] = useState<ScoreCategory | null>(null);
  return (
    <Card>
      <View style={styles.scores}>
        <ScoreRing score={result.scores.overall} />
        <View style={styles.categories}>
          {SCORE_CATEGORIES.map((category) => (
            <TouchTarget
              key={category}
              aria-label={`${METRIC_LABELS[category]} score ${result.scores[category]} out of 100`}
              onPress={() => setOpenCategory(category)}
            >
              <Row>
                <Column isFlexible>
                  <ScoreBar
                    label={METRIC_LABELS[category]}
                    value={result.scores[category]}
                    maxValue={100}
                  />
                </Column>
                <Icon name="chevron-forward" size={14} />
              </Row>
            </TouchTarget>
          ))}
        </View>
      </View>
      <JurySplitBar groups={computeJurySplit(result.jurorResults, analysis.partySide)} />
      {openCategory && (
        <CategorySheet
          result={result}
          category={openCategory}
          onClose={() => setOpenCategory(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  scores: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
  },
  categories: { flexGrow: 1, maxWidth: "100%", flexBasis: 120 * runtime.fontScale },
}));
