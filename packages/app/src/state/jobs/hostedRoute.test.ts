import { createDraft } from "@empanel/dev/fixtures/libraryEntries";
import { BUILT_IN_PERSONAS, CodedError, INITIAL_PROGRESS } from "@empanel/shared";
import { beforeEach, describe, expect, it, vi } from "vitest";

import {
  advanceUntil,
  listLibrary,
  restartRuntime,
  startTestRuntime,
  waitForJobEnd,
  waitForPhase,
} from "../../../test/testRuntime";
import { deleteAllData, deleteAnalysis } from "../deletion";
import { findAnalysisDetails } from "../library/analyses";
import { findJob } from "./jobRows";

const PANEL = BUILT_IN_PERSONAS.slice(0, 3);
const PROCESSING_STATUS = { status: "processing", progress: INITIAL_PROGRESS };
const FAILED_STATUS = { status: "failed", error: { code: "invalid_model_output", message: "" } };

let runtime, backend, analysisId;
beforeEach(async () => {
  runtime = await startTestRuntime();
  backend = runtime.services.backend;
  analysisId = await createDraft(runtime);
});

async function submitUntilPhase(phase, personas = PANEL) {
  await runtime.jobRunner.submitJob(analysisId, personas);
  return waitForPhase(runtime, analysisId, phase);
}

async function submitUntilEnd() {
  await runtime.jobRunner.submitJob(analysisId, PANEL);
  return waitForJobEnd(runtime, analysisId);
}

function stallOnce(methodName) {
  vi.spyOn(backend, methodName).mockReturnValueOnce(new Promise(() => {}));
}

function refuseUploadOnce(errorCode) {
  vi.spyOn(backend, "submitAnalysis").mockRejectedValueOnce(new CodedError(errorCode, ""));
}

async function expectOneCountedResult() {
  const { result } = await waitForJobEnd(runtime, analysisId);
  expect([result.jurorResults.length, backend.account.analysesThisPeriod]).toEqual([3, 1]);
}

describe("after a restart, one result is saved and counted", () => {
  it.each([
    ["starting", () => stallOnce("getJobStatus")],
    ["uploading", () => stallOnce("getAccount")],
    ["polling", () => {}],
    ["waitingForConnection", () => refuseUploadOnce("network_unreachable")],
    ["backingOff", () => refuseUploadOnce("server_busy")],
  ])("from phase %s", async (phase, arrangePhase) => {
    arrangePhase();
    await submitUntilPhase(phase);
    await vi.advanceTimersByTimeAsync(0);

    await restartRuntime(runtime);

    await expectOneCountedResult();
  });

  it("from phase waitingForSignIn, once the user signs in", async () => {
    backend.tokens.clear();
    await submitUntilPhase("waitingForSignIn");

    await restartRuntime(runtime);
    await runtime.userStore.startSession(backend.createSession());

    await expectOneCountedResult();
  });

  it.each([
    ["failed", "daily_limit_reached"],
    ["refused", "subscription_lapsed"],
  ])("from phase %s, on Retry", async (phase, errorCode) => {
    refuseUploadOnce(errorCode);
    await submitUntilPhase(phase);

    await restartRuntime(runtime);
    await runtime.jobRunner.retryJob(await findJob(runtime.database, analysisId));

    await expectOneCountedResult();
  });

  it("when the result was delivered but not saved", async () => {
    const job = await submitUntilPhase("polling");
    await backend.getJobStatus([...backend.tokens][0], job.id);

    await restartRuntime(runtime);

    await expectOneCountedResult();
  });
});

