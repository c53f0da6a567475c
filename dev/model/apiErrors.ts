export interface FakeApiError {
  status: number;
  type: string;
  message: string;
  details?: { error_code: string };
}

export const API_ERRORS = {
  invalidKey: { status: 401, type: "authentication_error", message: "API key is invalid." },
  noCredit: {
    status: 400,
    type: "invalid_request_error",
    message: "Your credit balance is too low to access the API.",
  },
  billing: { status: 402, type: "billing_error", message: "Payment is required." },
  spendCap: {
    status: 429,
    type: "rate_limit_error",
    message: "Monthly spend cap reached.",
    details: { error_code: "enforced_spend_limit_reached" },
  },
  customSpendLimit: {
    status: 400,
    type: "invalid_request_error",
    message: "You have reached your specified API usage limits.",
  },
  rateLimit: { status: 429, type: "rate_limit_error", message: "Rate limit exceeded." },
  unknownModel: { status: 404, type: "not_found_error", message: "Model not found." },
  overloaded: { status: 529, type: "overloaded_error", message: "Overloaded" },
} satisfies Record<string, FakeApiError>;

export const VALID_TEST_API_KEY = "sk-ant-test-valid";

/** A key such as `sk-ant-test-noCredit` produces the entry of `API_ERRORS` that it names. */
export function findErrorForApiKey(apiKey: string): FakeApiError | null {
  if (apiKey === VALID_TEST_API_KEY) return null;
  const entry = Object.entries(API_ERRORS).find(([name]) => apiKey === `sk-ant-test-${name}`);
  return entry?.[1] ?? API_ERRORS.invalidKey;
}

export function createErrorResponse({ status, ...error }: FakeApiError): Response {
  return Response.json({ type: "error", error }, { status, headers: { "retry-after-ms": "1" } });
}
