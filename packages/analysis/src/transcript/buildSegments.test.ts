import fc from "fast-check";
import { expect, it } from "vitest";

import { buildSegments } from "./buildSegments";
import { distributeWords } from "./transcriber";

function buildSegmentTexts(text, pauses = []) {
  const words = distributeWords(text, { startSec: 0, endSec: text.split(" ").length });
  return buildSegments(words, pauses).map((segment) => segment.text);
}

it("splits at sentence ends", () => {
  expect(buildSegmentTexts("Who knew? He did.")).toEqual(["Who knew?", "He did."]);
});

it("does not split after an abbreviation", () => {
  expect(buildSegmentTexts("Ask Dr. Lee.")).toEqual(["Ask Dr. Lee."]);
});

it("splits unpunctuated words at a measured pause", () => {
  expect(buildSegmentTexts("who knew he did", [{ startSec: 1.2, endSec: 2 }])).toEqual([
    "who knew",
    "he did",
  ]);
});

it("keeps every word, in order", () => {
  fc.assert(
    fc.property(fc.lorem({ mode: "sentences", maxCount: 20 }), (text) => {
      expect(buildSegmentTexts(text).join(" ")).toBe(text);
    }),
  );
});
