import type { MediaPicker } from "@empanel/app/services/media";
import type { IncomingFile } from "@empanel/app/services/storage";
import { assertImportableFileName, CodedError, getFileExtension } from "@empanel/shared";
import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { allocateScratchFile, deleteFileIfPresent } from "../storage/directories";

/** The picker's own copy blocks the Android UI, so it is used only after a copy came out empty. */
let shouldPickerCopy = false;

function throwImportError(cause: unknown): never {
  throw new CodedError("import_failed", "the picked file could not be read", { cause });
}

async function copyFromContentProvider({
  uri,
  name,
  size = 0,
}: DocumentPickerAsset): Promise<IncomingFile> {
  if (size > Paths.availableDiskSpace) {
    throw new CodedError(
      "storage_full",
      `size ${size} exceeds availableDiskSpace ${Paths.availableDiskSpace}`,
    );
  }
  const copy = allocateScratchFile(getFileExtension(name));
  await new File(uri).copy(copy).catch(throwImportError);
  // A provider that streams through a pipe yields an empty copy without an error.
  shouldPickerCopy = copy.size === 0;
  return { uri: copy.uri, name };
}

async function pickFromFiles(): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync({
    type: ["audio/*", "video/*"],
    copyToCacheDirectory: shouldPickerCopy,
  }).catch(throwImportError);
  const asset = assets?.[0];
  if (!asset) return null;
  // iOS always returns a copy. Android returns the user's original, which must not be moved.
  const isCopy = Platform.OS === "ios" || shouldPickerCopy;
  shouldPickerCopy = false;
  try {
    assertImportableFileName(asset.name);
  } catch (error) {
    if (isCopy) deleteFileIfPresent(new File(asset.uri));
    throw error;
  }
  return isCopy ? asset : copyFromContentProvider(asset);
}

async function pickFromPhotos(): Promise<IncomingFile | null> {
  // expo-image-picker's Live Photo check is reported to crash on iOS 27.1.
  if (Platform.OS === "ios" && Platform.Version.startsWith("27.1")) return pickFromFiles();
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "videos",
    shouldDownloadFromNetwork: true,
  }).catch(throwImportError);
  const asset = assets?.[0];
  return asset ? new File(asset.uri) : null;
}

export const mediaPicker: MediaPicker = { pickFromFiles, pickFromPhotos };
