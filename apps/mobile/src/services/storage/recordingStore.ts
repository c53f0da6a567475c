import type { RecordingStore } from "@empanel/app/services/storage";
import { CodedError } from "@empanel/shared";
import { File, Paths } from "expo-file-system";

import {
  deleteFileIfPresent,
  emptyDirectory,
  listEntries,
  RECORDER_DIRECTORIES,
  RECORDINGS_DIRECTORY,
  TEMPORARY_DIRECTORIES,
} from "./directories";

function getLocalUri(fileName: string): string {
  return `${RECORDINGS_DIRECTORY.name}/${fileName}`;
}

function getFile(localUri: string): File {
  return new File(Paths.document, localUri);
}

export const recordingStore: RecordingStore = {
  async saveFile({ uri }, fileName) {
    const localUri = getLocalUri(fileName);
    await new File(uri).move(getFile(localUri));
    return localUri;
  },
  async resolveUri(localUri) {
    const file = getFile(localUri);
    if (!file.exists)
      throw new CodedError("recording_missing", `localUri ${localUri} does not exist`);
    return file.uri;
  },
  getSizeBytes: async (localUri) => getFile(localUri).size,
  deleteFile: async (localUri) => deleteFileIfPresent(getFile(localUri)),
  listLocalUris: async () =>
    listEntries(RECORDINGS_DIRECTORY).map((entry) => getLocalUri(entry.name)),
  listUnsavedTakes: async () =>
    RECORDER_DIRECTORIES.flatMap(listEntries).filter((entry) => entry instanceof File),
  getFreeBytes: async () => Paths.availableDiskSpace,
  deleteTemporaryFiles: async () => TEMPORARY_DIRECTORIES.forEach(emptyDirectory),
  deleteAllFiles: async () =>
    [RECORDINGS_DIRECTORY, ...RECORDER_DIRECTORIES, ...TEMPORARY_DIRECTORIES].forEach(
      emptyDirectory,
    ),
};
