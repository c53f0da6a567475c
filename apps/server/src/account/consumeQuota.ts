import { createQuotaError, getBillingPeriod, MONTHLY_ANALYSIS_LIMIT } from "@empanel/shared";
import { and, eq, lt, or, sql } from "drizzle-orm";

import type { Database } from "../db/openDatabase";
import { users } from "../db/schema";
import { buildAccount, getUser } from "./users";

async function consumeFreeAnalysis(database: Database, userId: string): Promise<boolean> {
  const { rowCount } = await database
    .update(users)
    .set({ freeUsed: true })
    .where(and(eq(users.id, userId), eq(users.freeUsed, false)));
  return rowCount === 1;
}

async function consumeSubscriptionAnalysis(
  database: Database,
  userId: string,
  purchasedAt: Date,
): Promise<boolean> {
  const periodStart = getBillingPeriod(purchasedAt, new Date()).start;
  const isNewPeriod = lt(users.periodStart, periodStart);
  const { rowCount } = await database
    .update(users)
    .set({
      periodStart,
      analysesThisPeriod: sql`case when ${isNewPeriod} then 1 else ${users.analysesThisPeriod} + 1 end`,
    })
    .where(
      and(
        eq(users.id, userId),
        or(isNewPeriod, lt(users.analysesThisPeriod, MONTHLY_ANALYSIS_LIMIT)),
      ),
    );
  return rowCount === 1;
}

/**
 * Counts one analysis with a conditional `UPDATE`, which concurrent callers cannot take past the
 * limit. A lapse is ignored, so that a job accepted before it is still delivered.
 */
export async function consumeQuota(database: Database, userId: string): Promise<void> {
  const user = await getUser(database, userId);
  const isConsumed = user.purchasedAt
    ? await consumeSubscriptionAnalysis(database, userId, user.purchasedAt)
    : await consumeFreeAnalysis(database, userId);
  if (!isConsumed) throw createQuotaError(buildAccount(user));
}
