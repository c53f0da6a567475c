import { CodedError, type ErrorCode } from "@empanel/shared";

import { APIConnectionError, APIError } from "./anthropicSdk";

function getApiErrorCode({ status, errorCode, apiMessage }: APIError): ErrorCode {
  if (status === undefined || status >= 500 || status === 408 || status === 409)
    return "model_overloaded";
  // A 4xx without the API's error body comes from an intermediary, such as a captive portal.
  if (apiMessage === null) return "model_unreachable";
  // The tier's monthly cap is a 429; a limit that the customer set is a 400.
  if (errorCode === "enforced_spend_limit_reached" || apiMessage.includes("API usage limits"))
    return "model_spend_limit";
  if (status === 402 || apiMessage.includes("credit balance is too low")) return "model_no_credit";
  if (status === 401 || status === 403) return "model_auth_failed";
  if (status === 404) return "model_not_found";
  if (status === 429) return "model_rate_limited";
  return "model_request_rejected";
}

/** Drops the API's message and the cause, because either can echo the key or the request. */
export function convertModelError(error: unknown): CodedError {
  if (error instanceof APIError && !(error instanceof APIConnectionError)) {
    return new CodedError(
      getApiErrorCode(error),
      `Messages API call failed with status ${error.status ?? "none"}, type ${error.type}, requestID ${error.requestID}`,
      { retryAfterSec: Number(error.headers?.get("retry-after")) || undefined },
    );
  }
  return new CodedError("model_unreachable", "connection to the Messages API failed");
}
