import { lte } from "drizzle-orm";

import type { Database } from "./openDatabase";
import { counters, sessions, signInCodes } from "./schema";

export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const table of [sessions, signInCodes, counters]) {
    await database.delete(table).where(lte(table.expiresAt, new Date()));
  }
}
