import { FakePhone } from "@empanel/dev/fakes/FakePhone";
import { SUBSCRIBED_ACCOUNT } from "@empanel/dev/fixtures/accounts";
import { onTestFinished, vi } from "vitest";

import { findJob } from "../src/state/jobs/jobRows";
import { findAnalysisDetails, listAnalyses } from "../src/state/library/analyses";
import { startRuntime, stopRuntime } from "../src/state/runtime";

/** Starts the app's runtime under fake timers, signed in as a subscriber. */
export async function startTestRuntime() {
  vi.useFakeTimers();
  const phone = new FakePhone();
  phone.backend.account = SUBSCRIBED_ACCOUNT;
  const runtime = await startRuntime(phone);
  await runtime.userStore.startSession(phone.backend.createSession());
  onTestFinished(() => {
    stopRuntime(runtime);
    vi.useRealTimers();
  });
  return runtime;
}

/** Replaces the members of `runtime` with those of a new launch on the same phone. */
export async function restartRuntime(runtime) {
  stopRuntime(runtime);
  await vi.advanceTimersByTimeAsync(0);
  Object.assign(runtime, await startRuntime(runtime.services));
  await vi.advanceTimersByTimeAsync(0);
}

/** Advances the fake clock by at most an hour, and returns the first truthy value of `readValue`. */
export async function advanceUntil(readValue) {
  for (let stepCount = 0; stepCount < 7200; stepCount++) {
    const value = await readValue();
    if (value) return value;
    await vi.advanceTimersByTimeAsync(500);
  }
  throw new Error(`${readValue} remained falsy`);
}

export function waitForPhase({ database }, analysisId, phase) {
  return advanceUntil(async () => {
    const job = await findJob(database, analysisId);
    return job?.state.phase === phase && job;
  });
}

export async function waitForJobEnd({ database }, analysisId) {
  await advanceUntil(async () => (await findJob(database, analysisId)) === null);
  return findAnalysisDetails(database, analysisId);
}

export function listLibrary({ database }, filter = {}) {
  return listAnalyses(database, { searchText: "", mode: null, ...filter }, 0);
}
