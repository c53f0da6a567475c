import { mkdir } from "@dr.pogodin/react-native-fs";
import { File, Paths } from "expo-file-system";
import { deleteItemAsync } from "expo-secure-store";
import { expect, it, vi } from "vitest";

import { contentsByUri } from "../../../test/support/fakeFileSystem";
import { createDirectoriesExcludedFromBackup } from "./directories";
import { keystore } from "./keystore";
import { recordingStore } from "./recordingStore";

const keychain = vi.hoisted(() => new Map());
vi.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: async (name) => keychain.get(name) ?? null,
  setItemAsync: async (name, value) => keychain.set(name, value),
  deleteItemAsync: vi.fn(async (name) => keychain.delete(name)),
}));

it("ignores a key that survived an uninstall", async () => {
  keychain.set("anthropicApiKey", "earlier key");

  expect(await keystore.getSecret("anthropicApiKey")).toBeNull();
});

it("returns a key that this install saved", async () => {
  await keystore.setSecret("anthropicApiKey", "key");

  expect(await keystore.getSecret("anthropicApiKey")).toBe("key");
});

it("reports a deletion that failed silently", async () => {
  await keystore.setSecret("sessionToken", "token");
  deleteItemAsync.mockResolvedValue(undefined);

  await expect(keystore.deleteSecret("sessionToken")).rejects.toThrow("remains after deletion");
});

it.each(["recordings", "SQLite", "ExpoAudio"])(
  "excludes %s from backups by its percent-decoded path",
  async (name) => {
    await createDirectoriesExcludedFromBackup();

    expect(mkdir).toHaveBeenCalledWith(`/app data/documents/${name}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  },
);

it("keeps an unsaved camera take when it deletes temporary files", async () => {
  new File(Paths.cache, "Camera/take.mov").write("video");
  new File(Paths.cache, "uploads/body").write("audio");

  await recordingStore.deleteTemporaryFiles();

  expect([...contentsByUri.keys()]).toEqual([expect.stringContaining("Camera/take.mov")]);
});

it("deletes recordings, takes, caches and exports", async () => {
  for (const path of ["recordings/a.mov", "ExpoAudio/b.m4a", "Audio/c.m4a"])
    new File(Paths.document, path).write("media");
  for (const path of ["Camera/d.mov", "exports/e.pdf", "scratch/f.wav", "ImagePicker/g.mov"])
    new File(Paths.cache, path).write("media");

  await recordingStore.deleteAllFiles();

  expect([...contentsByUri.keys()]).toEqual([]);
});
