import { VALID_TEST_API_KEY } from "../model/apiErrors";
import { DEVELOPMENT_BUNDLE_ID } from "./fakeApple";

/** Values for the server's required settings, other than its database and SMTP addresses. */
export const DEVELOPMENT_SETTINGS = {
  EMPANEL_MAIL_FROM: "Empanel <sign-in@empanel.example>",
  EMPANEL_HASH_SECRET: "development-secret-that-protects-nothing",
  EMPANEL_APPLE_BUNDLE_ID: DEVELOPMENT_BUNDLE_ID,
  EMPANEL_ANTHROPIC_API_KEY: VALID_TEST_API_KEY,
  EMPANEL_SPEECH_MODEL_DIRECTORY: "unused",
  EMPANEL_LOG_LEVEL: "warn",
  EMPANEL_SHUTDOWN_TIMEOUT_SEC: "0.1",
};
