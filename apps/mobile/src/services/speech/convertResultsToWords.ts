import { distributeWords } from "@empanel/analysis/transcript/transcriber";
import type { TimedWord, TimeRange } from "@empanel/shared";
import type { ExpoSpeechRecognitionResult } from "expo-speech-recognition";

function convertTimedResult(
  { segments }: ExpoSpeechRecognitionResult,
  clip: TimeRange,
): TimedWord[] {
  return segments.flatMap(({ segment, startTimeMillis, endTimeMillis }) =>
    distributeWords(segment, {
      startSec: Math.min(clip.endSec, clip.startSec + startTimeMillis / 1000),
      endSec: Math.min(
        clip.endSec,
        clip.startSec + Math.max(startTimeMillis, endTimeMillis) / 1000,
      ),
    }),
  );
}

/**
 * Android 13 and partial results have no word times. From the first such result on, the words are
 * spread evenly over the remainder of `clip`.
 */
export function convertResultsToWords(
  results: ExpoSpeechRecognitionResult[],
  clip: TimeRange,
): TimedWord[] {
  const untimedIndex = results.findIndex(({ segments }) =>
    segments.every((segment) => segment.endTimeMillis === 0),
  );
  const timedCount = untimedIndex === -1 ? results.length : untimedIndex;
  const timedWords = results
    .slice(0, timedCount)
    .flatMap((result) => convertTimedResult(result, clip));
  const untimedText = results
    .slice(timedCount)
    .map((result) => result.transcript)
    .join(" ");
  return [
    ...timedWords,
    ...distributeWords(untimedText, {
      startSec: timedWords.at(-1)?.endSec ?? clip.startSec,
      endSec: clip.endSec,
    }),
  ];
}
