import { once } from "node:events";

import { API_ERRORS } from "@empanel/dev/model/apiErrors";
import { BUILT_IN_PERSONAS } from "@empanel/shared";
import { beforeEach, describe, expect, it } from "vitest";

import { openUpload } from "./support/openUpload";
import {
  SILENT_WAV,
  SPEECH_WAV,
  startSlowJob,
  startTestServer,
  waitUntil,
} from "./support/testServer";

let server;
let user;
beforeEach(async () => {
  server = await startTestServer();
  user = await server.createUser("monthly");
});

describe("a job", () => {
  it("reports its stage and finished jurors", async () => {
    server.messagesApi.planResponse = ({ kind }) => ({
      durationMs: kind === "consultant" ? 600_000 : 0,
    });
    const { jobId } = await user.submitAnalysis(SPEECH_WAV);
    await waitUntil(() => server.messagesApi.listCalls("consultant").length > 0);

    const { progress } = await (await user.sendRequest("GET", `/analyses/${jobId}`)).json();

    expect(progress).toEqual({
      stage: "consultant",
      preparedFraction: 1,
      finishedPersonaIds: expect.arrayContaining(["skeptic", "empath", "analyst"]),
    });
  });

  it.each(["GET", "DELETE"])("is not found by another user's %s", async (method) => {
    const jobId = await startSlowJob(server, user);
    const otherUser = await server.createUser();

    expect((await otherUser.sendRequest(method, `/analyses/${jobId}`)).status).toBe(404);
  });

  it("aborts its model calls when canceled", async () => {
    await user.sendRequest("DELETE", `/analyses/${await startSlowJob(server, user)}`);

    expect(server.messagesApi.calls).toMatchObject([{ isAborted: true }]);
  });

  it("does not pass on the refusal of the operator's key", async () => {
    server.messagesApi.planResponse = () => ({ error: API_ERRORS.invalidKey });

    expect(await user.runAnalysis(SPEECH_WAV)).toMatchObject({
      status: "failed",
      error: { code: "analysis_unavailable" },
    });
  });

  it("applies the plan's duration limit to Add Jurors", async () => {
    const { result } = await user.runAnalysis(SPEECH_WAV);
    const overrides = {
      existingResult: { ...result, durationSec: 700 },
      personas: [BUILT_IN_PERSONAS[5]],
    };

    expect(await (await server.createUser("free")).runAnalysis(null, overrides)).toMatchObject({
      error: { code: "recording_too_long" },
    });
  });

  it("adds jurors without transcribing again", async () => {
    const { result: existingResult } = await user.runAnalysis(SPEECH_WAV);
    server.transcriber.transcribeClip.mockRejectedValue(new Error("unexpected transcription"));

    const { result } = await user.runAnalysis(null, {
      existingResult,
      personas: BUILT_IN_PERSONAS.slice(3, 5),
    });

    expect(result.jurorResults).toHaveLength(5);
  });
});

describe("the upload", () => {
  it.each([
    ["success", SPEECH_WAV],
    ["failure", SILENT_WAV],
  ])("is deleted after %s", async (_outcome, audio) => {
    await user.runAnalysis(audio);

    expect(await server.listUploadedFiles()).toEqual([]);
  });

  it("is deleted after a cancellation during transcription", async () => {
    server.transcriber.transcribeClip.mockImplementation((_audio, _clip, signal) =>
      once(signal, "abort").then(() => []),
    );
    const { jobId } = await user.submitAnalysis(SPEECH_WAV);
    await waitUntil(() => server.transcriber.transcribeClip.mock.calls.length > 0);

    await user.sendRequest("DELETE", `/analyses/${jobId}`);

    expect(await server.listUploadedFiles()).toEqual([]);
  });

  it("is deleted after a quota refusal", async () => {
    const freeUser = await server.createUser();
    await freeUser.runAnalysis(SPEECH_WAV);

    await freeUser.runAnalysis(SPEECH_WAV);

    expect(await server.listUploadedFiles()).toEqual([]);
  });

  it("is deleted after a dropped connection", async () => {
    const upload = openUpload(user);
    await waitUntil(async () => (await server.listUploadedFiles()).length > 0);

    upload.destroy();

    await expect.poll(server.listUploadedFiles, { timeout: 10_000 }).toEqual([]);
  });

  it("is refused from its Content-Length, before the body is sent", async () => {
    const [response] = await once(openUpload(user, { "content-length": 2 ** 30 }), "response");

    expect(response.statusCode).toBe(413);
  });

  it("is refused when analysisRequest exceeds 12 MB", async () => {
    const frames = Array(14).fill({ timeSec: 1, jpegBase64: "A".repeat(1_000_000) });
    const { response } = await user.submitAnalysis(null, { frames });

    expect(response.status).toBe(413);
  });

  it("is read to its end before a 401", async () => {
    await user.sendRequest("DELETE", "/auth/session");

    expect(await user.runAnalysis(new Blob([new Uint8Array(20_000_000)]))).toMatchObject({
      code: "unauthorized",
    });
  });

  it("is refused without audio for a first panel", async () => {
    expect(await user.runAnalysis(null)).toMatchObject({ code: "invalid_request" });
  });

  it("is refused with the path of an invalid field", async () => {
    expect((await user.runAnalysis(SPEECH_WAV, { jobId: "7" })).message).toContain(
      "analysisRequest.jobId",
    );
  });
});
