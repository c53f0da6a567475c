import { getErrorCode } from "@empanel/shared";
import { eq } from "drizzle-orm";

import { pendingJobDeletions } from "../database/schema";
import type { JobDependencies } from "./jobContext";

/** A rejection handler that converts `not_found` to null. */
export function ignoreNotFound(error: unknown): null {
  if (getErrorCode(error) !== "not_found") throw error;
  return null;
}

/** Deletes the signed-in user's ended jobs on the server, where they would otherwise reserve quota. */
export async function sendJobDeletions({
  services,
  database,
  userStore,
}: JobDependencies): Promise<void> {
  const deletions = await database.read((queries) => queries.select().from(pendingJobDeletions));
  for (const { jobId, userId } of deletions) {
    if (userId !== userStore.getState().account?.id) continue;
    await userStore
      .withToken((token) => services.backend.deleteJob(token, jobId))
      .catch(ignoreNotFound);
    await database.write((queries) =>
      queries.delete(pendingJobDeletions).where(eq(pendingJobDeletions.jobId, jobId)),
    );
  }
}
