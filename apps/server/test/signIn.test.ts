import { ApiClient } from "@empanel/dev/server/ApiClient";
import { createFakeApple } from "@empanel/dev/server/fakeApple";
import getPort from "get-port";
import { decodeJwt, UnsecuredJWT } from "jose";
import { describe, expect, it } from "vitest";

import { deleteExpiredRows } from "../src/db/deleteExpiredRows";
import { counters, sessions, signInCodes, users } from "../src/db/schema";
import { advanceClock, apple, postJson, startSlowJob, startTestServer } from "./support/testServer";

const EMAIL = "dana@firm.example";

function requestCode(server, email = EMAIL, headers = {}) {
  return postJson(`${server.url}/auth/email/start`, { email }, headers);
}

function verifyCode(server, code = server.codesByEmail.get(EMAIL), email = EMAIL) {
  return postJson(`${server.url}/auth/email/verify`, { email, code });
}

async function startServerWithCode() {
  const server = await startTestServer();
  await requestCode(server);
  return server;
}

describe("email sign-in", () => {
  it("returns a token for a new free account", async () => {
    const server = await startServerWithCode();

    const session = await (await verifyCode(server)).json();

    expect(await new ApiClient(server.url, session).getAccount()).toMatchObject({
      email: EMAIL,
      plan: "free",
      freeUsed: false,
    });
  });

  it("accepts a code with spaces and an address in capitals", async () => {
    const server = await startServerWithCode();
    const spacedCode = [...server.codesByEmail.get(EMAIL)].join(" ");

    expect((await verifyCode(server, spacedCode, " DANA@Firm.Example ")).status).toBe(200);
  });

  it("refuses a reused code", async () => {
    const server = await startServerWithCode();
    await verifyCode(server);

    expect(await (await verifyCode(server)).json()).toMatchObject({ code: "invalid_code" });
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    "answers the correct code after %i incorrect ones with %i",
    async (guessCount, expectedStatus) => {
      const server = await startServerWithCode();
      const incorrectCode = server.codesByEmail.get(EMAIL) === "000000" ? "000001" : "000000";
      await Promise.all(
        Array.from({ length: guessCount }, () => verifyCode(server, incorrectCode)),
      );

      expect((await verifyCode(server)).status).toBe(expectedStatus);
    },
  );

  it("refuses a code after 10 minutes", async () => {
    const server = await startServerWithCode();
    advanceClock(601);

    expect((await verifyCode(server)).status).toBe(400);
  });

  it("refuses a sixth code for one address within an hour", async () => {
    const server = await startTestServer();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(server)));

    expect((await requestCode(server)).status).toBe(429);
  });

  it("sends codes again after the hour", async () => {
    const server = await startTestServer();
    await Promise.all(Array.from({ length: 6 }, () => requestCode(server)));
    advanceClock(3601);

    expect((await requestCode(server)).status).toBe(204);
  });

  it("refuses a 31st code for one IP address within an hour", async () => {
    const server = await startTestServer();
    await Promise.all(
      Array.from({ length: 30 }, (_, index) => requestCode(server, `user${index}@firm.example`)),
    );

    expect((await requestCode(server)).status).toBe(429);
  });

  it("reports an unreachable SMTP server", async () => {
    const server = await startTestServer({
      EMPANEL_SMTP_URL: `smtp://127.0.0.1:${await getPort()}`,
    });

    expect(await (await requestCode(server)).json()).toMatchObject({ code: "mail_unavailable" });
  });
});

describe("Apple sign-in", () => {
  async function signInWithApple(server, credential) {
    return (await postJson(`${server.url}/auth/apple`, credential)).json();
  }

  async function createUnsignedCredential() {
    const { identityToken, nonce } = await apple.createCredential();
    return { nonce, identityToken: new UnsecuredJWT(decodeJwt(identityToken)).encode() };
  }

  it("keys the account on sub", async () => {
    const server = await startTestServer();

    for (const sub of ["first", "second", "first"])
      await signInWithApple(server, await apple.createCredential({ sub }));

    expect(await server.database.$count(users)).toBe(2);
  });

  it.each([
    ["is expired", () => apple.createCredential({ exp: 1 })],
    ["is unsigned", createUnsignedCredential],
    ["is signed with another key", async () => (await createFakeApple()).createCredential()],
    ["is meant for another app", () => apple.createCredential({ aud: "com.example.other" })],
    ["has another issuer", () => apple.createCredential({ iss: "https://issuer.example" })],
    ["has another nonce", () => apple.createCredential({ nonce: "other" })],
  ])("refuses a token that %s", async (_name, createCredential) => {
    expect(await signInWithApple(await startTestServer(), await createCredential())).toMatchObject({
      code: "invalid_apple_token",
    });
  });
});

describe("a session", () => {
  it.each(["/auth/session", "/me"])("ends with DELETE %s", async (path) => {
    const user = await (await startTestServer()).createUser();

    await user.sendRequest("DELETE", path);

    expect(await user.getAccount()).toMatchObject({ code: "unauthorized" });
  });

  it("expires after 90 days", async () => {
    const user = await (await startTestServer()).createUser();
    advanceClock(91 * 86_400);

    expect(await user.getAccount()).toMatchObject({ code: "unauthorized" });
  });
});

it("deletes an account's running job with the account", async () => {
  const server = await startTestServer();
  const user = await server.createUser();
  await startSlowJob(server, user);

  await user.sendRequest("DELETE", "/me");

  expect(server.jobStore.listJobs()).toEqual([]);
});

it("grants no second free analysis to a recreated account", async () => {
  const server = await startServerWithCode();
  const user = new ApiClient(server.url, await (await verifyCode(server)).json());
  await server.database.update(users).set({ freeUsed: true });

  await user.sendRequest("DELETE", "/me");
  await requestCode(server);

  expect(await (await verifyCode(server)).json()).toMatchObject({ account: { freeUsed: true } });
});

it("deletes expired codes, sessions and counters", async () => {
  const server = await startServerWithCode();
  await server.createUser();
  advanceClock(91 * 86_400);

  await deleteExpiredRows(server.database);

  expect(
    await Promise.all(
      [sessions, signInCodes, counters].map((table) => server.database.$count(table)),
    ),
  ).toEqual([0, 0, 0]);
});
