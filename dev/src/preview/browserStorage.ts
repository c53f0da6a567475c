import type { DatabaseFile, Keystore, RecordingStore } from "@empanel/app/services/storage";
import { DATABASE_NAME, openSqlConnection } from "@empanel/mobile/sqlConnection";
import { CodedError } from "@empanel/shared";
import { deleteDatabaseAsync } from "expo-sqlite";

const CACHE_NAME = "recordings";

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function readRecording(localUri: string): Promise<Blob> {
  const response = await caches.match(localUri);
  if (!response) throw new CodedError("recording_missing", `localUri ${localUri} does not exist`);
  return response.blob();
}

/** Keeps recordings in the browser's Cache Storage, keyed by `localUri`. */
export const browserRecordingStore: RecordingStore = {
  async saveFile({ uri }, fileName) {
    const localUri = `/recordings/${fileName}`;
    await (await caches.open(CACHE_NAME)).put(localUri, new Response(await fetchBlob(uri)));
    return localUri;
  },
  resolveUri: async (localUri) => URL.createObjectURL(await readRecording(localUri)),
  getSizeBytes: async (localUri) => (await readRecording(localUri)).size,
  async deleteFile(localUri) {
    await (await caches.open(CACHE_NAME)).delete(localUri);
  },
  async listLocalUris() {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    return requests.map((request) => new URL(request.url).pathname);
  },
  listUnsavedTakes: async () => [],
  getFreeBytes: async () => Infinity,
  deleteTemporaryFiles: async () => {},
  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};

export const browserKeystore: Keystore = {
  getSecret: async (name) => localStorage.getItem(name),
  setSecret: async (name, value) => localStorage.setItem(name, value),
  deleteSecret: async (name) => localStorage.removeItem(name),
};

export const browserDatabaseFile: DatabaseFile = {
  openConnection: openSqlConnection,
  deleteFile: () => deleteDatabaseAsync(DATABASE_NAME),
};
