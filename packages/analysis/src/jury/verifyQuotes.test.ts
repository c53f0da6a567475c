import { createPreparedRecording } from "@empanel/dev/fixtures/preparedRecordings";
import fc from "fast-check";
import { expect, it } from "vitest";

import { buildQuoteIndex, findQuote } from "./verifyQuotes";

const { transcript } = createPreparedRecording([
  { startSec: 0, endSec: 2, text: "They knew." },
  {
    startSec: 10,
    endSec: 20,
    text: "The company's alarm was reported forty-two times in nineteen days.",
  },
  { startSec: 50, endSec: 52, text: "They knew." },
]);
const quoteIndex = buildQuoteIndex(transcript);

it("takes wording and time from the transcript", () => {
  expect(
    findQuote(quoteIndex, {
      quote: "THE COMPANY’S ALARM, was reported forty two times",
      timeSec: 999,
    }),
  ).toEqual({
    quote: "The company's alarm was reported forty-two times",
    timeSec: 10,
    isTimeClamped: false,
  });
});

it("accepts one altered word in five", () => {
  expect(
    findQuote(quoteIndex, { quote: "the company's siren was reported", timeSec: 0 }).quote,
  ).toBe("The company's alarm was reported");
});

it.each(["the company's siren got reported", "They lied.", "", "…"])(
  "finds no match for %j",
  (quote) => {
    expect(findQuote(quoteIndex, { quote, timeSec: 0 })).toBeNull();
  },
);

it("selects the repetition nearest to the model's time", () => {
  expect(findQuote(quoteIndex, { quote: "they knew", timeSec: 44 }).timeSec).toBe(50);
});

it("finds every run of transcript words at its own time", () => {
  fc.assert(
    fc.property(
      fc.nat(quoteIndex.words.length - 1),
      fc.integer({ min: 1, max: 12 }),
      (startIndex, wordCount) => {
        const words = quoteIndex.words.slice(startIndex, startIndex + wordCount);
        const claim = {
          quote: words.map((word) => word.text).join(" "),
          timeSec: words[0].startSec,
        };
        expect(findQuote(quoteIndex, claim)).toMatchObject(claim);
      },
    ),
  );
});

it("never returns text that is absent from the transcript", () => {
  const wordTexts = quoteIndex.words.map((word) => word.text);
  fc.assert(
    fc.property(fc.subarray(wordTexts), (words) => {
      expect(wordTexts.join(" ")).toContain(
        findQuote(quoteIndex, { quote: words.join(" "), timeSec: 0 })?.quote ?? "",
      );
    }),
  );
});
