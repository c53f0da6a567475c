import { getWavSizeBytes } from "@empanel/analysis/audio/wavHeader";
import {
  assertDurationWithinLimit,
  CodedError,
  createQuotaError,
  getMaxDurationSec,
  getRemainingAnalysisCount,
  INITIAL_PROGRESS,
  type Recording,
} from "@empanel/shared";

import { extractJobAudio } from "./extractJobAudio";
import type { JobContext, StepOutcome } from "./jobContext";
import { type JobInput, loadJobInput } from "./loadJobInput";
import { ignoreNotFound, sendJobDeletions } from "./sendJobDeletions";

/** A job runs only on the account that submitted it. */
async function withJobToken<Result>(
  { job, userStore }: JobContext,
  sendRequest: (token: string) => Promise<Result>,
): Promise<Result> {
  if (userStore.getState().account?.id !== job.userId) {
    throw new CodedError("unauthorized", `userId ${job.userId} is not signed in`);
  }
  return userStore.withToken(sendRequest);
}

export async function fetchJobStatus(context: JobContext): Promise<StepOutcome> {
  const { services, job, signal, reportProgress } = context;
  const jobStatus = await withJobToken(context, (token) =>
    services.backend.getJobStatus(token, job.id, signal),
  ).catch(ignoreNotFound);
  if (!jobStatus) return { type: "serverJobMissing" };
  switch (jobStatus.status) {
    case "processing":
      reportProgress(jobStatus.progress);
      return { type: "serverJobRunning" };
    case "complete":
      return { type: "resultReceived", result: jobStatus.result };
    case "failed":
      return { type: "serverJobFailed", errorCode: jobStatus.error.code };
  }
}

/** A video file is never uploaded. An audio file is, unless its 16 kHz WAV would be smaller. */
function canUploadOriginal({ kind, sizeBytes, durationSec }: Recording): boolean {
  // `durationSec` is rounded down.
  return kind === "audio" && sizeBytes <= getWavSizeBytes(durationSec + 1);
}

async function submitRequest(
  context: JobContext,
  { analysisRequest }: JobInput,
  audioUri: string | null,
): Promise<StepOutcome> {
  const { services, signal, reportProgress } = context;
  await withJobToken(context, (token) =>
    services.backend.submitAnalysis(token, {
      analysisRequest,
      audioUri,
      signal,
      onProgress: (uploadedFraction) => reportProgress({ uploadedFraction }),
    }),
  );
  return { type: "uploadAccepted" };
}

export async function uploadJob(context: JobContext): Promise<StepOutcome> {
  context.reportProgress({ ...INITIAL_PROGRESS, uploadedFraction: null });
  await sendJobDeletions(context);

  // The server would refuse only after the whole upload.
  const account = await context.userStore.refreshAccount();
  if (getRemainingAnalysisCount(account) === 0) throw createQuotaError(account);

  const input = await loadJobInput(context);
  assertDurationWithinLimit(input.recording.durationSec, getMaxDurationSec(account.plan));
  if (input.analysisRequest.existingResult) return submitRequest(context, input, null);

  const extractedAudio = canUploadOriginal(input.recording)
    ? null
    : await extractJobAudio(context, input);
  try {
    return await submitRequest(context, input, extractedAudio?.uri ?? input.recordingUri);
  } finally {
    extractedAudio?.deleteFile();
  }
}
