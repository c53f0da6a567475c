import { apiErrorSchema, CodedError, type ErrorCode } from "@empanel/shared";
import type { z } from "zod";

export interface HttpResponse {
  status: number;
  body: string;
  retryAfterHeader: string | null;
}

/** Returns `text` itself when it is not JSON, so that a schema can accept or refuse it. */
function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Classifies a response without an error code of its own, such as a proxy's or a captive portal's. */
function getErrorCodeForStatus(status: number): ErrorCode {
  if (status >= 500) return "server_busy";
  if (status === 429) return "rate_limited";
  return status === 413 ? "payload_too_large" : "network_unreachable";
}

export function parseApiResponse<Output>(
  { status, body, retryAfterHeader }: HttpResponse,
  schema: z.ZodType<Output>,
): Output {
  const content = parseBody(body);
  const parsed = schema.safeParse(content);
  if (status < 300 && parsed.success) return parsed.data;

  const apiError = apiErrorSchema.safeParse(content).data;
  const code =
    apiError && apiError.code !== "internal_error" ? apiError.code : getErrorCodeForStatus(status);
  throw new CodedError(code, apiError?.message ?? `status ${status} has an unexpected body`, {
    retryAfterSec: Number(retryAfterHeader) || undefined,
  });
}
