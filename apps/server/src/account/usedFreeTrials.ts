// Keeps account deletion from granting another free analysis.
import { eq } from "drizzle-orm";

import { usedFreeTrials, type User, users } from "../db/schema";
import type { ServerDependencies } from "../dependencies";
import { hashValue } from "../hashValue";

export async function saveFreeUsage(
  { config, database }: ServerDependencies,
  user: User,
): Promise<void> {
  if (!user.freeUsed) return;
  await database
    .insert(usedFreeTrials)
    .values({ identityHash: hashValue(config, user.authProviderId) })
    .onConflictDoNothing();
}

export async function restoreFreeUsage(
  { config, database }: ServerDependencies,
  user: User,
): Promise<User> {
  const rowCount = await database.$count(
    usedFreeTrials,
    eq(usedFreeTrials.identityHash, hashValue(config, user.authProviderId)),
  );
  if (rowCount === 0) return user;
  await database.update(users).set({ freeUsed: true }).where(eq(users.id, user.id));
  return { ...user, freeUsed: true };
}
