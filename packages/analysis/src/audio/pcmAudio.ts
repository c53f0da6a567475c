import { SAMPLE_RATE_HZ, type TimeRange } from "@empanel/shared";

export const BYTES_PER_SAMPLE = 2;
/** The sample value that corresponds to an amplitude of 1. */
export const FULL_SCALE = 32_768;

/** Random access to 16-bit mono audio at `SAMPLE_RATE_HZ`, so that no step holds a whole recording. */
export interface PcmAudio {
  sampleCount: number;
  /** Returns fewer than `sampleCount` samples at the end of the audio. */
  readSamples(startIndex: number, sampleCount: number): Promise<Int16Array>;
}

export function getDurationSec(audio: PcmAudio): number {
  return audio.sampleCount / SAMPLE_RATE_HZ;
}

export function readTimeRange(audio: PcmAudio, timeRange: TimeRange): Promise<Int16Array> {
  const startIndex = Math.round(timeRange.startSec * SAMPLE_RATE_HZ);
  const endIndex = Math.round(timeRange.endSec * SAMPLE_RATE_HZ);
  return audio.readSamples(startIndex, endIndex - startIndex);
}

/** Averages the channels of `interleavedSamples`, whose amplitudes run from -1 to 1. */
export function downmixToPcm(
  interleavedSamples: Float32Array,
  channelCount: number,
): Int16Array<ArrayBuffer> {
  const samples = new Int16Array(Math.floor(interleavedSamples.length / channelCount));
  for (let index = 0; index < samples.length; index++) {
    let sum = 0;
    for (let channel = 0; channel < channelCount; channel++) {
      sum += interleavedSamples[index * channelCount + channel] ?? 0;
    }
    const sample = Math.round((sum / channelCount) * FULL_SCALE);
    samples[index] = Math.max(-FULL_SCALE, Math.min(FULL_SCALE - 1, sample));
  }
  return samples;
}
