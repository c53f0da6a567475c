import { DEFAULT_ANALYSIS_SETUP, type ErrorCode, getErrorCode } from "@empanel/shared";

import { recordings } from "../database/schema";
import type { JobDependencies } from "../jobs/jobContext";
import { createDraftFromTake, storeFile } from "./drafts";

const UNPLAYABLE_FILE_CODES: ErrorCode[] = ["empty_file", "unreadable_media", "no_audio_track"];
/** A decoder can refuse a valid file once, so a file is deleted only after this many launches. */
const MAX_FAILED_RECOVERY_COUNT = 5;
const RECOVERED_DRAFT_INPUT = {
  ...DEFAULT_ANALYSIS_SETUP,
  title: "Recovered recording",
  parentAnalysisId: null,
};

/** Moves takes that a crash left behind into the store, and lists the stored files without a row. */
export async function collectOrphanedFiles({
  services,
  database,
}: JobDependencies): Promise<string[]> {
  for (const file of await services.recordingStore.listUnsavedTakes())
    await storeFile(services, file);
  const rows = await database.read((queries) =>
    queries.select({ localUri: recordings.localUri }).from(recordings),
  );
  const knownUris = new Set(rows.map((row) => row.localUri));
  return (await services.recordingStore.listLocalUris()).filter(
    (localUri) => !knownUris.has(localUri),
  );
}

async function recordFailedRecovery(
  { services, userStore }: JobDependencies,
  localUri: string,
): Promise<void> {
  const { failedRecoveryCounts } = userStore.getState();
  const failureCount = (failedRecoveryCounts[localUri] ?? 0) + 1;
  await userStore.updatePreferences({
    failedRecoveryCounts: { ...failedRecoveryCounts, [localUri]: failureCount },
  });
  if (failureCount >= MAX_FAILED_RECOVERY_COUNT) await services.recordingStore.deleteFile(localUri);
}

/** Makes a draft of each playable file, with the setup of the take that was in progress, if any. */
export async function recoverOrphanedFiles(
  dependencies: JobDependencies,
  localUris: string[],
): Promise<void> {
  const { pendingTake } = dependencies.userStore.getState();
  if (pendingTake) await dependencies.userStore.updatePreferences({ pendingTake: null });
  for (const localUri of localUris) {
    try {
      await createDraftFromTake(dependencies, pendingTake ?? RECOVERED_DRAFT_INPUT, localUri);
    } catch (error) {
      if (UNPLAYABLE_FILE_CODES.includes(getErrorCode(error)))
        await recordFailedRecovery(dependencies, localUri);
    }
  }
}
