import {
  assertDurationWithinLimit,
  assertImportableFileName,
  CodedError,
  DEFAULT_ANALYSIS_SETUP,
  type ErrorCode,
  getErrorCode,
  getFileExtension,
  type Recording,
} from "@empanel/shared";

import type { MediaProperties } from "../../services/media";
import type { Services } from "../../services/services";
import type { IncomingFile } from "../../services/storage";
import type { LibraryDatabase } from "../database/LibraryDatabase";
import { recordings } from "../database/schema";
import { type DraftInput, insertDraft } from "./analyses";

/** Failures that show a file to be unusable. After any other, a take is kept for the next launch. */
const UNPLAYABLE_FILE_CODES: ErrorCode[] = ["empty_file", "unreadable_media", "no_audio_track"];

interface DraftDependencies {
  services: Services;
  database: LibraryDatabase;
}

interface ProbedFile extends MediaProperties {
  localUri: string;
  sizeBytes: number;
}

/** Stores the file under a UUID, because Android's decoders do not percent-decode paths. */
function storeFile({ device, recordingStore }: Services, file: IncomingFile): Promise<string> {
  return recordingStore.saveFile(file, `${device.createId()}.${getFileExtension(file.name)}`);
}

async function probeStoredFile(
  { recordingStore, mediaDecoder }: Services,
  localUri: string,
): Promise<ProbedFile> {
  const sizeBytes = await recordingStore.getSizeBytes(localUri);
  if (sizeBytes === 0) {
    throw new CodedError("empty_file", `localUri ${localUri} has 0 bytes`);
  }
  return {
    localUri,
    sizeBytes,
    ...(await mediaDecoder.probeMedia(await recordingStore.resolveUri(localUri))),
  };
}

async function createDraft(
  { services, database }: DraftDependencies,
  input: DraftInput,
  file: ProbedFile,
  source: Recording["source"],
): Promise<string> {
  const analysisId = services.device.createId();
  const recording = {
    ...file,
    id: services.device.createId(),
    durationSec: Math.max(1, Math.floor(file.durationSec)),
    source,
    createdAt: new Date().toISOString(),
  };
  await insertDraft(database, { ...input, id: analysisId }, recording);
  return analysisId;
}

/** Returns the new analysis's id. A refused file leaves no copy behind. */
export async function importRecording(
  dependencies: DraftDependencies,
  input: DraftInput,
  file: IncomingFile,
  maxDurationSec: number,
): Promise<string> {
  const { services } = dependencies;
  assertImportableFileName(file.name);
  const localUri = await storeFile(services, file);
  try {
    const probedFile = await probeStoredFile(services, localUri);
    assertDurationWithinLimit(probedFile.durationSec, maxDurationSec);
    return await createDraft(dependencies, input, probedFile, "imported");
  } catch (error) {
    await services.recordingStore.deleteFile(localUri);
    throw error;
  }
}

async function createDraftFromTake(
  dependencies: DraftDependencies,
  input: DraftInput,
  localUri: string,
): Promise<string> {
  return createDraft(
    dependencies,
    input,
    await probeStoredFile(dependencies.services, localUri),
    "recorded",
  );
}

/**
 * Returns the new analysis's id. On failure the file is kept for recovery at the next launch,
 * because a decoder can refuse a valid file while the app is in the background.
 */
export async function saveTake(
  dependencies: DraftDependencies,
  input: DraftInput,
  file: IncomingFile,
): Promise<string> {
  try {
    return await createDraftFromTake(
      dependencies,
      input,
      await storeFile(dependencies.services, file),
    );
  } catch (cause) {
    throw new CodedError("take_not_saved", `file ${file.name} could not be saved as a draft`, {
      cause,
    });
  }
}

/** Moves takes that a crash left behind into the store, and lists the stored files without a row. */
export async function collectOrphanedFiles({
  services,
  database,
}: DraftDependencies): Promise<string[]> {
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

/** Makes a draft of each playable file, with the setup of the take that was in progress, if any. */
export async function recoverOrphanedFiles(
  dependencies: DraftDependencies,
  localUris: string[],
  pendingTake: DraftInput | null,
): Promise<void> {
  const input = pendingTake ?? {
    ...DEFAULT_ANALYSIS_SETUP,
    title: "Recovered recording",
    parentAnalysisId: null,
  };
  for (const localUri of localUris) {
    try {
      await createDraftFromTake(dependencies, input, localUri);
    } catch (error) {
      if (UNPLAYABLE_FILE_CODES.includes(getErrorCode(error)))
        await dependencies.services.recordingStore.deleteFile(localUri);
    }
  }
}
