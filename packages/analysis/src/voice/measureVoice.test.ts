import { createSyntheticAudio } from "@empanel/dev/samples/syntheticAudio";
import { describe, expect, it } from "vitest";

import { computeMedian } from "../statistics";
import { measureVoice } from "./measureVoice";
import { findPauses } from "./pauses";

function measureSyntheticAudio(options, signal = new AbortController().signal) {
  return measureVoice(createSyntheticAudio({ durationSec: 12, ...options }), {
    signal,
    onProgress: () => {},
  });
}

describe.each([
  { name: "a loud recording", amplitude: 0.5, noiseAmplitude: 0 },
  { name: "a quiet recording", amplitude: 0.01, noiseAmplitude: 0 },
  { name: "a loud recording with noise", amplitude: 0.5, noiseAmplitude: 0.05 },
  { name: "a quiet recording with noise", amplitude: 0.01, noiseAmplitude: 0.001 },
])("in $name", ({ amplitude, noiseAmplitude }) => {
  it("finds pause boundaries within 50 ms", async () => {
    const tones = [
      { startSec: 0.5, endSec: 3.013, amplitude },
      { startSec: 3.407, endSec: 6.25, amplitude },
      { startSec: 8.131, endSec: 11, amplitude },
    ];

    const track = await measureSyntheticAudio({ tones, noiseAmplitude });

    expect(findPauses(track.speechRanges)).toEqual([
      { startSec: expect.closeTo(3.013, 1), endSec: expect.closeTo(3.407, 1) },
      { startSec: expect.closeTo(6.25, 1), endSec: expect.closeTo(8.131, 1) },
    ]);
  });

  it.each([85, 120, 215, 340])("measures %i Hz within 2 percent", async (pitchHz) => {
    const track = await measureSyntheticAudio({
      tones: [{ startSec: 2, endSec: 10, pitchHz, amplitude }],
      noiseAmplitude,
    });

    const medianHz = computeMedian([...track.pitchHz].filter(Boolean));
    expect(Math.abs(medianHz / pitchHz - 1)).toBeLessThan(0.02);
  });
});

it("counts a speaker 26 dB quieter as speech", async () => {
  const tones = [
    { startSec: 1, endSec: 5, amplitude: 0.5 },
    { startSec: 5, endSec: 8, amplitude: 0.025 },
    { startSec: 8, endSec: 11, amplitude: 0.5 },
  ];

  expect((await measureSyntheticAudio({ tones, noiseAmplitude: 0.002 })).speechRanges).toHaveLength(
    1,
  );
});

it("ignores a gap shorter than 0.25 s", async () => {
  const tones = [
    { startSec: 1, endSec: 5 },
    { startSec: 5.2, endSec: 9 },
  ];

  expect((await measureSyntheticAudio({ tones })).speechRanges).toHaveLength(1);
});

it("finds no speech in silence", async () => {
  expect((await measureSyntheticAudio({ tones: [] })).speechRanges).toEqual([]);
});

it("rejects when the signal is aborted", async () => {
  await expect(
    measureSyntheticAudio({ tones: [] }, AbortSignal.abort(new Error("canceled"))),
  ).rejects.toThrow("canceled");
});
