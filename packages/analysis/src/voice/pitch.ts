import { SAMPLE_RATE_HZ } from "@empanel/shared";
import { PitchDetector } from "pitchy";

import { FRAMES_PER_SEC } from "./voiceTrack";

// A speaking voice's fundamental is below 500 Hz, so 4 kHz suffices and needs a quarter of the work.
const DECIMATION_FACTOR = 4;
const DECIMATED_RATE_HZ = SAMPLE_RATE_HZ / DECIMATION_FACTOR;
const DECIMATED_HOP_LENGTH = DECIMATED_RATE_HZ / FRAMES_PER_SEC;
/** 32 ms, which holds two periods of `MIN_PITCH_HZ`. */
const DECIMATED_WINDOW_LENGTH = 128;
export const PITCH_WINDOW_SAMPLE_COUNT = DECIMATED_WINDOW_LENGTH * DECIMATION_FACTOR;

/** Only quantiles over whole sentences are reported, and every second frame suffices for those. */
const FRAME_STEP = 2;
const MIN_PITCH_HZ = 75;
const MAX_PITCH_HZ = 500;
const MIN_CLARITY = 0.8;
/** The pole of a high-pass filter at about 30 Hz. */
const DC_BLOCKER_POLE = 0.95;

const detector = PitchDetector.forFloat64Array(DECIMATED_WINDOW_LENGTH);

/** Sums each group of `DECIMATION_FACTOR` samples and removes the DC offset. */
function decimateSamples(samples: Int16Array): Float64Array {
  const output = new Float64Array(Math.floor(samples.length / DECIMATION_FACTOR));
  let previousSum = 0;
  let filtered = 0;
  for (let index = 0; index < output.length; index++) {
    let sum = 0;
    for (let offset = 0; offset < DECIMATION_FACTOR; offset++) {
      sum += samples[index * DECIMATION_FACTOR + offset] ?? 0;
    }
    filtered = sum - previousSum + DC_BLOCKER_POLE * filtered;
    previousSum = sum;
    output[index] = filtered;
  }
  return output;
}

/** Returns the pitch in Hz of the first `frameCount` frames, with 0 where unvoiced or skipped. */
export function measurePitch(samples: Int16Array, frameCount: number): Float32Array {
  const decimated = decimateSamples(samples);
  const pitchHz = new Float32Array(frameCount);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += FRAME_STEP) {
    const startIndex = frameIndex * DECIMATED_HOP_LENGTH;
    const window = decimated.subarray(startIndex, startIndex + DECIMATED_WINDOW_LENGTH);
    if (window.length < DECIMATED_WINDOW_LENGTH) break;
    const [frequencyHz, clarity] = detector.findPitch(window, DECIMATED_RATE_HZ);
    if (clarity >= MIN_CLARITY && frequencyHz >= MIN_PITCH_HZ && frequencyHz <= MAX_PITCH_HZ) {
      pitchHz[frameIndex] = frequencyHz;
    }
  }
  return pitchHz;
}
