import { CodedError, type ErrorCode } from "@empanel/shared";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_apple_token: 400,
  unauthorized: 401,
  subscription_required: 403,
  subscription_lapsed: 403,
  quota_exhausted: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  daily_limit_reached: 429,
  mail_unavailable: 502,
  server_busy: 503,
};

function convertFastifyError({ statusCode = 500, message }: FastifyError): CodedError {
  if (statusCode === 413) return new CodedError("payload_too_large", message);
  if (statusCode === 429) return new CodedError("rate_limited", message);
  if (statusCode < 500) return new CodedError("invalid_request", message);
  return new CodedError("internal_error", "unexpected server error");
}

export function handleError(
  error: FastifyError | CodedError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { code, message, retryAfterSec } =
    error instanceof CodedError ? error : convertFastifyError(error);
  const status = STATUS_BY_CODE[code] ?? 500;
  if (status >= 500 && code !== "server_busy") request.log.error(error);
  if (retryAfterSec !== undefined) reply.header("retry-after", retryAfterSec);
  return reply.code(status).send({ code, message });
}
