import {
  createModelClient,
  DEFAULT_MODEL_ID,
  type ModelClient,
} from "@empanel/analysis/model/modelClient";
import { z } from "zod";

import {
  API_ERRORS,
  createErrorResponse,
  type FakeApiError,
  findErrorForApiKey,
  VALID_TEST_API_KEY,
} from "./apiErrors";
import { type CallKind, createCannedOutput, getCallKind } from "./cannedOutput";
import { type MessagesRequest, messagesRequestSchema } from "./messagesRequest";
import { parsePrompt } from "./parsePrompt";
import { PromptCache } from "./PromptCache";
import {
  createEmptyMessage,
  createOpeningEvents,
  createRemainingEvents,
  encodeEvents,
  type StreamContent,
} from "./streamEvents";

const FIRST_BLOCK_TIME_FRACTION = 0.1;

export interface ModelCall {
  kind: CallKind;
  systemPrompt: string;
  promptText: string;
  imageCount: number;
  cannedOutput: object;
  isAborted: boolean;
}

/** Departures from the canned response. */
export interface ResponsePlan extends Partial<StreamContent> {
  error?: FakeApiError;
  durationMs?: number;
}

/** The Messages API as a `fetch` function, with canned output that quotes the request's transcript. */
export class FakeMessagesApi {
  readonly calls: ModelCall[] = [];
  planResponse: (call: ModelCall) => ResponsePlan = () => ({});
  private readonly cache = new PromptCache();

  listCalls(kind: CallKind): ModelCall[] {
    return this.calls.filter((call) => call.kind === kind);
  }

  /** Creates a real SDK client whose requests reach this object without a socket. */
  createClient(apiKey: string = VALID_TEST_API_KEY): ModelClient {
    return createModelClient({
      apiKey,
      baseURL: "http://127.0.0.1",
      fetch: async (_url, init) => this.handleRequest(init ?? {}),
    });
  }

  handleRequest({ headers, body, signal }: RequestInit): Response {
    const apiKey = new Headers(headers).get("authorization")?.replace("Bearer ", "") ?? "";
    const keyError = findErrorForApiKey(apiKey);
    if (keyError) return createErrorResponse(keyError);

    const { data: request, error } = messagesRequestSchema.safeParse(JSON.parse(String(body)));
    if (error)
      return createErrorResponse({
        status: 400,
        type: "invalid_request_error",
        message: z.prettifyError(error),
      });
    if (request.model !== DEFAULT_MODEL_ID) return createErrorResponse(API_ERRORS.unknownModel);
    if (request.stream) return this.handleStreamingRequest(request, signal);
    return Response.json({
      ...createEmptyMessage(request.model, this.cache.computeUsage(request)),
      stop_reason: "max_tokens",
    });
  }

  private recordCall(request: MessagesRequest): ModelCall {
    const blocks = request.messages[0].content;
    const promptText = blocks
      .flatMap((block) => (block.type === "text" ? block.text : []))
      .join("\n");
    const prompt = parsePrompt(promptText, request.output_config?.format.schema ?? {});
    const call = {
      kind: getCallKind(prompt),
      systemPrompt: request.system ?? "",
      promptText,
      imageCount: blocks.filter((block) => block.type === "image").length,
      cannedOutput: createCannedOutput(prompt),
      isAborted: false,
    };
    this.calls.push(call);
    return call;
  }

  private handleStreamingRequest(
    request: MessagesRequest,
    signal: RequestInit["signal"],
  ): Response {
    const call = this.recordCall(request);
    const { error, durationMs = 0, ...content } = this.planResponse(call);
    if (error) return createErrorResponse(error);

    const usage = this.cache.computeUsage(request);
    const stream = new ReadableStream<Uint8Array>({
      start: (controller) => {
        const openingTimer = setTimeout(() => {
          this.cache.storePrefix(request);
          controller.enqueue(encodeEvents(createOpeningEvents(request.model, usage)));
        }, durationMs * FIRST_BLOCK_TIME_FRACTION);
        const closingTimer = setTimeout(() => {
          signal?.removeEventListener("abort", abortStream);
          controller.enqueue(
            encodeEvents(
              createRemainingEvents({ text: JSON.stringify(call.cannedOutput), ...content }),
            ),
          );
          controller.close();
        }, durationMs);

        function abortStream(): void {
          call.isAborted = true;
          clearTimeout(openingTimer);
          clearTimeout(closingTimer);
          controller.error(signal?.reason);
        }
        signal?.addEventListener("abort", abortStream);
      },
    });
    return new Response(stream, { headers: { "content-type": "text/event-stream" } });
  }
}
