const { join } = require("node:path");

/** Name prefixes of the packages that ship JSX, Flow or ES modules only. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@gorhom",
  "@legendapp",
  "standard-navigation",
  "p-limit",
  "yocto-queue",
  "p-retry",
  "is-network-error",
  "pitchy",
  "pretty-bytes",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["<rootDir>/test/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          configFile: join(__dirname, "babel.config.js"),
          caller: { name: "metro", bundler: "metro", platform },
        },
      ],
    },
    // The package's `react-native` entry, as in Metro. The worklets of its CommonJS build do not run.
    moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
    // The streams polyfill keeps the first `queueMicrotask` that it sees, beyond that test's clock.
    fakeTimers: { doNotFake: ["queueMicrotask"] },
    setupFilesAfterEnv: ["<rootDir>/test/support/setupJest.tsx"],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 180_000 };
