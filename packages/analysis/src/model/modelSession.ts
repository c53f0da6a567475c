import type { TokenUsage } from "@empanel/shared";

import type { ModelClient } from "./modelClient";

/** The state that the model calls of one analysis share. */
export interface ModelSession {
  client: ModelClient;
  modelId: string;
  maxConcurrentCallCount: number;
  /** Cancels the whole analysis. */
  signal: AbortSignal;
  /** The running total; each finished call adds to it. */
  tokenUsage: TokenUsage;
}

export const ZERO_TOKEN_USAGE: TokenUsage = {
  inputTokens: 0,
  outputTokens: 0,
  cacheWriteTokens: 0,
  cacheReadTokens: 0,
};

export function addTokenUsage(first: TokenUsage, second: TokenUsage): TokenUsage {
  return {
    inputTokens: first.inputTokens + second.inputTokens,
    outputTokens: first.outputTokens + second.outputTokens,
    cacheWriteTokens: first.cacheWriteTokens + second.cacheWriteTokens,
    cacheReadTokens: first.cacheReadTokens + second.cacheReadTokens,
  };
}
