import { DEFAULT_ANALYSIS_SETUP } from "@empanel/shared";
import { expect, it } from "vitest";

import { listObjectionGrounds } from "./objectionGrounds";

it.each([
  ["Argument in opening", { trialPhase: "opening" }, true],
  ["Argument in opening", { trialPhase: "closing" }, false],
  ["Shifting the burden", { partySide: "prosecution" }, true],
  ["Shifting the burden", { partySide: "criminalDefense" }, false],
  ["insurance", { partySide: "plaintiff" }, true],
  ["insurance", { partySide: "prosecution" }, false],
  ["Leading", { mode: "testimony", trialPhase: "direct" }, true],
  ["Leading", { mode: "testimony", trialPhase: "cross" }, false],
])("lists %s for %j: %s", (ground, setup, isExpected) => {
  expect(
    listObjectionGrounds({ ...DEFAULT_ANALYSIS_SETUP, ...setup })
      .join()
      .includes(ground),
  ).toBe(isExpected);
});
