import { FULL_SCALE } from "../audio/pcmAudio";
import { FRAME_SAMPLE_COUNT } from "./voiceTrack";

/** The pole of a high-pass filter at about 200 Hz, which keeps rumble from masking pauses. */
const HIGH_PASS_POLE = 0.92;
/** Gives digital silence a loudness of -100 dB instead of negative infinity. */
const MIN_POWER = 1e-10;

/** Returns the loudness in dB, relative to full scale, of the first `frameCount` frames. */
export function measureLoudness(samples: Int16Array, frameCount: number): Float32Array {
  const loudnessDb = new Float32Array(frameCount);
  let previousSample = samples[0] ?? 0;
  let filtered = 0;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const startIndex = frameIndex * FRAME_SAMPLE_COUNT;
    let squareSum = 0;
    for (let index = startIndex; index < startIndex + FRAME_SAMPLE_COUNT; index++) {
      const sample = samples[index] ?? 0;
      filtered = sample - previousSample + HIGH_PASS_POLE * filtered;
      previousSample = sample;
      squareSum += filtered * filtered;
    }
    const power = squareSum / FRAME_SAMPLE_COUNT / FULL_SCALE ** 2;
    loudnessDb[frameIndex] = 10 * Math.log10(Math.max(power, MIN_POWER));
  }
  return loudnessDb;
}
