import { PACE_GUIDE } from "@empanel/analysis/delivery/guides";
import { type AnalysisMode, analysisModeSchema, SCORE_NAMES } from "@empanel/shared";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { getChangeAppearance } from "../../components/results/appearances";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { openAnalysis } from "../../navigation/routes";
import {
  buildSeriesLines,
  listProgressEntries,
  type ProgressEntry,
  type ProgressMetric,
} from "../../state/library/progress";
import {
  describeAnalysis,
  formatChange,
  formatCount,
  formatDate,
  METRIC_LABELS,
  MODE_LABELS,
} from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { Card, PressableCard } from "../../ui/Card";
import { LineChart } from "../../ui/charts/LineChart";
import { SegmentedControl } from "../../ui/choices";
import { EmptyState } from "../../ui/EmptyState";
import { Grid, Row } from "../../ui/layout";
import { QueryContent } from "../../ui/QueryContent";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";

const METRICS: ProgressMetric[] = [...SCORE_NAMES, "pace"];

function ProgressChart({
  entries,
  metric,
}: {
  entries: ProgressEntry[];
  metric: ProgressMetric;
}): ReactNode {
  const dates = entries.map(({ analysis }) => formatDate(analysis.createdAt));
  const isPace = metric === "pace";
  return (
    <LineChart
      description={`${METRIC_LABELS[metric]}, oldest first: ${entries.map(({ values }) => values[metric]).join(", ")}.`}
      height={190}
      xDomain={[-0.5, entries.length - 0.5]}
      xLabels={[dates[0] ?? "", dates.at(-1) ?? ""]}
      yTicks={
        isPace
          ? [PACE_GUIDE.flagBelow, PACE_GUIDE.min, PACE_GUIDE.max, PACE_GUIDE.flagAbove]
          : [0, 50, 100]
      }
      hasTickLabels
      guideBand={isPace ? [PACE_GUIDE.min, PACE_GUIDE.max] : undefined}
      lines={buildSeriesLines(entries, metric)}
      markers={entries.map(({ analysis, values }, index) => ({
        x: index,
        y: values[metric],
        tone: "primary",
        label: `${analysis.title}, ${describeAnalysis(analysis)}: ${values[metric]}`,
        onPress: () => openAnalysis(analysis),
      }))}
    />
  );
}

function ProgressOverview({ entries }: { entries: ProgressEntry[] }): ReactNode {
  const [activeMetric, setActiveMetric] = useState<ProgressMetric>("overall");
  const latest = entries.at(-1)?.values;
  const previous = entries.at(-2)?.values;
  if (!latest) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="Nothing to chart yet"
        message="Scores and pace appear here after your first rehearsal of this kind."
        action={{ label: "New Analysis", onPress: () => router.navigate("/new") }}
      />
    );
  }

  return (
    <>
      <Section
        title="Latest rehearsal"
        caption="Scores are out of 100, and pace is in words a minute. Changes are from the rehearsal before."
      >
        <Grid minColumnWidth={100}>
          {METRICS.map((metric) => {
            const change = previous && latest[metric] - previous[metric];
            return (
              <PressableCard
                key={metric}
                role="radio"
                aria-checked={metric === activeMetric}
                isHighlighted={metric === activeMetric}
                onPress={() => setActiveMetric(metric)}
              >
                <AppText variant="caption">{METRIC_LABELS[metric]}</AppText>
                <Row canWrap>
                  <AppText variant="title" isNumeric>
                    {latest[metric]}
                  </AppText>
                  {change !== undefined && (
                    <AppText
                      variant="label"
                      color={metric === "pace" ? "neutral" : getChangeAppearance(change).tone}
                      isNumeric
                    >
                      {formatChange(change)}
                    </AppText>
                  )}
                </Row>
              </PressableCard>
            );
          })}
        </Grid>
      </Section>
      <Section
        title={`${METRIC_LABELS[activeMetric]} over ${formatCount(entries.length, "rehearsal")}`}
        caption="A line connects the takes of one rehearsal. Tap a point to open it."
      >
        <Card>
          <ProgressChart entries={entries} metric={activeMetric} />
        </Card>
      </Section>
    </>
  );
}

export function ProgressScreen(): ReactNode {
  const [mode, setMode] = useState<AnalysisMode>("presentation");
  const query = useDatabaseQuery(["progress", mode], (database) =>
    listProgressEntries(database, mode),
  );
  return (
    <Screen>
      <SegmentedControl
        values={analysisModeSchema.options}
        labels={MODE_LABELS}
        selectedValue={mode}
        onSelect={setMode}
      />
      <QueryContent query={query}>
        {(entries) => <ProgressOverview entries={entries} />}
      </QueryContent>
    </Screen>
  );
}
