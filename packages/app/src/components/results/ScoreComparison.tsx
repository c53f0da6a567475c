import { SCORE_NAMES } from "@empanel/shared";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Comparison } from "../../state/results/compareAnalyses";
import { formatChange, METRIC_LABELS } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Grid, Row } from "../../ui/layout";
import { getChangeAppearance } from "./appearances";

function ScoreChangeRow({
  label,
  before,
  after,
}: {
  label: string;
  before: number;
  after: number;
}): ReactNode {
  return (
    <View accessible aria-label={`${label}: from ${before} to ${after}`}>
      <Grid minColumnWidth={120}>
        <AppText variant="headline">{label}</AppText>
        <Row isJustified>
          <Row>
            <AppText color="textSecondary" isNumeric>
              {before}
            </AppText>
            <Icon name="arrow-forward" size={14} />
            <AppText variant="headline" isNumeric>
              {after}
            </AppText>
          </Row>
          <Badge {...getChangeAppearance(after - before)} label={formatChange(after - before)} />
        </Row>
      </Grid>
    </View>
  );
}

export function ScoreComparison({
  before,
  after,
}: Pick<Comparison, "before" | "after">): ReactNode {
  return (
    <Card>
      {SCORE_NAMES.map((name) => (
        <ScoreChangeRow
          key={name}
          label={METRIC_LABELS[name]}
          before={before.result.scores[name]}
          after={after.result.scores[name]}
        />
      ))}
    </Card>
  );
}
