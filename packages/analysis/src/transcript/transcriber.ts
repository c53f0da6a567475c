import type { TimedWord, TimeRange } from "@empanel/shared";

import type { PcmAudio } from "../audio/pcmAudio";

export const MAX_CLIP_SEC = 30;

export interface Transcriber {
  /** `timeRange` lasts at most `MAX_CLIP_SEC`. Word times count from the start of `audio`. */
  transcribeClip(audio: PcmAudio, timeRange: TimeRange, signal: AbortSignal): Promise<TimedWord[]>;
}

/** Divides `timeRange` equally among the words of `text`, for text that has no word times. */
export function distributeWords(text: string, { startSec, endSec }: TimeRange): TimedWord[] {
  const words = text.match(/\S+/g) ?? [];
  const wordDurationSec = (endSec - startSec) / words.length;
  return words.map((word, index) => ({
    text: word,
    startSec: startSec + index * wordDurationSec,
    endSec: startSec + (index + 1) * wordDurationSec,
  }));
}
