import { throwIfAborted } from "@empanel/shared";

import { analyzeOnDevice, checkModelConnection } from "./analyzeOnDevice";
import { fetchJobStatus, uploadJob } from "./hostedSteps";
import type { JobContext, StepOutcome } from "./jobContext";
import { computeReconnectDelayMs, type JobState } from "./jobState";

const POLL_INTERVAL_MS = 1000;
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
      // The timeout covers a captive portal or a server, which recover without a connectivity event.
      await waitForEvent(
        signal,
        computeReconnectDelayMs(state),
        services.device.addReconnectListener,
      );
      return job.route === "hosted" ? fetchJobStatus(context) : checkModelConnection(context);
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
