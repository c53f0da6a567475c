import {
  assertDurationWithinLimit,
  assertImportableFileName,
  CodedError,
  getFileExtension,
  type Recording,
} from "@empanel/shared";

import type { MediaProperties } from "../../services/media";
import type { Services } from "../../services/services";
import type { IncomingFile } from "../../services/storage";
import type { LibraryDatabase } from "../database/LibraryDatabase";
import { type DraftInput, insertDraft } from "./analyses";

interface DraftDependencies {
  services: Services;
  database: LibraryDatabase;
}

interface ProbedFile extends MediaProperties {
  localUri: string;
  sizeBytes: number;
}

/** Stores the file under a UUID, because Android's decoders do not percent-decode paths. */
export function storeFile(
  { device, recordingStore }: Services,
  file: IncomingFile,
): Promise<string> {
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

export async function createDraftFromTake(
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
