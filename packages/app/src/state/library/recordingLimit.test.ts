import { expect, it } from "vitest";

import { computeRecordingLimitSec } from "./recordingLimit";

it.each([
  ["video", 5e9, 2700],
  ["video", 580e6, 600],
  ["audio", 580e6, 2700],
  ["audio", 100e6, 0],
])("limits %s with %i free bytes to %i s", (kind, freeBytes, expectedSec) => {
  expect(computeRecordingLimitSec(kind, freeBytes, 2700)).toBe(expectedSec);
});
