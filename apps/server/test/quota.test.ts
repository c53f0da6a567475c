import { API_ERRORS } from "@empanel/dev/model/apiErrors";
import { ApiClient } from "@empanel/dev/server/ApiClient";
import { execa } from "execa";
import { beforeEach, describe, expect, it } from "vitest";

import { users } from "../src/db/schema";
import {
  advanceClock,
  postJson,
  SPEECH_WAV,
  startSlowJob,
  startTestServer,
  waitUntil,
} from "./support/testServer";

let server;
beforeEach(async () => {
  server = await startTestServer();
});

async function countResultsOfSimultaneousSubmissions(clients) {
  const outcomes = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      clients[index % clients.length].runAnalysis(SPEECH_WAV),
    ),
  );
  return outcomes.filter((outcome) => outcome.status === "complete").length;
}

describe("the free plan", () => {
  let user;
  beforeEach(async () => {
    user = await server.createUser();
  });

  it("refuses a second analysis", async () => {
    await user.runAnalysis(SPEECH_WAV);

    expect(await user.runAnalysis(SPEECH_WAV)).toMatchObject({ code: "subscription_required" });
  });

  it("yields one result from 20 simultaneous submissions", async () => {
    expect(await countResultsOfSimultaneousSubmissions([user])).toBe(1);
  });

  it("yields one result from 20 simultaneous submissions over two instances", async () => {
    const secondServer = await startTestServer({ DATABASE_URL: server.config.DATABASE_URL });

    expect(
      await countResultsOfSimultaneousSubmissions([
        user,
        new ApiClient(secondServer.url, user.session),
      ]),
    ).toBe(1);
  });

  it("stays unused when the job fails", async () => {
    server.messagesApi.planResponse = () => ({ error: API_ERRORS.noCredit });

    await user.runAnalysis(SPEECH_WAV);

    expect(await user.getAccount()).toMatchObject({ freeUsed: false });
  });

  it("allows another analysis after a cancellation", async () => {
    await user.sendRequest("DELETE", `/analyses/${await startSlowJob(server, user)}`);
    server.messagesApi.planResponse = () => ({});

    expect(await user.runAnalysis(SPEECH_WAV)).toMatchObject({ status: "complete" });
  });

  it("stays unused when the result expires unfetched", async () => {
    await user.submitAnalysis(SPEECH_WAV);
    await server.waitForJobsToEnd();

    advanceClock(86_401);
    await waitUntil(() => server.jobStore.listJobs().length === 0);

    expect(await user.getAccount()).toMatchObject({ freeUsed: false });
  });

  it("cannot be upgraded through the fake store's route", async () => {
    const response = await postJson(
      `${server.url}/dev/subscription`,
      { plan: "annual", expiresAt: "2099-01-01" },
      { authorization: `Bearer ${user.session.token}` },
    );

    expect(response.status).toBe(404);
  });
});

describe("a subscription", () => {
  let user;
  beforeEach(async () => {
    user = await server.createUser("annual");
  });

  it("runs a job id that is sent twice once", async () => {
    const { jobId } = await user.submitAnalysis(SPEECH_WAV);

    await user.runAnalysis(SPEECH_WAV, { jobId });

    expect(server.messagesApi.listCalls("consultant")).toHaveLength(1);
  });

  it("counts a result that is fetched twice once", async () => {
    const { jobId } = await user.submitAnalysis(SPEECH_WAV);

    await Promise.all([user.waitForJob(jobId), user.waitForJob(jobId)]);

    expect(await user.getAccount()).toMatchObject({ analysesThisPeriod: 1 });
  });

  it("refuses the 41st analysis of a period", async () => {
    await server.database.update(users).set({ analysesThisPeriod: 39 });

    const outcomes = [await user.runAnalysis(SPEECH_WAV), await user.runAnalysis(SPEECH_WAV)];

    expect(outcomes).toMatchObject([{ status: "complete" }, { code: "quota_exhausted" }]);
  });

  it("restarts the count in the next period", async () => {
    await server.database.update(users).set({ analysesThisPeriod: 40 });
    advanceClock(32 * 86_400);

    await user.runAnalysis(SPEECH_WAV);

    expect(await user.getAccount()).toMatchObject({ analysesThisPeriod: 1 });
  });

  it("refuses a submission after a lapse", async () => {
    await server.database.update(users).set({ expiresAt: new Date(0) });

    expect(await user.runAnalysis(SPEECH_WAV)).toMatchObject({ code: "subscription_lapsed" });
  });

  it("delivers a job that was accepted before a lapse", async () => {
    const { jobId } = await user.submitAnalysis(SPEECH_WAV);
    await server.database.update(users).set({ expiresAt: new Date(0) });

    expect(await user.waitForJob(jobId)).toMatchObject({ status: "complete" });
  });
});

describe("npm run set-subscription", () => {
  function runCommand(...commandArguments) {
    return execa("npm", ["run", "--silent", "set-subscription", "--", ...commandArguments], {
      env: { DATABASE_URL: server.config.DATABASE_URL },
      reject: false,
    });
  }

  it.each(["email", "id"])("subscribes the account with the given %s", async (property) => {
    const user = await server.createUser();

    await runCommand(user.session.account[property], "annual", "2099-03-01");

    expect(await user.getAccount()).toMatchObject({
      plan: "annual",
      expiresAt: "2099-03-01T23:59:59.000Z",
    });
  });

  it("keeps the counter when it extends an active subscription", async () => {
    const user = await server.createUser("monthly");
    await server.database.update(users).set({ analysesThisPeriod: 7 });

    await runCommand(user.session.account.email, "annual", "2099-03-01");

    expect(await user.getAccount()).toMatchObject({ plan: "annual", analysesThisPeriod: 7 });
  });

  it("refuses an ambiguous date", async () => {
    expect((await runCommand("dana@firm.example", "annual", "03/01/2099")).stderr).toContain(
      "YYYY-MM-DD",
    );
  });
});
