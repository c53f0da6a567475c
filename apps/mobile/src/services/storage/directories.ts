import { mkdir } from "@dr.pogodin/react-native-fs";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

export const RECORDINGS_DIRECTORY = new Directory(Paths.document, "recordings");
export const EXPORTS_DIRECTORY = new Directory(Paths.cache, "exports");
const SCRATCH_DIRECTORY = new Directory(Paths.cache, "scratch");

// The libraries that write to the remaining directories fix their names.
export const DATABASE_DIRECTORY = new Directory(Paths.document, "SQLite");
export const CAMERA_DIRECTORY = new Directory(Paths.cache, "Camera");
const AUDIO_RECORDER_DIRECTORIES = ["ExpoAudio", "Audio"].map(
  (name) => new Directory(Paths.document, name),
);
export const RECORDER_DIRECTORIES = [CAMERA_DIRECTORY, ...AUDIO_RECORDER_DIRECTORIES];
export const TEMPORARY_DIRECTORIES = [
  EXPORTS_DIRECTORY,
  SCRATCH_DIRECTORY,
  ...["uploads", "DocumentPicker", "ImagePicker", "ImageManipulator", "Print"].map(
    (name) => new Directory(Paths.cache, name),
  ),
];

/** Expo has no API for the iCloud exclusion. On Android, `allowBackup` in app.json does the same. */
export async function createDirectoriesExcludedFromBackup(): Promise<void> {
  for (const directory of [
    RECORDINGS_DIRECTORY,
    DATABASE_DIRECTORY,
    ...AUDIO_RECORDER_DIRECTORIES,
  ]) {
    await mkdir(decodeURIComponent(new URL(directory.uri).pathname), {
      NSURLIsExcludedFromBackupKey: true,
    });
  }
}

export function listEntries(directory: Directory): (File | Directory)[] {
  return directory.exists ? directory.list() : [];
}

/** Keeps `directory` itself, and with it the backup exclusion. */
export function emptyDirectory(directory: Directory): void {
  for (const entry of listEntries(directory)) entry.delete();
}

/** Returns a unique path for a temporary file, which does not exist yet. */
export function allocateScratchFile(extension: string): File {
  SCRATCH_DIRECTORY.create({ idempotent: true });
  return new File(SCRATCH_DIRECTORY, `${randomUUID()}.${extension}`);
}

export function deleteFileIfPresent(file: File): void {
  if (file.exists) file.delete();
}
