import { FULL_SCALE, type PcmAudio } from "@empanel/analysis/audio/pcmAudio";
import { createWavHeader } from "@empanel/analysis/audio/wavHeader";
import { SAMPLE_RATE_HZ, type TimeRange } from "@empanel/shared";

export interface Tone extends TimeRange {
  pitchHz?: number;
  /** From 0 to 1. */
  amplitude?: number;
}

export interface SyntheticAudioOptions {
  durationSec: number;
  tones: Tone[];
  noiseAmplitude?: number;
}

/** A hash of `sampleIndex` from -1 to 1, so that every read of a sample gives the same noise. */
function getNoiseSample(sampleIndex: number): number {
  return (Math.sin(sampleIndex * sampleIndex) * 10_000) % 1;
}

/** Generates sine tones over white noise on demand. */
export function createSyntheticAudio({
  durationSec,
  tones,
  noiseAmplitude = 0,
}: SyntheticAudioOptions): PcmAudio {
  const totalSampleCount = Math.round(durationSec * SAMPLE_RATE_HZ);
  return {
    sampleCount: totalSampleCount,
    async readSamples(startIndex, sampleCount) {
      const endIndex = Math.min(startIndex + sampleCount, totalSampleCount);
      const samples = new Int16Array(endIndex - startIndex);
      for (const { startSec, endSec, pitchHz = 150, amplitude = 0.3 } of tones) {
        const toneEndIndex = Math.min(endIndex, endSec * SAMPLE_RATE_HZ);
        const phaseStep = (2 * Math.PI * pitchHz) / SAMPLE_RATE_HZ;
        for (
          let index = Math.max(startIndex, Math.round(startSec * SAMPLE_RATE_HZ));
          index < toneEndIndex;
          index++
        ) {
          samples[index - startIndex] = FULL_SCALE * amplitude * Math.sin(phaseStep * index);
        }
      }
      if (noiseAmplitude === 0) return samples;
      return samples.map(
        (sample, index) =>
          sample + FULL_SCALE * noiseAmplitude * getNoiseSample(startIndex + index),
      );
    },
  };
}

export function createMemoryAudio(samples: Int16Array): PcmAudio {
  return {
    sampleCount: samples.length,
    readSamples: async (startIndex, sampleCount) =>
      samples.subarray(startIndex, startIndex + sampleCount),
  };
}

export async function encodeWav(audio: PcmAudio): Promise<Blob> {
  const samples = await audio.readSamples(0, audio.sampleCount);
  return new Blob([createWavHeader(samples.length), samples.slice()], { type: "audio/wav" });
}
