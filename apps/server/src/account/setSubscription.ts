import { type Account, hasActiveSubscription, type SubscriptionPlan } from "@empanel/shared";
import { eq } from "drizzle-orm";

import type { Database } from "../db/openDatabase";
import { type User, users } from "../db/schema";
import { buildAccount, getUser } from "./users";

export interface Subscription {
  plan: SubscriptionPlan;
  expiresAt: Date;
}

/** A change to an active subscription keeps its period and counter; any other starts a period now. */
export async function setSubscription(
  database: Database,
  user: User,
  subscription: Subscription,
): Promise<Account> {
  const now = new Date();
  const isActive = hasActiveSubscription(buildAccount(user, now));
  const newPeriod = { purchasedAt: now, periodStart: now, analysesThisPeriod: 0 };
  await database
    .update(users)
    .set(isActive ? subscription : { ...subscription, ...newPeriod })
    .where(eq(users.id, user.id));
  return buildAccount(await getUser(database, user.id));
}
