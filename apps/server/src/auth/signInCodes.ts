import { randomInt } from "node:crypto";

import {
  CodedError,
  type EmailVerifyRequest,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "@empanel/shared";
import { addMinutes } from "date-fns";
import { secondsInHour } from "date-fns/constants";
import { and, eq, gt, lt, sql } from "drizzle-orm";

import { enforceRateLimit } from "../db/enforceRateLimit";
import { signInCodes } from "../db/schema";
import type { ServerDependencies } from "../dependencies";
import { hashValue } from "../hashValue";

const CODE_DIGIT_COUNT = 6;
const MAX_ATTEMPT_COUNT = 5;
const HOURLY_SENDS_PER_ADDRESS = 5;
const HOURLY_SENDS_PER_IP = 30;

/** Returns a new code, which replaces any earlier code for `email`. */
export async function createSignInCode(
  { config, database }: ServerDependencies,
  email: string,
  ipAddress: string,
): Promise<string> {
  const emailHash = hashValue(config, email);
  const hourlyLimit = { windowSec: secondsInHour, errorCode: "rate_limited" } as const;
  await enforceRateLimit(database, {
    ...hourlyLimit,
    key: `codes:ip:${hashValue(config, ipAddress)}`,
    maxCount: HOURLY_SENDS_PER_IP,
  });
  await enforceRateLimit(database, {
    ...hourlyLimit,
    key: `codes:email:${emailHash}`,
    maxCount: HOURLY_SENDS_PER_ADDRESS,
  });

  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, "0");
  const row = {
    emailHash,
    codeHash: hashValue(config, `${email}:${code}`),
    attemptCount: 0,
    expiresAt: addMinutes(new Date(), SIGN_IN_CODE_LIFETIME_MINUTES),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
  return code;
}

export async function redeemSignInCode(
  { config, database }: ServerDependencies,
  { email, code }: EmailVerifyRequest,
): Promise<void> {
  const matchesEmail = eq(signInCodes.emailHash, hashValue(config, email));
  const invalidCodeError = new CodedError(
    "invalid_code",
    "code is incorrect, expired, used or out of attempts",
  );

  // The attempt is counted before the comparison, so that concurrent guesses cannot pass the limit.
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        matchesEmail,
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, new Date()),
      ),
    );
  if (attempt.rowCount === 0) throw invalidCodeError;

  const deletion = await database
    .delete(signInCodes)
    .where(and(matchesEmail, eq(signInCodes.codeHash, hashValue(config, `${email}:${code}`))));
  if (deletion.rowCount === 0) throw invalidCodeError;
}
