import { createPreparedRecording } from "@empanel/dev/fixtures/preparedRecordings";
import { describe, expect, it } from "vitest";

import { analyzeDelivery } from "./analyzeDelivery";
import { classifyPitchDeviation } from "./guides";

function listFindings(lines) {
  return analyzeDelivery(createPreparedRecording(lines)).flatMap((delivery) => delivery.findings);
}

function createExamination(answerDelaysSec) {
  return answerDelaysSec.flatMap((delaySec, index) => [
    {
      speaker: "attorney",
      startSec: index * 10,
      endSec: index * 10 + 2,
      text: `Question ${index}?`,
    },
    {
      speaker: "witness",
      startSec: index * 10 + 2 + delaySec,
      endSec: index * 10 + 9,
      text: "An answer.",
    },
  ]);
}

describe("pace", () => {
  it.each([
    [100, 30, [{ kind: "fastPace", wordsPerMinute: 200 }]],
    [50, 30, [{ kind: "slowPace", wordsPerMinute: 100 }]],
    [70, 30, []],
    [100, 20, []],
  ])("of %i words in %i s yields %j", (wordCount, endSec, expected) => {
    expect(listFindings([{ startSec: 0, endSec, text: "word ".repeat(wordCount) }])).toMatchObject(
      expected,
    );
  });

  it("is computed per speaker, without the delay before an answer", () => {
    expect(analyzeDelivery(createPreparedRecording(createExamination([3])))).toMatchObject([
      { speaker: "attorney", voice: { wordsPerMinute: 60 } },
      { speaker: "witness", voice: { wordsPerMinute: 30 } },
    ]);
  });
});

it("charts pitch variation within and between sentences together", () => {
  const recording = createPreparedRecording([
    { startSec: 0, endSec: 9, text: "First." },
    { startSec: 9, endSec: 10, text: "Second." },
  ]);
  // 4.05 semitones apart, which is a standard deviation of 3.
  recording.voiceMetrics.segments = [100, 126.35].map((medianPitchHz) => ({
    medianPitchHz,
    pitchDeviationSemitones: 4,
  }));

  expect(analyzeDelivery(recording)[0].points).toMatchObject([{ pitchDeviationSemitones: 5 }]);
});

describe("pauses", () => {
  it.each([
    ["He knew.", 3, "He signed.", []],
    ["He knew.", 4.5, "He signed.", [{ kind: "longPause", durationSec: 4.5 }]],
    ["He knew that", 2.5, "it was broken.", [{ kind: "longPause", durationSec: 2.5 }]],
    ["he knew", 2.5, "he signed", []],
  ])("after %j for %d s before %j yield %j", (firstText, pauseSec, secondText, expected) => {
    const lines = [
      { startSec: 0, endSec: 1, text: firstText },
      { startSec: 1 + pauseSec, endSec: 9, text: secondText },
    ];

    expect(listFindings(lines)).toMatchObject(expected);
  });
});

describe("answer delays", () => {
  it("flags one over 3 s and over twice the median", () => {
    expect(listFindings(createExamination([1, 1, 5]))).toMatchObject([
      { kind: "slowAnswer", durationSec: 5, timeSec: 20 },
    ]);
  });

  it("has the mean of the two middle delays as the median of an even count", () => {
    expect(
      analyzeDelivery(createPreparedRecording(createExamination([1, 2])))[1].medianAnswerDelaySec,
    ).toBe(1.5);
  });

  it("accepts a witness who always takes 3.5 s", () => {
    expect(listFindings(createExamination([3.5, 3.5, 5]))).toEqual([]);
  });
});

describe("phrases", () => {
  it.each([
    ["Um, it was, you know, broken.", ["filler: Um", "filler: you know"]],
    ["Do you know the umpire? Uh-huh.", []],
    ["I think it was kind of broken.", ["hedge: I think", "hedge: kind of"]],
    ["What kind of company does that?", []],
  ])("in %j are %j", (text, expected) => {
    expect(
      listFindings([{ startSec: 0, endSec: 3, text }]).map(
        ({ kind, phrase }) => `${kind}: ${phrase}`,
      ),
    ).toEqual(expected);
  });

  it("have the time of their first word", () => {
    expect(
      listFindings([{ startSec: 10, endSec: 14, text: "It was maybe broken." }]),
    ).toMatchObject([{ timeSec: 12 }]);
  });
});

it.each([
  [1.9, "flat"],
  [2, "conversational"],
  [4, "conversational"],
  [4.1, "animated"],
])("classifies %d semitones as %s", (semitones, expected) => {
  expect(classifyPitchDeviation(semitones)).toBe(expected);
});
