// The SDK's CommonJS entry. Its ES modules import each other in a cycle, and Metro's Fast Refresh
// throws when it reads their uninitialized exports.
export {
  Anthropic,
  APIConnectionError,
  APIError,
  type ClientOptions,
} from "@anthropic-ai/sdk/index.js";
