import { setTimeout as delay } from "node:timers/promises";

import { setSubscription } from "@empanel/server/account/setSubscription";
import { upsertEmailUser } from "@empanel/server/account/users";
import { createSession } from "@empanel/server/auth/sessions";
import type { Database } from "@empanel/server/db/openDatabase";
import type { Account, AnalysisRequest, ApiError, JobStatus, Session } from "@empanel/shared";
import { addYears } from "date-fns";

import { createAnalysisRequest } from "../fixtures/analysisRequest";

const POLL_INTERVAL_MS = 50;

/** Creates a new user and a session directly in the database. */
export async function createUserSession(
  database: Database,
  plan: Account["plan"],
): Promise<Session> {
  const user = await upsertEmailUser(database, `${crypto.randomUUID()}@firm.example`);
  if (plan !== "free")
    await setSubscription(database, user, { plan, expiresAt: addYears(new Date(), 1) });
  return createSession(database, user);
}

/** A signed-in client of the HTTP API, for server tests and benchmarks. */
export class ApiClient {
  readonly serverUrl: string;
  readonly session: Session;

  constructor(serverUrl: string, session: Session) {
    this.serverUrl = serverUrl;
    this.session = session;
  }

  sendRequest(method: string, path: string, body?: FormData): Promise<Response> {
    return fetch(this.serverUrl + path, {
      method,
      body,
      headers: { authorization: `Bearer ${this.session.token}` },
    });
  }

  async getAccount(): Promise<Account> {
    return (await this.sendRequest("GET", "/me")).json();
  }

  async submitAnalysis(
    audio: Blob | null,
    overrides?: Partial<AnalysisRequest>,
  ): Promise<{ jobId: string; response: Response }> {
    const analysisRequest = createAnalysisRequest(overrides);
    const form = new FormData();
    form.append("analysisRequest", JSON.stringify(analysisRequest));
    if (audio) form.append("audio", audio, "recording.mp3");
    return {
      jobId: analysisRequest.jobId,
      response: await this.sendRequest("POST", "/analyses", form),
    };
  }

  /** Returns the first response whose status is not `processing`. */
  async waitForJob(jobId: string): Promise<JobStatus | ApiError> {
    const body = await (await this.sendRequest("GET", `/analyses/${jobId}`)).json();
    if (body.status !== "processing") return body;
    await delay(POLL_INTERVAL_MS);
    return this.waitForJob(jobId);
  }

  /** Returns the refusal of the submission, or the job's final status. */
  async runAnalysis(
    audio: Blob | null,
    overrides?: Partial<AnalysisRequest>,
  ): Promise<JobStatus | ApiError> {
    const { jobId, response } = await this.submitAnalysis(audio, overrides);
    return response.ok ? this.waitForJob(jobId) : response.json();
  }
}
