import { defineConfig } from "vitest/config";

export default defineConfig({
  plugins: [
    {
      // Does for the SQLite migrations what babel-plugin-inline-import does in the app.
      name: "inline-sql",
      transform: (source, path) =>
        path.endsWith(".sql") ? `export default ${JSON.stringify(source)};` : null,
    },
  ],
  test: {
    setupFiles: ["./dev/test/seedPropertyTests.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["packages/**/*.test.ts", "dev/**/*.test.ts"],
        },
      },
      {
        extends: true,
        test: {
          name: "native",
          include: ["apps/mobile/src/**/*.test.ts"],
          setupFiles: ["./apps/mobile/test/support/mockNativeModules.ts"],
        },
      },
      { extends: true, test: { name: "server", include: ["apps/server/**/*.test.ts"] } },
      { extends: true, test: { name: "bundles", include: ["apps/mobile/test/release/*.test.ts"] } },
    ],
  },
});
