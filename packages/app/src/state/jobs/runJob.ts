import { CodedError, getErrorCode, throwIfAborted } from "@empanel/shared";

import type { JobContext } from "./jobContext";
import { completeJob, saveJobState } from "./jobRows";
import { isTerminalState, type JobEvent, type JobState, reduceJobState } from "./jobState";
import { performJobStep } from "./performJobStep";

/** Returns the next event, or null once the result is saved. */
async function advanceJob(context: JobContext, state: JobState): Promise<JobEvent | null> {
  try {
    const outcome = await performJobStep(context, state);
    throwIfAborted(context.signal);
    if (outcome.type !== "resultReceived") return outcome;
    await completeJob(context.database, context.job.id, outcome.result);
    return null;
  } catch (error) {
    const retryAfterSec = error instanceof CodedError ? error.retryAfterSec : undefined;
    return {
      type: "stepFailed",
      errorCode: getErrorCode(error),
      retryAfterSec,
      jitter: Math.random(),
    };
  }
}

/** Runs the job until it completes, reaches a terminal state or is aborted. */
export async function runJob(context: JobContext): Promise<void> {
  const { database, job, signal } = context;
  let state = job.state;
  let event: JobEvent | null = { type: "resumed" };
  while (event && !signal.aborted) {
    const previousPhase = state.phase;
    state = reduceJobState(state, event);
    if (state.phase !== previousPhase) await saveJobState(database, job.id, state);
    if (isTerminalState(state) || signal.aborted) return;
    event = await advanceJob(context, state);
  }
}
