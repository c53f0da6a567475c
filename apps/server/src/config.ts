import { ANTHROPIC_BASE_URL, DEFAULT_MODEL_ID } from "@empanel/analysis/model/modelClient";
import { z } from "zod";

const requiredTextSchema = z.string("is required").trim().min(1);
const countSchema = z.coerce.number().int().positive();
const secondsSchema = z.coerce
  .number()
  .positive()
  .max(7 * 24 * 60 * 60);

export const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// URL" }),
  EMPANEL_SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  EMPANEL_MAIL_FROM: requiredTextSchema,
  EMPANEL_HASH_SECRET: requiredTextSchema.min(32),
  EMPANEL_APPLE_BUNDLE_ID: requiredTextSchema,
  EMPANEL_ANTHROPIC_API_KEY: requiredTextSchema,
  EMPANEL_SPEECH_MODEL_DIRECTORY: requiredTextSchema,
  EMPANEL_ANTHROPIC_BASE_URL: z.url().default(ANTHROPIC_BASE_URL),
  EMPANEL_MODEL_ID: requiredTextSchema.default(DEFAULT_MODEL_ID),
  EMPANEL_HOST: requiredTextSchema.default("127.0.0.1"),
  EMPANEL_PORT: z.coerce.number().int().min(1).max(65_535).default(4000),
  EMPANEL_TRUSTED_PROXIES: requiredTextSchema.optional(),
  EMPANEL_LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  EMPANEL_MAX_ACTIVE_JOBS: countSchema.default(16),
  EMPANEL_REQUESTS_PER_MINUTE_PER_IP: countSchema.default(1200),
  EMPANEL_DAILY_SUBMISSIONS_PER_USER: countSchema.default(60),
  EMPANEL_DAILY_FREE_SUBMISSIONS: countSchema.default(500),
  EMPANEL_JOB_TIMEOUT_SEC: secondsSchema.default(30 * 60),
  EMPANEL_RESULT_LIFETIME_SEC: secondsSchema.default(24 * 60 * 60),
  EMPANEL_SHUTDOWN_TIMEOUT_SEC: secondsSchema.default(120),
});
export type Config = z.infer<typeof configSchema>;

/** Treats an empty variable as unset, and names every invalid variable in one error. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Record<string, string | undefined>,
): Output {
  const entries = Object.entries(environment).filter(([, value]) => value !== "");
  const parsed = schema.safeParse(Object.fromEntries(entries));
  if (!parsed.success) throw new Error(`Invalid configuration:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
