import { computeSum } from "@empanel/analysis/statistics";

import type { MessagesRequest, RequestBlock } from "./messagesRequest";

const CHARACTERS_PER_TOKEN = 4;
/** `ceil(640 / 28) * ceil(360 / 28)` */
const TOKENS_PER_IMAGE = 299;
const MIN_CACHEABLE_TOKENS = 512;
const CACHE_LIFETIME_MS = 5 * 60_000;

export interface InputUsage {
  input_tokens: number;
  cache_creation_input_tokens: number;
  cache_read_input_tokens: number;
}

export function estimateTokenCount(text: string): number {
  return Math.ceil(text.length / CHARACTERS_PER_TOKEN);
}

function countTokens(request: MessagesRequest, blocks: RequestBlock[]): number {
  const blockTokenCounts = blocks.map((block) =>
    block.type === "text" ? estimateTokenCount(block.text) : TOKENS_PER_IMAGE,
  );
  return (
    estimateTokenCount(JSON.stringify([request.system, request.output_config])) +
    computeSum(blockTokenCounts)
  );
}

function getPrefixBlocks({ messages: [{ content }] }: MessagesRequest): RequestBlock[] {
  return content.slice(0, content.findLastIndex((block) => "cache_control" in block) + 1);
}

function createCacheKey(request: MessagesRequest): string {
  return JSON.stringify([
    request.model,
    request.system,
    request.output_config,
    getPrefixBlocks(request),
  ]);
}

/** The API's prompt caching rules: an exact prefix, readable once a response to it has started. */
export class PromptCache {
  private readonly expiryMsByKey = new Map<string, number>();

  computeUsage(request: MessagesRequest): InputUsage {
    const prefixBlocks = getPrefixBlocks(request);
    const prefixTokenCount = countTokens(request, prefixBlocks);
    const isCacheable = prefixBlocks.length > 0 && prefixTokenCount >= MIN_CACHEABLE_TOKENS;
    const cachedTokenCount = isCacheable ? prefixTokenCount : 0;
    const isHit = (this.expiryMsByKey.get(createCacheKey(request)) ?? 0) > Date.now();
    return {
      input_tokens: countTokens(request, request.messages[0].content) - cachedTokenCount,
      cache_creation_input_tokens: isHit ? 0 : cachedTokenCount,
      cache_read_input_tokens: isHit ? cachedTokenCount : 0,
    };
  }

  storePrefix(request: MessagesRequest): void {
    this.expiryMsByKey.set(createCacheKey(request), Date.now() + CACHE_LIFETIME_MS);
  }
}
