import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    setupFiles: ["./dev/test/seedPropertyTests.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["packages/**/*.test.ts", "apps/mobile/src/**/*.test.ts", "dev/**/*.test.ts"],
        },
      },
      { extends: true, test: { name: "server", include: ["apps/server/**/*.test.ts"] } },
      { extends: true, test: { name: "bundles", include: ["apps/mobile/test/release/*.test.ts"] } },
    ],
  },
});
