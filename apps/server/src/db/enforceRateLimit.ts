import { CodedError } from "@empanel/shared";
import { addSeconds, differenceInSeconds } from "date-fns";
import { lte, sql } from "drizzle-orm";

import type { Database } from "./openDatabase";
import { counters } from "./schema";

interface RateLimit {
  key: string;
  maxCount: number;
  windowSec: number;
  errorCode: "rate_limited" | "daily_limit_reached";
}

/** Counts one event under `key`, and throws when the window holds more than `maxCount`. */
export async function enforceRateLimit(
  database: Database,
  { key, maxCount, windowSec, errorCode }: RateLimit,
): Promise<void> {
  const now = new Date();
  const isExpired = lte(counters.expiresAt, now);
  const [counter] = await database
    .insert(counters)
    .values({ key, count: 1, expiresAt: addSeconds(now, windowSec) })
    .onConflictDoUpdate({
      target: counters.key,
      set: {
        count: sql`case when ${isExpired} then 1 else ${counters.count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${counters.expiresAt} end`,
      },
    })
    .returning();

  if (counter && counter.count > maxCount) {
    throw new CodedError(
      errorCode,
      `count ${counter.count} exceeds maxCount ${maxCount} within windowSec ${windowSec}`,
      {
        retryAfterSec: differenceInSeconds(counter.expiresAt, now, { roundingMethod: "ceil" }),
      },
    );
  }
}
