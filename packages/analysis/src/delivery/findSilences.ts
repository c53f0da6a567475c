import type { PreparedRecording, TranscriptSegment } from "@empanel/shared";

import { computeMedian, roundToDecimals } from "../statistics";
import { isSentenceEnd } from "../transcript/buildSegments";
import type { DeliveryFinding } from "./deliveryFinding";
import { ANSWER_DELAY_GUIDE, PAUSE_GUIDE } from "./guides";

interface SegmentGap {
  before: TranscriptSegment;
  after: TranscriptSegment;
  /** The longest measured pause in the gap, so that unrecognized speech does not count as silence. */
  durationSec: number;
}

export function listSegmentGaps({
  transcript: { segments },
  voiceMetrics,
}: PreparedRecording): SegmentGap[] {
  return segments.flatMap((before, index) => {
    const after = segments[index + 1];
    if (!after) return [];
    const durationsSec = voiceMetrics.pauses
      .filter((pause) => pause.endSec > before.endSec && pause.startSec < after.startSec)
      .map((pause) => pause.endSec - pause.startSec);
    return [{ before, after, durationSec: roundToDecimals(Math.max(0, ...durationsSec), 1) }];
  });
}

function isAnswerDelay({ before, after }: SegmentGap): boolean {
  return before.speaker === "attorney" && after.speaker === "witness";
}

function isBetweenSentences({ before }: SegmentGap): boolean {
  return isSentenceEnd(before.words.at(-1)?.text ?? "");
}

export function findLongPauses(gaps: SegmentGap[]): DeliveryFinding[] {
  // Without punctuation, no pause is known to lie inside a sentence.
  const hasPunctuation = gaps.some(({ before, after }) => /[.?!]/.test(before.text + after.text));
  return gaps
    .filter((gap) => {
      const isInsideSentence =
        hasPunctuation && gap.before.speaker === gap.after.speaker && !isBetweenSentences(gap);
      const maxSec = isInsideSentence ? PAUSE_GUIDE.maxInsideSentenceSec : PAUSE_GUIDE.maxSec;
      return !isAnswerDelay(gap) && gap.durationSec > maxSec;
    })
    .map(({ before, after, durationSec }) => ({
      kind: "longPause",
      speaker: after.speaker,
      timeSec: before.startSec,
      quote: before.text,
      durationSec,
    }));
}

/** Returns null when no question is followed by an answer. */
export function computeMedianAnswerDelaySec(gaps: SegmentGap[]): number | null {
  const delaysSec = gaps.filter(isAnswerDelay).map((gap) => gap.durationSec);
  return delaysSec.length > 0 ? roundToDecimals(computeMedian(delaysSec), 1) : null;
}

export function findSlowAnswers(gaps: SegmentGap[]): DeliveryFinding[] {
  const medianDelaySec = computeMedianAnswerDelaySec(gaps) ?? 0;
  const maxSec = Math.max(
    ANSWER_DELAY_GUIDE.maxSec,
    medianDelaySec * ANSWER_DELAY_GUIDE.maxMedianMultiple,
  );
  return gaps
    .filter((gap) => isAnswerDelay(gap) && gap.durationSec > maxSec)
    .map(({ before, durationSec }) => ({
      kind: "slowAnswer",
      speaker: "witness",
      timeSec: before.startSec,
      quote: before.text,
      durationSec,
    }));
}
