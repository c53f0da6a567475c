import { z } from "zod";

/** Failures of the pipeline, on either route. */
const analysisErrorCodes = [
  "unreadable_media",
  "no_audio_track",
  "recording_too_long",
  "no_speech",
  "invalid_model_output",
  "model_refused",
  "model_auth_failed",
  "model_no_credit",
  "model_spend_limit",
  "model_rate_limited",
  "model_not_found",
  "model_overloaded",
  "model_unreachable",
  "model_stream_broken",
  "model_request_rejected",
] as const;

/** Refusals and failures of the server. */
const serverErrorCodes = [
  "invalid_request",
  "unauthorized",
  "invalid_code",
  "invalid_apple_token",
  "mail_unavailable",
  "subscription_required",
  "subscription_lapsed",
  "quota_exhausted",
  "not_found",
  "payload_too_large",
  "rate_limited",
  "daily_limit_reached",
  "server_busy",
  "analysis_unavailable",
  "job_timeout",
  "internal_error",
] as const;

/** Failures that arise on the phone and never cross the API. */
type DeviceErrorCode =
  | "network_unreachable"
  | "request_timeout"
  | "unsupported_file_type"
  | "empty_file"
  | "import_failed"
  | "recording_failed"
  | "take_not_saved"
  | "recording_missing"
  | "storage_full"
  | "store_unavailable"
  | "purchase_failed"
  | "microphone_denied"
  | "speech_unsupported"
  | "speech_language_missing"
  | "speech_dictation_disabled"
  | "transcription_failed";

export const apiErrorSchema = z.object({
  code: z.enum([...analysisErrorCodes, ...serverErrorCodes]),
  message: z.string(),
});
export type ApiError = z.infer<typeof apiErrorSchema>;
export type ApiErrorCode = ApiError["code"];
export type ErrorCode = ApiErrorCode | DeviceErrorCode;

export interface CodedErrorOptions {
  cause?: unknown;
  /** The value of a `Retry-After` header. */
  retryAfterSec?: number;
}

/** An expected failure. `message` is for programmers; the app maps `code` to a sentence for users. */
export class CodedError extends Error {
  override readonly name: string = "CodedError";
  readonly code: ErrorCode;
  readonly retryAfterSec: number | undefined;

  constructor(code: ErrorCode, message: string, options: CodedErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.code = code;
    this.retryAfterSec = options.retryAfterSec;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof CodedError ? error.code : "internal_error";
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw signal.reason ?? new Error("signal is aborted");
}
