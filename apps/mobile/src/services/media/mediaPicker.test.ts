import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { beforeEach, expect, it, vi } from "vitest";

import { recordingStore } from "../storage/recordingStore";
import { mediaPicker } from "./mediaPicker";

vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }));
vi.mock("expo-image-picker", () => ({ launchImageLibraryAsync: vi.fn() }));

const original = new File("content://provider/42");

beforeEach(() => {
  Platform.OS = "android";
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: original.uri, name: "closing.mp3" }] });
});

it("leaves the user's original in place on Android", async () => {
  original.write("audio");

  await recordingStore.saveFile(await mediaPicker.pickFromFiles(), "stored.mp3");

  expect(original.exists).toBe(true);
});

it("lets the picker copy the next file after an empty copy", async () => {
  original.write("");

  await mediaPicker.pickFromFiles();
  await mediaPicker.pickFromFiles();

  expect(getDocumentAsync.mock.calls.map(([options]) => options.copyToCacheDirectory)).toEqual([
    false,
    true,
  ]);
});

it("reports a video that iCloud does not deliver", async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error("download failed"));

  await expect(mediaPicker.pickFromPhotos()).rejects.toMatchObject({ code: "import_failed" });
});

it("offers Files instead of Photos on iOS 27.1", async () => {
  Object.assign(Platform, { OS: "ios", Version: "27.1" });

  expect(await mediaPicker.pickFromPhotos()).toMatchObject({ name: "closing.mp3" });
});