describe("the upload", () => {
  it.each([
    ["a compressed audio file as it is", { kind: "audio", sizeBytes: 500_000 }, /^recordings\//],
    ["the WAV of a larger audio file", { kind: "audio", sizeBytes: 50_000_000 }, /^scratch\//],
    [
      "the WAV of a video, however small the file",
      { kind: "video", sizeBytes: 1000 },
      /^scratch\//,
    ],
  ])("sends %s", async (_name, file, expectedUri) => {
    analysisId = await createDraft(runtime, {}, file);

    await submitUntilEnd();

    expect(backend.submissions[0].audioUri).toMatch(expectedUri);
  });

  it("leaves no extracted audio behind", async () => {
    analysisId = await createDraft(runtime, {}, { kind: "video" });

    await submitUntilEnd();

    expect([...runtime.services.recordingStore.files.keys()].join()).not.toContain("scratch/");
  });

  it("is refused for a video that decodes to half its length", async () => {
    analysisId = await createDraft(runtime, {}, { kind: "video", durationSec: 600 });
    [...runtime.services.recordingStore.files.values()].at(-1).durationSec = 300;

    expect((await submitUntilPhase("failed")).state.errorCode).toBe("unreadable_media");
  });

  it("omits the title", async () => {
    await submitUntilEnd();

    expect(JSON.stringify(backend.submissions)).not.toContain("Ruiz opening");
  });

  it("is repeated when the server loses the job", async () => {
    await submitUntilPhase("polling");

    backend.jobs.clear();

    await expectOneCountedResult();
  });

  it("waits while another account is signed in", async () => {
    runtime.services.disconnectNetwork();
    await submitUntilPhase("waitingForConnection");
    backend.account = { ...backend.account, id: crypto.randomUUID() };
    await runtime.userStore.startSession(backend.createSession());

    runtime.services.reconnectNetwork();
    await waitForPhase(runtime, analysisId, "waitingForSignIn");

    expect(backend.submissions).toEqual([]);
  });
});

it("fetches the counted result on Retry after saving it failed", async () => {
  await submitUntilPhase("polling");
  vi.spyOn(runtime.database, "write").mockRejectedValueOnce(new Error("disk full"));

  await runtime.jobRunner.retryJob(await waitForPhase(runtime, analysisId, "failed"));

  await expectOneCountedResult();
});

it("uses a new id on Retry after the server's job failed", async () => {
  backend.jobStatusOverride = FAILED_STATUS;
  const failedJob = await submitUntilPhase("failed");

  await runtime.jobRunner.retryJob(failedJob);

  expect((await findJob(runtime.database, analysisId)).id).not.toBe(failedJob.id);
});

it("deletes a running job on the server with Delete All Data", async () => {
  await submitUntilPhase("polling");

  await deleteAllData(runtime);

  expect(backend.jobs.size).toBe(0);
});

it("deletes the server's copy of a saved result", async () => {
  await submitUntilEnd();
  await vi.advanceTimersByTimeAsync(0);

  expect(backend.jobs.size).toBe(0);
});

it("deletes a job that was canceled offline before the next upload", async () => {
  const canceledJob = await submitUntilPhase("polling");
  runtime.services.disconnectNetwork();
  await runtime.jobRunner.cancelJob(analysisId);
  await vi.advanceTimersByTimeAsync(0);
  runtime.services.reconnectNetwork();

  await submitUntilPhase("polling");

  expect(backend.jobs.has(canceledJob.id)).toBe(false);
});

it.each([
  ["its analysis was deleted", () => deleteAnalysis(runtime, analysisId)],
  ["Delete All Data", () => deleteAllData(runtime)],
])("stores nothing of a result that arrives after %s", async (_name, deleteData) => {
  const job = await submitUntilPhase("polling");
  const { result } = backend.jobs.get(job.id);
  let deliverResponse;
  vi.spyOn(backend, "getJobStatus").mockImplementation(
    () => new Promise((resolve) => (deliverResponse = resolve)),
  );
  await advanceUntil(() => deliverResponse);

  await deleteData();
  deliverResponse({ status: "complete", result });
  await vi.advanceTimersByTimeAsync(5000);

  expect(await listLibrary(runtime)).toEqual([]);
  expect(runtime.services.databaseFile.exportText()).not.toContain("forklift");
});

describe("Add Jurors leaves the earlier result as it was", () => {
  it("after a failure", async () => {
    const earlierDetails = await submitUntilEnd();
    backend.jobStatusOverride = FAILED_STATUS;

    await submitUntilPhase("failed", [BUILT_IN_PERSONAS[5]]);

    expect(await findAnalysisDetails(runtime.database, analysisId)).toEqual(earlierDetails);
  });

  it("after a cancellation", async () => {
    const earlierDetails = await submitUntilEnd();
    backend.jobStatusOverride = PROCESSING_STATUS;
    await submitUntilPhase("polling", [BUILT_IN_PERSONAS[5]]);

    await runtime.jobRunner.cancelJob(analysisId);

    expect(await findAnalysisDetails(runtime.database, analysisId)).toEqual(earlierDetails);
  });
});
