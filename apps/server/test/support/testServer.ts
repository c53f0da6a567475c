import { readdir } from "node:fs/promises";

import { FakeMessagesApi } from "@empanel/dev/model/FakeMessagesApi";
import { fakeTranscriber } from "@empanel/dev/samples/fakeTranscriber";
import { createSyntheticAudio, encodeWav } from "@empanel/dev/samples/syntheticAudio";
import { ApiClient, createUserSession } from "@empanel/dev/server/ApiClient";
import { createTemporaryDatabase } from "@empanel/dev/server/databases";
import { DEVELOPMENT_SETTINGS } from "@empanel/dev/server/developmentSettings";
import { createFakeApple } from "@empanel/dev/server/fakeApple";
import { startMailServer } from "@empanel/dev/server/startMailServer";
import getPort from "get-port";
import { onTestFinished, vi } from "vitest";

import { getUploadRoot } from "../../src/analyses/uploads";
import { buildServer } from "../../src/buildServer";
import { configSchema } from "../../src/config";
import { openDatabase } from "../../src/db/openDatabase";

export const SPEECH_WAV = await encodeWav(
  createSyntheticAudio({ durationSec: 5, tones: [{ startSec: 1, endSec: 4 }] }),
);
export const SILENT_WAV = await encodeWav(createSyntheticAudio({ durationSec: 5, tones: [] }));
export const apple = await createFakeApple();

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 30_000, interval: 20 });
}

/** Moves `Date` forward for the rest of the test. Timers stay real. */
export function advanceClock(seconds) {
  vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + seconds * 1000, shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());
}

export function postJson(url, body, headers = {}) {
  return fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
}

/** Starts an empty database and an SMTP server that last until the end of the test. */
export async function startBackingServices() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const codesByEmail = new Map();
  const mailServer = await startMailServer((email, code) => codesByEmail.set(email, code));
  onTestFinished(mailServer.close);
  return {
    codesByEmail,
    settings: {
      ...DEVELOPMENT_SETTINGS,
      DATABASE_URL: database.url,
      EMPANEL_SMTP_URL: mailServer.url,
    },
  };
}

export async function startTestServer(settingOverrides = {}) {
  const { codesByEmail, settings } = await startBackingServices();
  const config = configSchema.parse({
    ...settings,
    EMPANEL_PORT: await getPort(),
    EMPANEL_LOG_LEVEL: "silent",
    ...settingOverrides,
  });
  const database = await openDatabase(config.DATABASE_URL);
  const messagesApi = new FakeMessagesApi();
  const transcriber = { transcribeClip: vi.fn(fakeTranscriber.transcribeClip) };

  const fastify = await buildServer({
    config,
    database,
    transcriber,
    appleKeySet: apple.keySet,
    modelClient: messagesApi.createClient(),
  });
  const url = await fastify.listen({ host: config.EMPANEL_HOST, port: config.EMPANEL_PORT });
  onTestFinished(() => fastify.close());

  return {
    url,
    config,
    database,
    messagesApi,
    transcriber,
    codesByEmail,
    jobStore: fastify.jobStore,
    createUser: async (plan = "free") =>
      new ApiClient(url, await createUserSession(database, plan)),
    listUploadedFiles: () => readdir(getUploadRoot(config.EMPANEL_PORT)),
    /** Waits without fetching the results, so that no quota is consumed. */
    waitForJobsToEnd: () => Promise.all(fastify.jobStore.listJobs().map((job) => job.completion)),
  };
}

/** Submits a job and returns its id while its first model call is in progress. */
export async function startSlowJob({ messagesApi }, user) {
  messagesApi.planResponse = () => ({ durationMs: 600_000 });
  const { jobId } = await user.submitAnalysis(SPEECH_WAV);
  await waitUntil(() => messagesApi.calls.length > 0);
  return jobId;
}
