// The vitest setup file for the native services. Each test mocks the library that it exercises.
import { beforeEach, vi } from "vitest";

import { contentsByUri } from "./fakeFileSystem";

vi.mock("expo-file-system", () => import("./fakeFileSystem"));
vi.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
vi.mock("@dr.pogodin/react-native-fs", () => ({ mkdir: vi.fn() }));
vi.mock("react-native", () => ({
  Platform: {},
  AppState: { addEventListener: vi.fn(() => ({ remove: () => {} })) },
}));

beforeEach(() => {
  vi.resetAllMocks();
  vi.useFakeTimers();
  contentsByUri.clear();
});
