import { API_ERRORS } from "./apiErrors";
import { estimateTokenCount, type InputUsage } from "./PromptCache";

const TEXT_DELTA_PATTERN = /[^]{1,400}/gu;

export interface StreamEvent {
  type: string;
  [property: string]: unknown;
}

export interface StreamContent {
  text: string;
  stopReason?: string;
  streamFault?: "errorEvent" | "earlyEnd";
}

export function createEmptyMessage(model: string, usage: InputUsage): object {
  return {
    id: "msg_fake",
    type: "message",
    role: "assistant",
    model,
    content: [],
    stop_reason: null,
    stop_sequence: null,
    usage: { ...usage, output_tokens: 1 },
  };
}

/** The events up to the start of the first content block, which is a thinking block. */
export function createOpeningEvents(model: string, usage: InputUsage): StreamEvent[] {
  return [
    { type: "message_start", message: createEmptyMessage(model, usage) },
    {
      type: "content_block_start",
      index: 0,
      content_block: { type: "thinking", thinking: "", signature: "" },
    },
    { type: "ping" },
  ];
}

export function createRemainingEvents({
  text,
  stopReason = "end_turn",
  streamFault,
}: StreamContent): StreamEvent[] {
  if (streamFault === "earlyEnd") return [];
  if (streamFault === "errorEvent") return [{ type: "error", error: API_ERRORS.overloaded }];
  const textDeltas = text.match(TEXT_DELTA_PATTERN) ?? [];
  return [
    {
      type: "content_block_delta",
      index: 0,
      delta: { type: "signature_delta", signature: "fake" },
    },
    { type: "content_block_stop", index: 0 },
    { type: "content_block_start", index: 1, content_block: { type: "text", text: "" } },
    ...textDeltas.map((delta) => ({
      type: "content_block_delta",
      index: 1,
      delta: { type: "text_delta", text: delta },
    })),
    { type: "content_block_stop", index: 1 },
    {
      type: "message_delta",
      delta: { stop_reason: stopReason, stop_sequence: null },
      usage: { output_tokens: estimateTokenCount(text) },
    },
    { type: "message_stop" },
  ];
}

export function encodeEvents(events: StreamEvent[]): Uint8Array {
  return new TextEncoder().encode(
    events.map((event) => `event: ${event.type}\ndata: ${JSON.stringify(event)}\n\n`).join(""),
  );
}
