import { expect, it } from "vitest";

import { SILENT_WAV, SPEECH_WAV, startSlowJob, startTestServer } from "./support/testServer";

it("answers 503 with Retry-After at the active job limit", async () => {
  const server = await startTestServer({ EMPANEL_MAX_ACTIVE_JOBS: 1 });
  await startSlowJob(server, await server.createUser());

  const { response } = await (await server.createUser()).submitAnalysis(SPEECH_WAV);

  expect([response.status, response.headers.get("retry-after")]).toEqual([503, "10"]);
});

it("answers 503 while draining", async () => {
  const server = await startTestServer();
  await server.jobStore.drainJobs(0);

  expect(await (await server.createUser()).runAnalysis(SPEECH_WAV)).toMatchObject({
    code: "server_busy",
  });
});

it("fails a job at its timeout", async () => {
  const server = await startTestServer({ EMPANEL_JOB_TIMEOUT_SEC: 0.5 });
  server.messagesApi.planResponse = () => ({ durationMs: 600_000 });

  expect(await (await server.createUser()).runAnalysis(SPEECH_WAV)).toMatchObject({
    error: { code: "job_timeout" },
  });
});

it("counts failed jobs toward a user's daily submissions", async () => {
  const user = await (
    await startTestServer({ EMPANEL_DAILY_SUBMISSIONS_PER_USER: 1 })
  ).createUser("monthly");
  await user.runAnalysis(SILENT_WAV);

  expect(await user.runAnalysis(SPEECH_WAV)).toMatchObject({ code: "daily_limit_reached" });
});

it.each([
  ["free", 429],
  ["monthly", 202],
])(
  "answers a %s user with %i once the day's free submissions are used",
  async (plan, expectedStatus) => {
    const server = await startTestServer({ EMPANEL_DAILY_FREE_SUBMISSIONS: 1 });
    await (await server.createUser()).runAnalysis(SILENT_WAV);

    const { response } = await (await server.createUser(plan)).submitAnalysis(SPEECH_WAV);

    expect(response.status).toBe(expectedStatus);
  },
);

it.each([
  [
    "per forwarded address behind a trusted proxy",
    { EMPANEL_TRUSTED_PROXIES: "127.0.0.1" },
    [200, 200, 429],
  ],
  ["per peer address when no proxy is trusted", {}, [200, 429, 429]],
])("limits requests %s", async (_name, settings, expectedStatuses) => {
  const server = await startTestServer({ ...settings, EMPANEL_REQUESTS_PER_MINUTE_PER_IP: 1 });

  const statuses = [];
  for (const address of ["192.0.2.1", "192.0.2.2", "192.0.2.1"]) {
    statuses.push(
      (await fetch(`${server.url}/health`, { headers: { "x-forwarded-for": address } })).status,
    );
  }

  expect(statuses).toEqual(expectedStatuses);
});
