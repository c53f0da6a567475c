import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { execa } from "execa";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

const EXPORT_TIMEOUT_MS = 20 * 60_000;

const runExpo = execa({
  cwd: join(import.meta.dirname, "../.."),
  preferLocal: true,
  env: {
    NODE_ENV: "production",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EMPANEL_API_URL: "https://api.empanel.example",
    EMPANEL_CONTACT_EMAIL: "billing@empanel.example",
  },
});

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  let outputDirectory, sourcePaths;

  beforeAll(async () => {
    outputDirectory = await mkdtemp(join(tmpdir(), "empanel-export-"));
    // The Hermes compiler has no build for Linux on Arm.
    const bytecodeArguments =
      process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
    await runExpo("expo", [
      "export",
      "--platform",
      platform,
      "--source-maps",
      "--output-dir",
      outputDirectory,
      ...bytecodeArguments,
    ]);
    const mapPath = (await readdir(outputDirectory, { recursive: true })).find((path) =>
      path.endsWith(".map"),
    );
    sourcePaths = JSON.parse(await readFile(join(outputDirectory, mapPath), "utf8")).sources;
  }, EXPORT_TIMEOUT_MS);
  afterAll(() => rm(outputDirectory, { recursive: true }));

  it.each([
    "/packages/app/src/screens/results/ResultsScreen.tsx",
    "/apps/mobile/src/services/uploadFile.ts",
  ])("contains %s", (path) => {
    expect(sourcePaths).toContain(path);
  });

  it("contains nothing from dev/, the server, tests or the preview", () => {
    expect(
      sourcePaths.filter((path) =>
        /^\/(dev|apps\/server)\/|\.test\.|\/react-native-web\//.test(path),
      ),
    ).toEqual([]);
  });
});

describe("the native configuration", () => {
  let infoPlist, manifest;

  beforeAll(async () => {
    const { stdout } = await runExpo("expo", ["config", "--type", "introspect", "--json"]);
    const { ios, android } = JSON.parse(stdout)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  it("describes each iOS permission in the app's own words", () => {
    const descriptions = Object.entries(infoPlist).filter(
      ([key, text]) => key.endsWith("UsageDescription") && text.startsWith("Empanel"),
    );

    expect(descriptions.map(([key]) => key).sort()).toEqual([
      "NSCameraUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSPhotoLibraryUsageDescription",
      "NSSpeechRecognitionUsageDescription",
    ]);
  });

  it("requests only the Android permissions that the app uses", () => {
    const permissions = manifest["uses-permission"]
      .map((element) => element.$)
      .filter((attributes) => attributes["tools:node"] !== "remove");

    const names = permissions.map((attributes) => attributes["android:name"].split(".").at(-1));

    expect(new Set(names)).toEqual(
      new Set(["CAMERA", "INTERNET", "MODIFY_AUDIO_SETTINGS", "RECORD_AUDIO", "VIBRATE"]),
    );
  });

  it("turns off Android backups", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });
});
