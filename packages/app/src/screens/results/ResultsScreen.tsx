import { computeSum } from "@empanel/analysis/statistics";
import { MAX_TOTAL_JUROR_COUNT, type TokenUsage } from "@empanel/shared";
import { type ReactNode, useState } from "react";

import { ResultLoader } from "../../components/AnalysisLoader";
import { AnalysisActionsSheet } from "../../components/library/AnalysisActionsSheet";
import { DetailLinks } from "../../components/results/DetailLinks";
import { ExportSheet } from "../../components/results/ExportSheet";
import { ExtremeMoments } from "../../components/results/ExtremeMoments";
import { ResultPlayerLayout } from "../../components/results/ResultPlayerLayout";
import { ResultTabs } from "../../components/results/ResultTabs";
import { RewriteCard } from "../../components/results/RewriteCard";
import { ScoreCard } from "../../components/results/ScoreCard";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { openAnalysisScreen } from "../../navigation/routes";
import { HeaderActions } from "../../navigation/ThemedStack";
import type { Job } from "../../state/database/schema";
import { findJob } from "../../state/jobs/jobRows";
import { isTerminalState } from "../../state/jobs/jobState";
import type { CompletedAnalysis } from "../../state/library/analyses";
import { describeAnalysis, formatCount, listResultNotices } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { Button, IconButton } from "../../ui/Button";
import { Column, Grid } from "../../ui/layout";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Heading, Section } from "../../ui/Section";

function describeTokenUsage(tokenUsage: TokenUsage): string {
  const totalCount = computeSum(Object.values(tokenUsage));
  return `Used ${formatCount(totalCount, "token")} on your Anthropic account, including ${formatCount(tokenUsage.outputTokens, "output token")} and ${formatCount(tokenUsage.cacheReadTokens, "cached token")}.`;
}

function AddJurorsNotice({ job }: { job: Job }): ReactNode {
  const action = {
    label: "See Status",
    onPress: () => openAnalysisScreen(job.analysisId, "processing"),
  };
  return isTerminalState(job.state) ? (
    <Notice
      tone="warning"
      message="The added jurors didn’t finish. This report is unchanged."
      action={action}
    />
  ) : (
    <Notice
      tone="primary"
      message="More jurors are weighing in. This report will update."
      action={action}
    />
  );
}

function Results(completed: CompletedAnalysis): ReactNode {
  const { analysis, result } = completed;
  const [openSheet, setOpenSheet] = useState<"export" | "actions" | null>(null);
  const { data: job } = useDatabaseQuery(["job", analysis.id], (database) =>
    findJob(database, analysis.id),
  );
  const [firstPriority] = result.consultantReport.priorities;

  return (
    <ResultPlayerLayout {...completed}>
      <Screen>
        <Column gap="xs">
          <Heading title={analysis.title} message={describeAnalysis(analysis)} />
          <ExtremeMoments {...completed} />
          <ScoreCard {...completed} />
          {analysis.mode === "testimony" && (
            <AppText variant="caption">The scores describe the witness.</AppText>
          )}
        </Column>
        {job && <AddJurorsNotice job={job} />}
        <Section title="Fix this first">
          {firstPriority && <RewriteCard {...firstPriority} />}
        </Section>
        <Column>
          <Grid minColumnWidth={130}>
            <Button
              icon="refresh"
              label="Try Again"
              onPress={() => openAnalysisScreen(analysis.id, "try-again")}
            />
            {result.jurorResults.length < MAX_TOTAL_JUROR_COUNT && (
              <Button
                variant="secondary"
                icon="person-add-outline"
                label="Add Jurors"
                onPress={() => openAnalysisScreen(analysis.id, job ? "processing" : "jury")}
              />
            )}
          </Grid>
          <DetailLinks analysis={analysis} />
        </Column>
        <ResultTabs {...completed} />
        <AppText variant="caption">{listResultNotices(analysis).join(" ")}</AppText>
        {analysis.ownKeyTokenUsage && (
          <AppText variant="caption">{describeTokenUsage(analysis.ownKeyTokenUsage)}</AppText>
        )}
      </Screen>
      <HeaderActions>
        <IconButton icon="share-outline" label="Export" onPress={() => setOpenSheet("export")} />
        <IconButton
          icon="ellipsis-horizontal"
          label="Rename or delete"
          onPress={() => setOpenSheet("actions")}
        />
      </HeaderActions>
      {openSheet === "export" && (
        <ExportSheet completed={completed} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === "actions" && (
        <AnalysisActionsSheet analysis={analysis} onClose={() => setOpenSheet(null)} />
      )}
    </ResultPlayerLayout>
  );
}

export function ResultsScreen(): ReactNode {
  return <ResultLoader Content={Results} />;
}
