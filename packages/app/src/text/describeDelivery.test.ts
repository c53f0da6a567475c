import { expect, it } from "vitest";

import { describeDelivery } from "./describeDelivery";

function findMeasure(id, wordsPerMinute = 140) {
  const voice = { wordsPerMinute, pitchDeviationSemitones: 3 };
  return describeDelivery({
    voice,
    points: [{ loudnessDb: -20 }],
    findings: [],
    fillersPerMinute: 0,
    medianAnswerDelaySec: null,
  }).find((measure) => measure.id === id);
}

it.each([
  [119, /^Slower/],
  [120, /^Within/],
  [165, /^Within/],
  [166, /^Faster/],
])("explains a pace of %i", (wordsPerMinute, expected) => {
  expect(findMeasure("pace", wordsPerMinute).meaning).toMatch(expected);
});

it("never reports a filler count of zero", () => {
  expect(findMeasure("fillers").value).toBe("None transcribed");
});
