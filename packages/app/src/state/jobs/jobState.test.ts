import fc from "fast-check";
import { expect, it } from "vitest";

import { computeReconnectDelayMs, INITIAL_JOB_STATE, reduceJobState } from "./jobState";

function createFailure(errorCode, overrides = {}) {
  return { type: "stepFailed", errorCode, jitter: 1, ...overrides };
}

function reduceEvents(events) {
  return events.reduce(reduceJobState, INITIAL_JOB_STATE);
}

it.each([
  ["network_unreachable", "waitingForConnection"],
  ["model_unreachable", "waitingForConnection"],
  ["request_timeout", "backingOff"],
  ["server_busy", "backingOff"],
  ["rate_limited", "backingOff"],
  ["unauthorized", "waitingForSignIn"],
  ["subscription_required", "refused"],
  ["daily_limit_reached", "failed"],
  ["model_auth_failed", "failed"],
])("maps %s to phase %s", (errorCode, phase) => {
  expect(reduceEvents([createFailure(errorCode)]).phase).toBe(phase);
});

it.each([
  [1, 2000],
  [3, 8000],
  [8, 60_000],
])("after %i transient failures waits at most %i ms", (failureCount, delayMs) => {
  expect(reduceEvents(Array(failureCount).fill(createFailure("server_busy")))).toMatchObject({
    delayMs,
  });
});

it("fails on the ninth consecutive transient failure", () => {
  expect(reduceEvents(Array(9).fill(createFailure("server_busy"))).phase).toBe("failed");
});

it("waits for a connection without a limit", () => {
  expect(reduceEvents(Array(100).fill(createFailure("network_unreachable"))).phase).toBe(
    "waitingForConnection",
  );
});

it.each([
  [1, 10_000],
  [3, 40_000],
  [30, 900_000],
])("after %i dropped uploads waits %i ms for a connection", (uploadCount, delayMs) => {
  const events = Array(uploadCount).fill([
    { type: "serverJobMissing" },
    createFailure("network_unreachable"),
  ]);

  expect(computeReconnectDelayMs(reduceEvents(events.flat()))).toBe(delayMs);
});

it("never retries before Retry-After", () => {
  fc.assert(
    fc.property(
      fc.nat(3600),
      fc.double({ min: 0, max: 1, noNaN: true }),
      (retryAfterSec, jitter) => {
        expect(
          reduceEvents([createFailure("server_busy", { retryAfterSec, jitter })]).delayMs,
        ).toBeGreaterThan(retryAfterSec * 1000);
      },
    ),
  );
});

it.each([
  [3, "uploading"],
  [4, "failed"],
])("after the server loses %i submissions enters phase %s", (lossCount, phase) => {
  const events = Array(lossCount).fill([
    { type: "uploadAccepted" },
    { type: "serverJobRunning" },
    { type: "serverJobMissing" },
  ]);

  expect(reduceEvents(events.flat()).phase).toBe(phase);
});

it("ignores events after a failure", () => {
  expect(reduceEvents([createFailure("no_speech"), { type: "resumed" }]).phase).toBe("failed");
});
