import { throwIfAborted } from "@empanel/shared";

import { analyzeOnDevice } from "./analyzeOnDevice";
import { fetchJobStatus, uploadJob } from "./hostedSteps";
import type { JobContext, StepOutcome } from "./jobContext";
import type { JobState } from "./jobState";

const POLL_INTERVAL_MS = 1000;
/** A captive portal or a restarting server recovers without a connectivity event. */
const RECONNECT_INTERVAL_MS = 10_000;
const SIGN_IN_CHECK_INTERVAL_MS = 60_000;

type Subscribe = (listener: () => void) => () => void;

/** Resolves after `timeoutMs` or at the first event of `subscribe`. Rejects when `signal` aborts. */
async function waitForEvent(
  signal: AbortSignal,
  timeoutMs: number,
  subscribe?: Subscribe,
): Promise<void> {
  await new Promise<void>((resolve) => {
    const timer = setTimeout(endWait, timeoutMs);
    const unsubscribe = subscribe?.(endWait);
    signal.addEventListener("abort", endWait);

    function endWait(): void {
      clearTimeout(timer);
      unsubscribe?.();
      signal.removeEventListener("abort", endWait);
      resolve();
    }
  });
  throwIfAborted(signal);
}

/** Neither platform continues this work reliably behind a locked screen. */
function runWithScreenAwake(
  context: JobContext,
  runStep: (context: JobContext) => Promise<StepOutcome>,
): Promise<StepOutcome> {
  const allowScreenLock = context.services.device.keepScreenAwake();
  return runStep(context).finally(allowScreenLock);
}

/** Performs the side effect of `state`. */
export async function performJobStep(context: JobContext, state: JobState): Promise<StepOutcome> {
  const { job, services, userStore, signal } = context;
  switch (state.phase) {
    case "starting":
      return job.route === "hosted"
        ? fetchJobStatus(context)
        : runWithScreenAwake(context, analyzeOnDevice);
    case "uploading":
      return runWithScreenAwake(context, uploadJob);
    case "polling":
      await waitForEvent(signal, POLL_INTERVAL_MS);
      return fetchJobStatus(context);
    case "waitingForConnection":
      await waitForEvent(signal, RECONNECT_INTERVAL_MS, services.device.addReconnectListener);
      // A hosted job stays in this phase until a request succeeds.
      return job.route === "hosted" ? fetchJobStatus(context) : { type: "resumed" };
    case "waitingForSignIn":
      await waitForEvent(signal, SIGN_IN_CHECK_INTERVAL_MS, (listener) =>
        userStore.state$.onChange(listener),
      );
      return fetchJobStatus(context);
    case "backingOff":
      await waitForEvent(signal, state.delayMs);
      return { type: "resumed" };
    case "refused":
    case "failed":
      throw new Error(`phase ${state.phase} has no step`);
  }
}
