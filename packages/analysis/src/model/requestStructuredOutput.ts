import { zodOutputFormat } from "@anthropic-ai/sdk/helpers/zod";
import { CodedError, getErrorCode, throwIfAborted } from "@empanel/shared";
import pRetry, { AbortError } from "p-retry";
import type { z } from "zod";

import type { Anthropic } from "./anthropicSdk";
import { convertModelError } from "./convertModelError";
import { addTokenUsage, type ModelSession } from "./modelSession";

/** Thinking counts toward this limit. */
const MAX_OUTPUT_TOKENS = 32_000;
const BROKEN_STREAM_RETRY_COUNT = 2;
const BROKEN_STREAM_DELAY_MS = 500;
const INVALID_OUTPUT_RETRY_COUNT = 1;

export type ContentBlock = Anthropic.TextBlockParam | Anthropic.ImageBlockParam;

interface ModelRequest<Output> {
  systemPrompt: string;
  content: ContentBlock[];
  effort: "low" | "medium" | "high";
  outputSchema: z.ZodType<Output>;
  /** Called at each content block's start; from the first, other calls can read the cached prefix. */
  onResponseStart?: () => void;
}

interface StructuredRequest<Output, Result> extends ModelRequest<Output> {
  /** May throw `invalid_model_output`, which is retried like a schema violation. */
  convertOutput: (output: Output) => Result;
}

async function streamMessage(
  model: ModelSession,
  request: ModelRequest<unknown>,
): Promise<Anthropic.Message> {
  const stream = model.client.messages.stream(
    {
      model: model.modelId,
      max_tokens: MAX_OUTPUT_TOKENS,
      system: request.systemPrompt,
      messages: [{ role: "user", content: request.content }],
      output_config: {
        effort: request.effort,
        // Omits the helper's parser, which throws on truncated JSON and hides the stop reason.
        format: { type: "json_schema", schema: zodOutputFormat(request.outputSchema).schema },
      },
    },
    { signal: model.signal },
  );
  stream.on("streamEvent", (event) => {
    if (event.type === "content_block_start") request.onResponseStart?.();
  });
  try {
    return await stream.finalMessage();
  } catch (error) {
    // The SDK retries failures that precede the response, but not those inside the stream.
    if (!stream.response || stream.aborted) throw new AbortError(convertModelError(error));
    throw new CodedError(
      "model_stream_broken",
      `the stream of requestID ${stream.request_id} ended before message_stop`,
    );
  }
}

async function requestMessage(
  model: ModelSession,
  request: ModelRequest<unknown>,
): Promise<Anthropic.Message> {
  const message = await pRetry(() => streamMessage(model, request), {
    retries: BROKEN_STREAM_RETRY_COUNT,
    minTimeout: BROKEN_STREAM_DELAY_MS,
    randomize: true,
  }).finally(() => throwIfAborted(model.signal));

  model.tokenUsage = addTokenUsage(model.tokenUsage, {
    inputTokens: message.usage.input_tokens,
    outputTokens: message.usage.output_tokens,
    cacheWriteTokens: message.usage.cache_creation_input_tokens ?? 0,
    cacheReadTokens: message.usage.cache_read_input_tokens ?? 0,
  });
  return message;
}

function parseOutput<Output>(message: Anthropic.Message, outputSchema: z.ZodType<Output>): Output {
  if (message.stop_reason !== "end_turn") {
    const code = message.stop_reason === "refusal" ? "model_refused" : "invalid_model_output";
    throw new CodedError(code, `stop_reason is ${message.stop_reason}, expected end_turn`);
  }
  const text = message.content.map((block) => (block.type === "text" ? block.text : "")).join("");
  try {
    return outputSchema.parse(JSON.parse(text));
  } catch {
    // The parser's message is dropped, because it quotes the output.
    throw new CodedError(
      "invalid_model_output",
      "response text is not JSON that matches outputSchema",
    );
  }
}

export function requestStructuredOutput<Output, Result>(
  model: ModelSession,
  request: StructuredRequest<Output, Result>,
): Promise<Result> {
  return pRetry(
    async () => {
      const message = await requestMessage(model, request);
      return request.convertOutput(parseOutput(message, request.outputSchema));
    },
    {
      retries: INVALID_OUTPUT_RETRY_COUNT,
      minTimeout: 0,
      shouldRetry: ({ error }) => getErrorCode(error) === "invalid_model_output",
    },
  );
}
