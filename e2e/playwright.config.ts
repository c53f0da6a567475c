import { defineConfig } from "@playwright/test";
import which from "which";

import { TEST_PORTS } from "./support/ports";

export default defineConfig({
  testDir: ".",
  outputDir: "../test-results",
  // The preview's bundle contains the server's port, so tests cannot run side by side.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 45_000 },
  reporter: "list",
  projects: [
    { name: "journeys", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots.ts", timeout: 600_000 },
  ],
  use: {
    baseURL: `http://127.0.0.1:${TEST_PORTS.preview}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: process.env.EMPANEL_CHROMIUM_PATH || which.sync("chromium") },
  },
  webServer: {
    command: "tsx ../dev/servePreview.ts",
    port: TEST_PORTS.preview,
    timeout: 600_000,
    env: {
      EMPANEL_PORT: String(TEST_PORTS.api),
      EMPANEL_FAKE_MODEL_PORT: String(TEST_PORTS.fakeModel),
      EMPANEL_METRO_PORT: String(TEST_PORTS.preview),
    },
  },
});
