import { once } from "node:events";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";

import { FakeMessagesApi } from "@empanel/dev/model/FakeMessagesApi";
import { startModelServer } from "@empanel/dev/model/startModelServer";
import { createSyntheticAudio, encodeWav } from "@empanel/dev/samples/syntheticAudio";
import { ApiClient } from "@empanel/dev/server/ApiClient";
import { SERVER_ENTRY_PATHS, startServerProcess } from "@empanel/dev/server/startServerProcess";
import { writeToneSpeechModel } from "@empanel/dev/server/toneSpeechModel";
import { BUILT_IN_PERSONAS, DEFAULT_ANALYSIS_SETUP } from "@empanel/shared";
import { execa } from "execa";
import getPort from "get-port";
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from "vitest";

import { getUploadRoot } from "../src/analyses/uploads";
import { openUpload } from "./support/openUpload";
import { postJson, startBackingServices, waitUntil } from "./support/testServer";

export const TWO_TONE_WAV = await encodeWav(
  createSyntheticAudio({
    durationSec: 5,
    tones: [
      { startSec: 1, endSec: 1.5, pitchHz: 300 },
      { startSec: 3, endSec: 3.5, pitchHz: 3500 },
    ],
  }),
);

const modelDirectory = await mkdtemp(join(tmpdir(), "empanel-speech-model-"));
await writeToneSpeechModel(modelDirectory);
afterAll(() => rm(modelDirectory, { recursive: true }));

it("names the missing settings and exits with 1", async () => {
  const result = await execa(process.execPath, ["--import", "tsx", SERVER_ENTRY_PATHS.production], {
    extendEnv: false,
    env: {},
    reject: false,
  });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/DATABASE_URL[^]*EMPANEL_ANTHROPIC_API_KEY/),
  });
});

describe("the running process", () => {
  let messagesApi, port, settings, server, user;

  async function startProductionServer() {
    server = await startServerProcess(SERVER_ENTRY_PATHS.production, port, settings);
    onTestFinished(() => server.stop());
  }

  beforeEach(async () => {
    messagesApi = new FakeMessagesApi();
    const modelServer = await startModelServer(messagesApi);
    onTestFinished(modelServer.close);
    const services = await startBackingServices();
    port = await getPort();
    settings = {
      ...services.settings,
      EMPANEL_ANTHROPIC_BASE_URL: modelServer.url,
      EMPANEL_SPEECH_MODEL_DIRECTORY: modelDirectory,
      EMPANEL_LOG_LEVEL: "debug",
      EMPANEL_SHUTDOWN_TIMEOUT_SEC: "30",
    };
    await startProductionServer();

    const email = "dana@firm.example";
    await postJson(`${server.url}/auth/email/start`, { email });
    const response = await postJson(`${server.url}/auth/email/verify`, {
      email,
      code: services.codesByEmail.get(email),
    });
    user = new ApiClient(server.url, await response.json());
  });

  it("completes an analysis with the speech model's words and times", async () => {
    const { result } = await user.runAnalysis(TWO_TONE_WAV);

    expect(result.transcript.segments).toMatchObject([
      { text: "lowtone", startSec: expect.closeTo(1, 0) },
      { text: "hightone", startSec: expect.closeTo(3, 0) },
    ]);
  });

  it("writes no note, persona or transcript to the database or the log", async () => {
    const marker = "hightone";
    const overrides = {
      setup: { ...DEFAULT_ANALYSIS_SETUP, caseNotes: marker },
      personas: BUILT_IN_PERSONAS.slice(0, 3).map((persona) => ({
        ...persona,
        background: marker,
      })),
    };
    const plans = [
      { text: marker },
      { error: { status: 400, type: "invalid_request_error", message: marker } },
      {},
    ];
    for (const plan of plans) {
      messagesApi.planResponse = () => plan;
      await user.runAnalysis(TWO_TONE_WAV, overrides);
    }
    await waitUntil(() => server.getOutput().includes("job completed"));

    const { stdout: databaseDump } = await execa("pg_dump", [settings.DATABASE_URL]);

    expect(databaseDump + server.getOutput()).not.toContain(marker);
  });

  it("leaves the quota unchanged when killed during a job", async () => {
    messagesApi.planResponse = () => ({ durationMs: 600_000 });
    await user.submitAnalysis(TWO_TONE_WAV);
    await waitUntil(() => messagesApi.calls.length > 0);

    await server.stop("SIGKILL");
    await startProductionServer();

    expect(await user.getAccount()).toMatchObject({ freeUsed: false });
  });

  it("deletes the media of a killed process at startup", async () => {
    openUpload(user);
    await waitUntil(
      async () => (await readdir(getUploadRoot(port), { recursive: true })).length === 2,
    );

    await server.stop("SIGKILL");
    await startProductionServer();

    expect(await readdir(getUploadRoot(port))).toEqual([]);
  });

  it("delivers a running job before it exits on SIGTERM", async () => {
    messagesApi.planResponse = () => ({ durationMs: 300 });
    const { jobId } = await user.submitAnalysis(TWO_TONE_WAV);

    expect(await Promise.all([server.stop("SIGTERM"), user.waitForJob(jobId)])).toMatchObject([
      0,
      { status: "complete" },
    ]);
  });

  it("ends a 1 GB chunked upload early, in bounded memory", async () => {
    const initialMegabytes = await server.readResidentMegabytes();
    const upload = openUpload(user);
    const [socket] = await once(upload, "socket");

    Readable.from(Array(1024).fill(Buffer.alloc(2 ** 20))).pipe(upload);
    await waitUntil(() => socket.destroyed);

    expect(socket.bytesWritten / 2 ** 20).toBeLessThan(300);
    expect((await server.readResidentMegabytes()) - initialMegabytes).toBeLessThan(125);
  });
});
