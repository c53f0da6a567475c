import {
  type AnalysisRequest,
  analysisRequestSchema,
  CodedError,
  MAX_ANALYSIS_REQUEST_BYTES,
} from "@empanel/shared";
import type { MultipartValue } from "@fastify/multipart";

const MAX_REPORTED_ISSUE_COUNT = 5;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's message is dropped, because it quotes the input.
    throw new CodedError("invalid_request", "analysisRequest is not valid JSON");
  }
}

export function parseAnalysisRequest({ value, valueTruncated }: MultipartValue): AnalysisRequest {
  if (valueTruncated) {
    throw new CodedError(
      "payload_too_large",
      `analysisRequest exceeds ${MAX_ANALYSIS_REQUEST_BYTES} bytes`,
    );
  }
  // The multipart plugin has already parsed a field whose content type is JSON.
  const parsed = analysisRequestSchema.safeParse(
    typeof value === "string" ? parseJson(value) : value,
  );
  if (parsed.success) return parsed.data;

  const issues = parsed.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${["analysisRequest", ...path].join(".")}: ${message}`);
  throw new CodedError("invalid_request", issues.join("; "));
}
