import { createAnalysisRequest } from "@empanel/dev/fixtures/analysisRequest";
import { generateCannedResult } from "@empanel/dev/fixtures/cannedResults";
import { expect, it } from "vitest";

import { analysisRequestSchema } from "./analysisApi";
import { BUILT_IN_PERSONAS } from "./builtInPersonas";
import { DEFAULT_ANALYSIS_SETUP } from "./setup";

const existingResult = await generateCannedResult();

it.each([
  ["a first panel of 3", {}, true],
  ["a first panel of 2", { personas: BUILT_IN_PERSONAS.slice(0, 2) }, false],
  ["a first panel of 13", { personas: BUILT_IN_PERSONAS.slice(0, 13) }, false],
  ["an addition of 1", { existingResult, personas: [BUILT_IN_PERSONAS[5]] }, true],
  ["an addition of an existing juror", { existingResult, personas: [BUILT_IN_PERSONAS[0]] }, false],
  [
    "notes of 2,001 characters",
    { setup: { ...DEFAULT_ANALYSIS_SETUP, caseNotes: "a".repeat(2001) } },
    false,
  ],
  ["121 frames", { frames: Array(121).fill({ timeSec: 1, jpegBase64: "AAAA" }) }, false],
])("validates %s", (_name, overrides, isValid) => {
  expect(analysisRequestSchema.safeParse(createAnalysisRequest(overrides)).success).toBe(isValid);
});
