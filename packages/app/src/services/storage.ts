export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  runQuery(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  openConnection(): Promise<SqlConnection>;
  /** Requires the connection to be closed. */
  deleteFile(): Promise<void>;
}

export const SECRET_NAMES = ["sessionToken", "anthropicApiKey"] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

export interface Keystore {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

/** A take, or the app's own copy of a picked file, that is not yet in the recording store. */
export interface IncomingFile {
  uri: string;
  name: string;
}

/** The recordings' files, each identified by its `Recording.localUri`. */
export interface RecordingStore {
  /** Moves `file` into the store under `fileName`, and returns its `localUri`. */
  saveFile(file: IncomingFile, fileName: string): Promise<string>;
  /** Returns an absolute URI, or rejects with `recording_missing`. */
  resolveUri(localUri: string): Promise<string>;
  getSizeBytes(localUri: string): Promise<number>;
  deleteFile(localUri: string): Promise<void>;
  listLocalUris(): Promise<string[]>;
  /** Lists the files that a recorder left in its own directory. */
  listUnsavedTakes(): Promise<IncomingFile[]>;
  getFreeBytes(): Promise<number>;
  /** Deletes decoded audio, upload bodies, picker copies and exports. */
  deleteTemporaryFiles(): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
