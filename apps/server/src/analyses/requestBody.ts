import { finished } from "node:stream/promises";

import {
  CodedError,
  getErrorCode,
  MAX_ANALYSIS_REQUEST_BYTES,
  MAX_AUDIO_BYTES,
} from "@empanel/shared";
import type { FastifyReply, FastifyRequest } from "fastify";

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MAX_BODY_BYTES = MAX_AUDIO_BYTES + MAX_ANALYSIS_REQUEST_BYTES + MULTIPART_OVERHEAD_BYTES;

export async function assertContentLengthWithinLimit(request: FastifyRequest): Promise<void> {
  const contentLength = Number(request.headers["content-length"]);
  if (contentLength > MAX_BODY_BYTES) {
    throw new CodedError(
      "payload_too_large",
      `Content-Length ${contentLength} exceeds ${MAX_BODY_BYTES}`,
    );
  }
}

/** Discards a refused body, because a phone reports an earlier response as a network error. */
export async function drainRefusedBody(
  { raw: body }: FastifyRequest,
  reply: FastifyReply,
  error: Error,
): Promise<void> {
  if (getErrorCode(error) === "payload_too_large") {
    reply.header("connection", "close");
    return;
  }
  let byteCount = 0;
  body.unpipe();
  body.on("data", (chunk: Buffer) => {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) body.destroy();
  });
  // A closed connection also ends the wait.
  await Promise.allSettled([finished(body.resume())]);
}
