import type { TimedWord, TimeRange, TranscriptSegment } from "@empanel/shared";

import { roundToDecimals } from "../statistics";

/** Also separates speakers when the recognizer adds no punctuation. */
const SEGMENT_GAP_SEC = 0.7;
const FORCED_SPLIT_WORD_COUNT = 50;
const ABBREVIATION_PATTERN = /^(Mr|Mrs|Ms|Dr|Prof|Sgt|Lt|Det|St|Jr|Sr|vs?|[A-Z])\.$/;

export function isSentenceEnd(word: string): boolean {
  return /[.?!]["'”’)]*$/.test(word) && !ABBREVIATION_PATTERN.test(word);
}

/** Recognizers give estimated or no end times, so a word ends where a measured pause begins. */
function trimWordsToPauses(words: TimedWord[], pauses: TimeRange[]): TimedWord[] {
  let pauseIndex = 0;
  return words.map((word) => {
    while ((pauses[pauseIndex]?.startSec ?? Infinity) <= word.startSec) pauseIndex++;
    const endSec = Math.min(word.endSec, pauses[pauseIndex]?.startSec ?? Infinity);
    return {
      text: word.text,
      startSec: roundToDecimals(word.startSec, 2),
      endSec: roundToDecimals(endSec, 2),
    };
  });
}

function canAppendWord(segment: TranscriptSegment, word: TimedWord): boolean {
  return (
    !isSentenceEnd(segment.words.at(-1)?.text ?? "") &&
    word.startSec - segment.endSec < SEGMENT_GAP_SEC &&
    segment.words.length < FORCED_SPLIT_WORD_COUNT
  );
}

/** Groups `words` into sentences, or shorter parts of them, all attributed to `presenter`. */
export function buildSegments(words: TimedWord[], pauses: TimeRange[]): TranscriptSegment[] {
  const segments: TranscriptSegment[] = [];
  for (const word of trimWordsToPauses(words, pauses)) {
    const segment = segments.at(-1);
    if (segment && canAppendWord(segment, word)) {
      segment.words.push(word);
      segment.text += ` ${word.text}`;
      segment.endSec = word.endSec;
    } else {
      segments.push({ ...word, speaker: "presenter", words: [word] });
    }
  }
  return segments;
}
