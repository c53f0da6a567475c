import type { TranscriptSegment } from "@empanel/shared";

import { clampValue, computeSum } from "../statistics";

/** A longer silence is an interruption, and its remainder does not lower the pace. */
const MAX_COUNTED_PAUSE_SEC = 4;

export interface PacedSegment extends TranscriptSegment {
  /** The segment's duration plus the pause after it, unless the other speaker follows. */
  speakingTimeSec: number;
}

export function addSpeakingTimes(segments: TranscriptSegment[]): PacedSegment[] {
  return segments.map((segment, index) => {
    const nextSegment = segments[index + 1];
    const pauseSec =
      nextSegment?.speaker === segment.speaker ? nextSegment.startSec - segment.endSec : 0;
    const countedPauseSec = clampValue(pauseSec, 0, MAX_COUNTED_PAUSE_SEC);
    return { ...segment, speakingTimeSec: segment.endSec - segment.startSec + countedPauseSec };
  });
}

export function sumSpeakingTimeSec(segments: PacedSegment[]): number {
  return computeSum(segments.map((segment) => segment.speakingTimeSec));
}

export function computeWordsPerMinute(segments: PacedSegment[]): number {
  const speakingTimeSec = sumSpeakingTimeSec(segments);
  const wordCount = computeSum(segments.map((segment) => segment.words.length));
  return speakingTimeSec > 0 ? Math.round((wordCount / speakingTimeSec) * 60) : 0;
}
