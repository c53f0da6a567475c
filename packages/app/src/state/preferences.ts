import type { Account } from "@empanel/shared";

import type { LibraryDatabase } from "./database/LibraryDatabase";
import { preferences } from "./database/schema";
import type { DraftInput } from "./library/analyses";

export interface Preferences {
  /** Whether the user has passed Onboarding. Only Delete All Data resets it. */
  isOnboarded: boolean;
  /** The last response of `GET /me`; null when signed out. */
  account: Account | null;
  isOwnKeyEnabled: boolean;
  hasConsented: boolean;
  lastPersonaIds: string[];
  /** The setup of the take being recorded, kept so that it survives a crash. */
  pendingTake: DraftInput | null;
  /** By `localUri`: the launches at which an orphaned file was unplayable. */
  failedRecoveryCounts: Record<string, number>;
}

export const DEFAULT_PREFERENCES: Preferences = {
  isOnboarded: false,
  account: null,
  isOwnKeyEnabled: false,
  hasConsented: false,
  lastPersonaIds: [],
  pendingTake: null,
  failedRecoveryCounts: {},
};

export async function loadPreferences(database: LibraryDatabase): Promise<Preferences> {
  const rows = await database.read((queries) => queries.select().from(preferences));
  return {
    ...DEFAULT_PREFERENCES,
    ...Object.fromEntries(rows.map((row) => [row.name, row.value])),
  };
}

export function savePreferences(
  database: LibraryDatabase,
  changes: Partial<Preferences>,
): Promise<void> {
  return database.write(async (queries) => {
    for (const [name, value] of Object.entries(changes)) {
      await queries
        .insert(preferences)
        .values({ name, value })
        .onConflictDoUpdate({ target: preferences.name, set: { value } });
    }
  });
}
