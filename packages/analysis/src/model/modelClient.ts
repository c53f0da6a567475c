import { Anthropic, type ClientOptions } from "./anthropicSdk";
import { convertModelError } from "./convertModelError";

export const DEFAULT_MODEL_ID = "claude-sonnet-5-6";
export const ANTHROPIC_BASE_URL = "https://api.anthropic.com";
/** Four times the longest interval between the API's pings. */
const STREAM_IDLE_TIMEOUT_MS = 120_000;
const KEY_TEST_TIMEOUT_MS = 20_000;

export type ModelClient = Anthropic;

export interface ModelClientOptions extends Pick<
  ClientOptions,
  "fetch" | "dangerouslyAllowBrowser"
> {
  apiKey: string;
  baseURL: string;
}

/** Sets the options that the SDK would otherwise read from `ANTHROPIC_*` variables. */
export function createModelClient(options: ModelClientOptions): ModelClient {
  return new Anthropic({
    ...options,
    authToken: null,
    webhookKey: null,
    // Logs and traces could contain the transcript.
    logLevel: "off",
    openTelemetry: false,
    streamIdleTimeout: STREAM_IDLE_TIMEOUT_MS,
  });
}

/** Requests one token. Rejects with a `CodedError` when the key cannot run an analysis. */
export async function verifyModelAccess(client: ModelClient, modelId: string): Promise<void> {
  try {
    await client.messages.create(
      { model: modelId, max_tokens: 1, messages: [{ role: "user", content: "Hello" }] },
      { maxRetries: 0, timeout: KEY_TEST_TIMEOUT_MS },
    );
  } catch (error) {
    throw convertModelError(error);
  }
}
