import { SAMPLE_RATE_HZ, type TimeRange } from "@empanel/shared";

export const FRAMES_PER_SEC = 50;
export const FRAME_SAMPLE_COUNT = SAMPLE_RATE_HZ / FRAMES_PER_SEC;

/** A recording's loudness and pitch, with one value per 20 ms frame. */
export interface VoiceTrack {
  durationSec: number;
  loudnessDb: Float32Array;
  /** 0 for a frame that is unvoiced or was not measured. */
  pitchHz: Float32Array;
  /** The ranges between pauses, in order. */
  speechRanges: TimeRange[];
}

export function getFrameIndex(timeSec: number): number {
  return Math.round(timeSec * FRAMES_PER_SEC);
}

/** Returns semitones above 1 Hz. */
export function convertToSemitones(frequencyHz: number): number {
  return 12 * Math.log2(frequencyHz);
}
