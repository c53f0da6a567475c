import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { FollowUpSection } from "../../components/results/FollowUpSection";
import { JurorPairCard } from "../../components/results/JurorPairCard";
import { JurySplitBar } from "../../components/results/JurySplitBar";
import { ScoreComparison } from "../../components/results/ScoreComparison";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { getAnalysisHref } from "../../navigation/routes";
import type { LibraryDatabase } from "../../state/database/LibraryDatabase";
import {
  type CompletedAnalysis,
  findAnalysisDetails,
  isCompleted,
} from "../../state/library/analyses";
import {
  compareAnalyses,
  type Comparison,
  type SetupDifference,
} from "../../state/results/compareAnalyses";
import { computeJurySplit } from "../../state/results/jurySplit";
import { formatCount, formatDate } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { PressableCard } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Column, Grid, Row } from "../../ui/layout";
import { Notice } from "../../ui/Notice";
import { QueryContent } from "../../ui/QueryContent";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { NotFoundScreen } from "../FailureScreen";

const DIFFERENCE_MESSAGES: Record<SetupDifference, string> = {
  panel: "The panels differ, which can move the scores by itself.",
  mode: "One scores a presentation and the other scores a witness.",
  partySide: "These were rehearsed for different sides.",
  model: "Different versions of the AI model judged these.",
};

async function findComparison(
  database: LibraryDatabase,
  firstId: string,
  secondId: string,
): Promise<Comparison | null> {
  const first = await findAnalysisDetails(database, firstId);
  const second = await findAnalysisDetails(database, secondId);
  return isCompleted(first) && isCompleted(second) ? compareAnalyses(first, second) : null;
}

function SideCard({
  label,
  completed: { analysis, result },
}: {
  label: string;
  completed: CompletedAnalysis;
}): ReactNode {
  return (
    <PressableCard
      accessibilityHint="Opens these results"
      onPress={() => router.push(getAnalysisHref(analysis.id, "results"))}
    >
      <Row isJustified>
        <AppText variant="overline">{label}</AppText>
        <Icon name="chevron-forward" size={14} />
      </Row>
      <AppText variant="largeTitle" isNumeric>
        {result.scores.overall}
      </AppText>
      <AppText variant="label" numberOfLines={2}>
        {analysis.title}
      </AppText>
      <AppText variant="caption">{formatDate(analysis.createdAt)}</AppText>
      <JurySplitBar groups={computeJurySplit(result.jurorResults, analysis.partySide)} />
    </PressableCard>
  );
}

function describeJurorChanges({ jurorPairs }: Comparison): string {
  if (jurorPairs.length === 0) return "No juror heard both";
  const changedCount = jurorPairs.filter((pair) => pair.change === "leanChanged").length;
  return `${changedCount} of ${formatCount(jurorPairs.length, "juror")} moved`;
}

function ComparisonView({ comparison }: { comparison: Comparison }): ReactNode {
  const { before, after, isSameSeries, jurorPairs, unpairedJurors, differences, followUps } =
    comparison;
  const unpairedNames = unpairedJurors.map((juror) => juror.personaSnapshot.name).join(", ");
  return (
    <Screen>
      <Column>
        <Grid minColumnWidth={130}>
          <SideCard
            label={isSameSeries ? `Take ${before.analysis.takeNumber}` : "Earlier"}
            completed={before}
          />
          <SideCard
            label={isSameSeries ? `Take ${after.analysis.takeNumber}` : "Later"}
            completed={after}
          />
        </Grid>
        <ScoreComparison before={before} after={after} />
        {differences.length > 0 && (
          <Notice
            tone="warning"
            message={differences.map((difference) => DIFFERENCE_MESSAGES[difference]).join(" ")}
          />
        )}
      </Column>
      <Section
        title={describeJurorChanges(comparison)}
        caption={unpairedNames && `Heard only one of the two: ${unpairedNames}.`}
      >
        {jurorPairs.map((pair) => (
          <JurorPairCard key={pair.after.personaId} pair={pair} comparison={comparison} />
        ))}
      </Section>
      <FollowUpSection followUps={followUps} />
    </Screen>
  );
}

export function CompareScreen(): ReactNode {
  const { firstId, secondId } = useLocalSearchParams<{ firstId: string; secondId: string }>();
  const query = useDatabaseQuery(["comparison", firstId, secondId], (database) =>
    findComparison(database, firstId, secondId),
  );
  return (
    <QueryContent query={query}>
      {(comparison) =>
        comparison ? <ComparisonView comparison={comparison} /> : <NotFoundScreen />
      }
    </QueryContent>
  );
}
