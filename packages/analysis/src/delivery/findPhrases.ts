import type { TranscriptSegment } from "@empanel/shared";

import type { DeliveryFinding } from "./deliveryFinding";

const PHRASE_PATTERNS = {
  // "Uh-huh" is an answer, and "you know" or "I mean" is a filler only when set off by commas.
  filler: /(?<![\w-])(?:um+|uh+|erm)(?![\w-])|(?<=^|, )(?:you know|i mean)(?=,)/gi,
  // "What kind of" and "this sort of" name a category.
  hedge:
    /\b(?:i think|i guess|i suppose|maybe|perhaps|probably|more or less|(?<!\b(?:a|the|this|that|what|which|any|some|same|every) )(?:kind|sort) of)\b/gi,
};

export function findPhrases(
  segments: TranscriptSegment[],
  kind: "filler" | "hedge",
): DeliveryFinding[] {
  return segments.flatMap(({ text, words, speaker, startSec }) =>
    [...text.matchAll(PHRASE_PATTERNS[kind])].map((match) => {
      const wordIndex = text.slice(0, match.index).split(" ").length - 1;
      const timeSec = words[wordIndex]?.startSec ?? startSec;
      return { kind, speaker, timeSec, quote: text, phrase: match[0] };
    }),
  );
}
