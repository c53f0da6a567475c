import { type Account, CodedError, getBillingPeriod } from "@empanel/shared";
import { eq } from "drizzle-orm";

import type { Database } from "../db/openDatabase";
import { type User, users } from "../db/schema";

async function upsertUser(
  database: Database,
  identity: Pick<User, "authProviderId" | "email">,
): Promise<User> {
  const [user] = await database
    .insert(users)
    .values(identity)
    .onConflictDoUpdate({ target: users.authProviderId, set: identity })
    .returning();
  if (!user) throw new Error("upsert into users returned no row");
  return user;
}

export function upsertEmailUser(database: Database, email: string): Promise<User> {
  return upsertUser(database, { authProviderId: `email:${email}`, email });
}

export function upsertAppleUser(database: Database, subject: string): Promise<User> {
  return upsertUser(database, { authProviderId: `apple:${subject}`, email: null });
}

export async function getUser(database: Database, userId: string): Promise<User> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (!user) throw new CodedError("unauthorized", `userId ${userId} does not exist`);
  return user;
}

export function buildAccount(user: User, now: Date = new Date()): Account {
  const period = user.purchasedAt && getBillingPeriod(user.purchasedAt, now);
  const isCounterCurrent = period && user.periodStart && user.periodStart >= period.start;
  return {
    id: user.id,
    email: user.email,
    plan: user.plan,
    isLapsed: user.expiresAt !== null && user.expiresAt <= now,
    freeUsed: user.freeUsed,
    analysesThisPeriod: isCounterCurrent ? user.analysesThisPeriod : 0,
    periodStart: period?.start.toISOString() ?? null,
    periodEnd: period?.end.toISOString() ?? null,
    expiresAt: user.expiresAt?.toISOString() ?? null,
  };
}
