import { createDraft } from "@empanel/dev/fixtures/libraryEntries";
import { API_ERRORS, VALID_TEST_API_KEY } from "@empanel/dev/model/apiErrors";
import { fakeTranscriber } from "@empanel/dev/samples/fakeTranscriber";
import { BUILT_IN_PERSONAS, CodedError } from "@empanel/shared";
import { beforeEach, expect, it, vi } from "vitest";

import {
  advanceUntil,
  restartRuntime,
  startTestRuntime,
  waitForJobEnd,
  waitForPhase,
} from "../../../test/testRuntime";
import { shareAnalysis } from "../export/shareAnalysis";
import { findJob } from "./jobRows";

const PANEL = BUILT_IN_PERSONAS.slice(0, 5);

let runtime, phone, transcribeClip, analysisId;
beforeEach(async () => {
  runtime = await startTestRuntime();
  phone = runtime.services;
  transcribeClip = vi.fn(fakeTranscriber.transcribeClip);
  phone.speechRecognizer.createTranscriber = async () => ({ transcribeClip });
  await runtime.userStore.saveApiKey(VALID_TEST_API_KEY);
  analysisId = await createDraft(runtime);
});

async function submitUntilEnd(personas = PANEL) {
  await runtime.jobRunner.submitJob(analysisId, personas);
  return waitForJobEnd(runtime, analysisId);
}

async function submitUntilFailure() {
  await runtime.jobRunner.submitJob(analysisId, PANEL);
  return waitForPhase(runtime, analysisId, "failed");
}

async function retryUntilEnd(job) {
  phone.messagesApi.planResponse = () => ({});
  await runtime.jobRunner.retryJob(job);
  return waitForJobEnd(runtime, analysisId);
}

it("sends no request to the backend", async () => {
  await submitUntilEnd();

  expect(phone.backend.requestCount).toBe(0);
});

it("calls only the other 2 jurors and the consultant after a restart at 3 of 5", async () => {
  const { messagesApi } = phone;
  messagesApi.planResponse = () => ({
    durationMs: [4, 5].includes(messagesApi.calls.length) ? 100_000 : 0,
  });
  await runtime.jobRunner.submitJob(analysisId, PANEL);
  await advanceUntil(() => messagesApi.calls.length === 5);
  await advanceUntil(
    async () => (await findJob(runtime.database, analysisId)).checkpoint.jurorResults.length === 3,
  );

  await restartRuntime(runtime);
  await waitForJobEnd(runtime, analysisId);

  expect(messagesApi.calls.slice(5).map((call) => call.kind)).toEqual([
    "juror",
    "juror",
    "consultant",
  ]);
});

it("resumes transcription at the clip that failed", async () => {
  transcribeClip
    .mockImplementationOnce(fakeTranscriber.transcribeClip)
    .mockRejectedValueOnce(new CodedError("transcription_failed", ""));

  await retryUntilEnd(await submitUntilFailure());

  expect(transcribeClip.mock.calls.filter(([, clip]) => clip.startSec === 0)).toHaveLength(1);
});

it("keeps its route on Retry after the key is switched off", async () => {
  phone.messagesApi.planResponse = () => ({ error: API_ERRORS.noCredit });
  const job = await submitUntilFailure();
  await runtime.userStore.updatePreferences({ isOwnKeyEnabled: false });

  expect((await retryUntilEnd(job)).analysis.route).toBe("byok");
});

it("waits for a connection while Anthropic is unreachable", async () => {
  const handleRequest = vi
    .spyOn(phone.messagesApi, "handleRequest")
    .mockRejectedValue(new TypeError("fetch failed"));
  await runtime.jobRunner.submitJob(analysisId, PANEL);
  await waitForPhase(runtime, analysisId, "waitingForConnection");

  handleRequest.mockRestore();

  expect((await waitForJobEnd(runtime, analysisId)).analysis.status).toBe("complete");
});

it("stops calling the model when every stream breaks", async () => {
  phone.messagesApi.planResponse = () => ({ streamFault: "earlyEnd" });

  expect((await submitUntilFailure()).state.errorCode).toBe("model_stream_broken");
});

it("labels the speakers of testimony", async () => {
  analysisId = await createDraft(runtime, { mode: "testimony" }, { durationSec: 67.89 });

  const { result } = await submitUntilEnd();

  expect(result.voiceMetrics.speakers.map(({ speaker }) => speaker)).toEqual([
    "attorney",
    "witness",
  ]);
});

it("follows up the earlier take's priorities on Try Again", async () => {
  const { result: firstResult } = await submitUntilEnd();
  analysisId = await createDraft(runtime, { parentAnalysisId: analysisId });

  const { result } = await submitUntilEnd();

  expect(
    result.consultantReport.priorityFollowUps.map((followUp) => followUp.earlierPriority),
  ).toEqual(firstResult.consultantReport.priorities);
});

it("adds jurors without transcribing again", async () => {
  await submitUntilEnd();
  transcribeClip.mockRejectedValue(new Error("unexpected transcription"));

  expect((await submitUntilEnd([BUILT_IN_PERSONAS[9]])).result.jurorResults).toHaveLength(6);
});

it("totals the tokens of the first panel and an addition", async () => {
  const { result: firstResult } = await submitUntilEnd();

  const { analysis, result } = await submitUntilEnd([BUILT_IN_PERSONAS[9]]);

  expect(analysis.ownKeyTokenUsage.outputTokens).toBe(
    firstResult.tokenUsage.outputTokens + result.tokenUsage.outputTokens,
  );
});

it("analyzes a 45-minute video", async () => {
  analysisId = await createDraft(runtime, {}, { kind: "video", durationSec: 2700 });

  expect((await submitUntilEnd()).result.durationSec).toBe(2700);
});

it("keeps the key out of the database, the log and exports, even when the API echoes it", async () => {
  const logSpies = ["log", "info", "warn", "error"].map((level) => vi.spyOn(console, level));
  phone.messagesApi.planResponse = () => ({
    error: { ...API_ERRORS.invalidKey, message: VALID_TEST_API_KEY },
  });
  const job = await submitUntilFailure();
  const databaseAfterFailure = phone.databaseFile.exportText();

  await shareAnalysis(phone, await retryUntilEnd(job), "pdf");

  const outputs = [
    databaseAfterFailure,
    phone.databaseFile.exportText(),
    phone.sharedFiles,
    logSpies.map((spy) => spy.mock.calls),
  ];
  expect(JSON.stringify(outputs)).not.toContain(VALID_TEST_API_KEY);
});
