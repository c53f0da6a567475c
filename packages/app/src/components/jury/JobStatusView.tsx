import type { Analysis, ErrorCode } from "@empanel/shared";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useRuntime, useUser } from "../../hooks/useRuntime";
import type { Job } from "../../state/database/schema";
import { getActiveRoute } from "../../state/UserStore";
import { ERROR_MESSAGES } from "../../text/errorMessages";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorNotice } from "../../ui/Notice";
import { Heading } from "../../ui/Section";
import { JobStages } from "./JobStages";

function JobFailure({ job, errorCode }: { job: Job; errorCode: ErrorCode }): ReactNode {
  const { jobRunner } = useRuntime();
  // After a route change the job is submitted anew, from the screen that says which account pays.
  const isSameRoute = getActiveRoute(useUser()) === job.route;
  const retry = useMutation({
    mutationFn: () => (isSameRoute ? jobRunner.retryJob(job) : jobRunner.cancelJob(job.analysisId)),
  });
  return (
    <>
      <EmptyState
        icon="alert-circle-outline"
        tone="negative"
        title="The analysis didn’t finish"
        message={ERROR_MESSAGES[errorCode]}
        action={{ label: isSameRoute ? "Retry" : "Start Over", onPress: retry.mutate }}
      />
      <ErrorNotice error={retry.error} />
      <AppText variant="caption" isCentered>
        {job.route === "hosted"
          ? "Your recording is saved, and only a finished analysis counts against your plan."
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

export function JobStatusView({ analysis, job }: { analysis: Analysis; job: Job }): ReactNode {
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
