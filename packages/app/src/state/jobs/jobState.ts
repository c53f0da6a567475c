import type { AnalysisStatus, ErrorCode, QuotaErrorCode } from "@empanel/shared";

const MAX_RETRY_COUNT = 8;
const MAX_SUBMISSION_COUNT = 4;
const BASE_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;
const BASE_RECONNECT_DELAY_MS = 10_000;
const MAX_RECONNECT_DELAY_MS = 15 * 60_000;

type JobPhase =
  /** Hosted: asks whether the server has the job. `byok`: runs the analysis. */
  | { phase: "starting" }
  | { phase: "uploading" }
  | { phase: "polling" }
  | { phase: "waitingForConnection" }
  | { phase: "waitingForSignIn" }
  | { phase: "backingOff"; errorCode: ErrorCode; delayMs: number }
  | { phase: "refused"; errorCode: QuotaErrorCode }
  | { phase: "failed"; errorCode: ErrorCode; isReportedByServer?: boolean };

interface JobCounters {
  /** Transient failures since the server last accepted or reported the job. */
  retryCount: number;
  /** Uploads that the server accepted. */
  submissionCount: number;
  /** Uploads started since the last accepted one. */
  uploadAttemptCount: number;
}

export type JobState = JobPhase & JobCounters;

interface StepFailure {
  type: "stepFailed";
  errorCode: ErrorCode;
  retryAfterSec?: number;
  /** A random value from 0 to 1. */
  jitter: number;
}

export type JobEvent =
  | { type: "resumed" }
  | { type: "serverJobMissing" }
  | { type: "uploadAccepted" }
  | { type: "serverJobRunning" }
  | { type: "serverJobFailed"; errorCode: ErrorCode }
  | StepFailure;

export const INITIAL_JOB_STATE: JobState = {
  phase: "starting",
  retryCount: 0,
  submissionCount: 0,
  uploadAttemptCount: 0,
};

export const ANALYSIS_STATUS_BY_PHASE: Record<JobState["phase"], AnalysisStatus> = {
  starting: "processing",
  uploading: "processing",
  polling: "processing",
  waitingForConnection: "queued",
  waitingForSignIn: "queued",
  backingOff: "queued",
  refused: "draft",
  failed: "failed",
};

export function isTerminalState({ phase }: JobState): boolean {
  return phase === "failed" || phase === "refused";
}

/** Whether the server may hold this job's result, for which it may already have consumed quota. */
export function canHaveServerResult(state: JobState): boolean {
  return state.phase === "failed" && state.submissionCount > 0 && !state.isReportedByServer;
}

/** Doubles with each repeated upload, so that a network that drops uploads wastes little data. */
export function computeReconnectDelayMs({ uploadAttemptCount }: JobState): number {
  return Math.min(
    MAX_RECONNECT_DELAY_MS,
    BASE_RECONNECT_DELAY_MS * 2 ** Math.max(0, uploadAttemptCount - 1),
  );
}

function computeBackoffMs(retryCount: number, { retryAfterSec = 0, jitter }: StepFailure): number {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, BASE_BACKOFF_MS * 2 ** retryCount);
  return retryAfterSec * 1000 + (ceilingMs * (1 + jitter)) / 2;
}

function applyStepFailure(counters: JobCounters, failure: StepFailure): JobState {
  const { errorCode } = failure;
  switch (errorCode) {
    case "network_unreachable":
    case "model_unreachable":
      return { ...counters, phase: "waitingForConnection" };
    case "unauthorized":
      return { ...counters, phase: "waitingForSignIn" };
    case "subscription_required":
    case "subscription_lapsed":
    case "quota_exhausted":
      return { ...counters, phase: "refused", errorCode };
    case "request_timeout":
    case "server_busy":
    case "rate_limited":
    case "model_rate_limited":
    case "model_overloaded":
    case "model_stream_broken":
      if (counters.retryCount >= MAX_RETRY_COUNT)
        return { ...counters, phase: "failed", errorCode };
      return {
        ...counters,
        phase: "backingOff",
        errorCode,
        retryCount: counters.retryCount + 1,
        delayMs: computeBackoffMs(counters.retryCount, failure),
      };
    default:
      return { ...counters, phase: "failed", errorCode };
  }
}

export function reduceJobState(state: JobState, event: JobEvent): JobState {
  if (isTerminalState(state)) return state;
  const { retryCount, submissionCount, uploadAttemptCount } = state;
  const counters = { retryCount, submissionCount, uploadAttemptCount };
  switch (event.type) {
    case "resumed":
      return { ...counters, phase: "starting" };
    case "serverJobMissing":
      return submissionCount < MAX_SUBMISSION_COUNT
        ? { ...counters, phase: "uploading", uploadAttemptCount: uploadAttemptCount + 1 }
        : { ...counters, phase: "failed", errorCode: "analysis_unavailable" };
    case "uploadAccepted":
      return { ...INITIAL_JOB_STATE, phase: "polling", submissionCount: submissionCount + 1 };
    case "serverJobRunning":
      return { ...INITIAL_JOB_STATE, phase: "polling", submissionCount };
    case "serverJobFailed":
      return { ...counters, phase: "failed", errorCode: event.errorCode, isReportedByServer: true };
    case "stepFailed":
      return applyStepFailure(counters, event);
  }
}
