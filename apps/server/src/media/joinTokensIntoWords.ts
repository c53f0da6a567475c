import type { TimedWord, TimeRange } from "@empanel/shared";
import type { RecognitionResult } from "sherpa-onnx-node";

/** The recognizer reports no end times, so a word is taken to end this long after its last piece. */
const MAX_TOKEN_DURATION_SEC = 0.4;

/** A token with a leading space starts a word; word pieces and punctuation continue it. */
export function joinTokensIntoWords(
  { tokens, timestamps }: RecognitionResult,
  clip: TimeRange,
): TimedWord[] {
  const words: TimedWord[] = [];
  tokens.forEach((token, index) => {
    const startSec = Math.min(clip.startSec + (timestamps[index] ?? 0), clip.endSec);
    const endSec = Math.min(startSec + MAX_TOKEN_DURATION_SEC, clip.endSec);
    const lastWord = words.at(-1);
    if (lastWord && !token.startsWith(" ")) {
      lastWord.text += token;
      // Punctuation is often emitted well into the following pause.
      if (/\w/.test(token)) lastWord.endSec = endSec;
    } else {
      if (lastWord) lastWord.endSec = Math.min(lastWord.endSec, startSec);
      words.push({ text: token.trim(), startSec, endSec });
    }
  });
  return words.filter((word) => word.text !== "");
}
