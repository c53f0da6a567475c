import { execa } from "execa";

import { PORTS } from "./ports";

/** Runs the Expo CLI on this project, with the variables that `src/settings.ts` reads. */
export function runExpo(
  expoArguments: string[],
  { isEngineCanned }: { isEngineCanned: boolean },
): Promise<{ exitCode?: number }> {
  return execa("expo", expoArguments, {
    cwd: import.meta.dirname,
    env: {
      // The project uses no Expo account or hosted service.
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_PORT: String(PORTS.api),
      EXPO_PUBLIC_FAKE_MODEL_PORT: String(PORTS.fakeModel),
      EXPO_PUBLIC_IS_ENGINE_CANNED: String(isEngineCanned),
    },
    preferLocal: true,
    stdio: "inherit",
    reject: false,
  });
}
