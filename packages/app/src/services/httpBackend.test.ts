import { createAnalysisRequest } from "@empanel/dev/fixtures/analysisRequest";
import { INITIAL_PROGRESS } from "@empanel/shared";
import fc from "fast-check";
import { afterEach, expect, it, vi } from "vitest";

import { createHttpBackend } from "./httpBackend";

afterEach(() => vi.useRealTimers());

function submitWithUploader(uploadFile) {
  const submission = {
    analysisRequest: createAnalysisRequest(),
    audioUri: "take.wav",
    signal: new AbortController().signal,
    onProgress: () => {},
  };
  return createHttpBackend("http://127.0.0.1", uploadFile).submitAnalysis("token", submission);
}

function submitWithResponse(response) {
  return submitWithUploader(async () => ({ retryAfterHeader: null, ...response }));
}

it("accepts a job status", async () => {
  await expect(
    submitWithResponse({
      status: 202,
      body: JSON.stringify({ status: "processing", progress: INITIAL_PROGRESS }),
    }),
  ).resolves.toBeUndefined();
});

it.each([
  [401, '{"code":"unauthorized","message":""}', "unauthorized"],
  [403, '{"code":"quota_exhausted","message":""}', "quota_exhausted"],
  [500, '{"code":"internal_error","message":""}', "server_busy"],
  [502, "<html>Bad Gateway</html>", "server_busy"],
  [429, "<html>Slow down</html>", "rate_limited"],
  [200, "<html>Hotel Wi-Fi</html>", "network_unreachable"],
  [401, "<html>Proxy sign-in</html>", "network_unreachable"],
])("reports status %i with body %s as %s", async (status, body, code) => {
  await expect(submitWithResponse({ status, body })).rejects.toMatchObject({ code });
});

it("rejects any foreign response with a coded error", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 200, max: 599 }),
      fc.oneof(fc.json(), fc.string()),
      async (status, body) => {
        await expect(submitWithResponse({ status, body })).rejects.toMatchObject({
          name: "CodedError",
        });
      },
    ),
  );
});

it("passes on Retry-After", async () => {
  await expect(
    submitWithResponse({ status: 503, body: "", retryAfterHeader: "10" }),
  ).rejects.toMatchObject({ retryAfterSec: 10 });
});

it.each([
  [44_000, false],
  [45_000, true],
])("%i ms after the last progress, the upload is aborted: %s", async (idleMs, isAborted) => {
  vi.useFakeTimers();
  const uploadFile = vi.fn(() => new Promise(() => {}));
  void submitWithUploader(uploadFile);
  const [upload] = uploadFile.mock.lastCall;

  vi.advanceTimersByTime(30_000);
  upload.onProgress(0.5);
  vi.advanceTimersByTime(idleMs);

  expect(upload.signal.aborted).toBe(isAborted);
});
