import type { Analysis, QuotaErrorCode } from "@empanel/shared";
import { useMutation } from "@tanstack/react-query";
import { notificationAsync } from "expo-haptics";
import { type Href, router, useIsFocused, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { JobStatusView } from "../../components/jury/JobStatusView";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useRuntime } from "../../hooks/useRuntime";
import { getAnalysisHref, getCompareHref, openSubscribePrompt } from "../../navigation/routes";
import type { LibraryDatabase } from "../../state/database/LibraryDatabase";
import type { Job } from "../../state/database/schema";
import { findJob } from "../../state/jobs/jobRows";
import { findAnalysisDetails } from "../../state/library/analyses";
import { Button } from "../../ui/Button";
import { ErrorNotice } from "../../ui/Notice";
import { QueryContent } from "../../ui/QueryContent";
import { Screen } from "../../ui/Screen";
import { NotFoundScreen } from "../FailureScreen";

interface AnalysisJob {
  analysis: Analysis;
  job: Job | null;
}

async function findAnalysisJob(
  database: LibraryDatabase,
  analysisId: string,
): Promise<AnalysisJob | null> {
  // The job is read first, so that the analysis is never older than the job's absence.
  const job = await findJob(database, analysisId);
  const details = await findAnalysisDetails(database, analysisId);
  return details && { analysis: details.analysis, job };
}

function ActiveJob({ analysis, job }: { analysis: Analysis; job: Job }): ReactNode {
  const { jobRunner } = useRuntime();
  const cancellation = useMutation({ mutationFn: () => jobRunner.cancelJob(analysis.id) });
  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          label="Cancel Analysis"
          isLoading={cancellation.isPending}
          onPress={cancellation.mutate}
        />
      }
    >
      <JobStatusView analysis={analysis} job={job} />
      <ErrorNotice error={cancellation.error} />
    </Screen>
  );
}

function getExitHref({ id, status, parentAnalysisId }: Analysis, shouldCompare: boolean): Href {
  if (status !== "complete") return getAnalysisHref(id, "jury");
  return shouldCompare && parentAnalysisId
    ? getCompareHref(parentAnalysisId, id)
    : getAnalysisHref(id, "results");
}

/** Leaves the screen once the job is complete, canceled, or refused with `refusalCode`. */
function JobExit({
  analysis,
  refusalCode,
}: {
  analysis: Analysis;
  refusalCode?: QuotaErrorCode;
}): ReactNode {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const { jobRunner } = useRuntime();
  const isFocused = useIsFocused();
  const leaveScreen = useEffectEvent(() => {
    if (refusalCode) {
      router.replace(getAnalysisHref(analysis.id, "jury"));
      openSubscribePrompt(refusalCode);
      void jobRunner.cancelJob(analysis.id);
      return;
    }
    if (analysis.status === "complete") void notificationAsync();
    router.dismissAll();
    router.push(getExitHref(analysis, next === "compare"));
  });
  useEffect(() => {
    if (isFocused) leaveScreen();
  }, [isFocused]);
  return null;
}

function Processing({ analysis, job }: AnalysisJob): ReactNode {
  if (!job) return <JobExit analysis={analysis} />;
  if (job.state.phase === "refused")
    return <JobExit analysis={analysis} refusalCode={job.state.errorCode} />;
  return <ActiveJob analysis={analysis} job={job} />;
}

export function ProcessingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDatabaseQuery(["processing", id], (database) => findAnalysisJob(database, id));
  return (
    <QueryContent query={query}>
      {(analysisJob) => (analysisJob ? <Processing {...analysisJob} /> : <NotFoundScreen />)}
    </QueryContent>
  );
}
