import { createFakeModelSession } from "@empanel/dev/fixtures/cannedResults";
import { FakeMessagesApi } from "@empanel/dev/model/FakeMessagesApi";
import { createSyntheticAudio } from "@empanel/dev/samples/syntheticAudio";
import { beforeEach, expect, it } from "vitest";

import { prepareRecording } from "./prepareRecording";
import { distributeWords } from "./transcript/transcriber";

const QUESTION = { startSec: 1, endSec: 3, pitchHz: 110, text: "Where were you?" };
const ANSWER = { startSec: 4, endSec: 6, pitchHz: 220, text: "On the loading dock." };

let messagesApi;
beforeEach(() => {
  messagesApi = new FakeMessagesApi();
});

function prepareLines(lines, mode) {
  return prepareRecording(createFakeModelSession(messagesApi), {
    audio: createSyntheticAudio({ durationSec: 7, tones: lines }),
    transcriber: {
      transcribeClip: async () => lines.flatMap((line) => distributeWords(line.text, line)),
    },
    mode,
    onProgress: () => {},
  });
}

it("measures the attorney and the witness separately", async () => {
  const { voiceMetrics } = await prepareLines([QUESTION, ANSWER], "testimony");

  expect(voiceMetrics.speakers).toMatchObject([
    { speaker: "attorney", wordsPerMinute: 90, medianPitchHz: expect.closeTo(110, 0) },
    { speaker: "witness", wordsPerMinute: 120, medianPitchHz: expect.closeTo(220, 0) },
  ]);
});

it("rejects speaker labels beyond the last segment", async () => {
  messagesApi.planResponse = () => ({
    text: JSON.stringify({ witnessRuns: [{ firstIndex: 1, lastIndex: 2 }] }),
  });

  await expect(prepareLines([QUESTION, ANSWER], "testimony")).rejects.toMatchObject({
    code: "invalid_model_output",
  });
});

it("calls no model for a presentation", async () => {
  await prepareLines([ANSWER], "presentation");

  expect(messagesApi.calls).toEqual([]);
});

it("fails as no_speech before any model call", async () => {
  await expect(prepareLines([], "testimony")).rejects.toMatchObject({ code: "no_speech" });
  expect(messagesApi.calls).toEqual([]);
});
