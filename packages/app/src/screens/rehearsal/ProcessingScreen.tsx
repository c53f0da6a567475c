import type { Analysis, ErrorCode, QuotaErrorCode } from "@empanel/shared";
import { useMutation } from "@tanstack/react-query";
import { notificationAsync } from "expo-haptics";
import { type Href, router, useIsFocused, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { JobStages } from "../../components/jury/JobStages";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useRuntime } from "../../hooks/useRuntime";
import { getAnalysisHref, getCompareHref, openSubscribePrompt } from "../../navigation/routes";
import type { LibraryDatabase } from "../../state/database/LibraryDatabase";
import type { Job } from "../../state/database/schema";
import { findJob } from "../../state/jobs/jobRows";
import { findAnalysisDetails } from "../../state/library/analyses";
import { ERROR_MESSAGES } from "../../text/errorMessages";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorNotice } from "../../ui/Notice";
import { QueryContent } from "../../ui/QueryContent";
import { Screen } from "../../ui/Screen";
import { Heading } from "../../ui/Section";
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

function JobFailure({ job, errorCode }: { job: Job; errorCode: ErrorCode }): ReactNode {
  const { jobRunner } = useRuntime();
  const retry = useMutation({ mutationFn: () => jobRunner.retryJob(job) });
  return (
    <>
      <EmptyState
        icon="alert-circle-outline"
        tone="negative"
        title="The analysis didn’t finish"
        message={ERROR_MESSAGES[errorCode]}
        action={{ label: "Retry", onPress: retry.mutate }}
      />
      <ErrorNotice error={retry.error} />
      <AppText variant="caption" isCentered>
        {job.route === "hosted"
          ? "Your recording is saved, and this didn’t count against your plan."
          : "Your recording is saved. Retry skips the jurors who already finished."}
      </AppText>
      {job.route === "byok" && (
        <Button
          variant="plain"
          label="API Key Settings"
          onPress={() => router.navigate("/api-key")}
        />
      )}
    </>
  );
}

function JobStatusView({ analysis, job }: { analysis: Analysis; job: Job }): ReactNode {
  const { state } = job;
  switch (state.phase) {
    case "waitingForConnection":
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title="Waiting for connection"
          message="Your recording is saved. The analysis will continue by itself when you’re back online."
        />
      );
    case "waitingForSignIn":
      return (
        <EmptyState
          icon="person-circle-outline"
          title="Waiting for sign-in"
          message="The analysis will continue once you sign in to the account that started it."
          action={{ label: "Sign In", onPress: () => router.navigate("/sign-in") }}
        />
      );
    case "backingOff":
      return (
        <EmptyState
          icon="time-outline"
          tone="warning"
          title="Trying again shortly"
          message={`${ERROR_MESSAGES[state.errorCode]} There’s nothing you need to do.`}
        />
      );
    case "failed":
      return <JobFailure job={job} errorCode={state.errorCode} />;
    default:
      return (
        <>
          <Heading
            title={analysis.title}
            message={
              state.phase === "polling"
                ? "You can leave. The report will be waiting in your Library."
                : "You can leave this screen, but keep Empanel open for now."
            }
          />
          <JobStages job={job} />
        </>
      );
  }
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
  const isFocused = useIsFocused();
  const leaveScreen = useEffectEvent(() => {
    if (refusalCode) {
      router.replace(getAnalysisHref(analysis.id, "jury"));
      openSubscribePrompt(refusalCode);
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
