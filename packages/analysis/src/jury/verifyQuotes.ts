import type { TimedQuote, TimedWord, Transcript } from "@empanel/shared";

import { findApproximateMatches } from "./findApproximateMatches";

/** One edit per five words is a similarity of 80%. */
const WORDS_PER_ALLOWED_EDIT = 5;

/** A quote and its time as the model gave them. */
export interface ClaimedQuote {
  quote: string;
  timeSec: number;
}

export interface QuoteIndex {
  words: TimedWord[];
  tokens: string[];
  /** For each token, its index in `words`. A hyphenated word has several tokens. */
  wordIndexes: number[];
}

function tokenizeText(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replaceAll(/['’]/g, "")
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export function buildQuoteIndex(transcript: Transcript): QuoteIndex {
  const words = transcript.segments.flatMap((segment) => segment.words);
  const tokensByWord = words.map((word) => tokenizeText(word.text));
  return {
    words,
    tokens: tokensByWord.flat(),
    wordIndexes: tokensByWord.flatMap((tokens, wordIndex) => tokens.map(() => wordIndex)),
  };
}

/** Returns the transcript's wording and time for `claim`; of several matches, the nearest in time. */
export function findQuote(
  { words, tokens, wordIndexes }: QuoteIndex,
  claim: ClaimedQuote,
): TimedQuote | null {
  const pattern = tokenizeText(claim.quote);
  const maxEditCount = Math.floor(pattern.length / WORDS_PER_ALLOWED_EDIT);
  const candidates = findApproximateMatches(tokens, pattern, maxEditCount).map((match) => {
    const lastWordIndex = wordIndexes[match.endIndex - 1] ?? 0;
    const matchedWords = words.slice(wordIndexes[match.startIndex], lastWordIndex + 1);
    return {
      quote: matchedWords.map((word) => word.text).join(" "),
      timeSec: matchedWords[0]?.startSec ?? 0,
      isTimeClamped: false,
    };
  });
  candidates.sort(
    (first, second) =>
      Math.abs(first.timeSec - claim.timeSec) - Math.abs(second.timeSec - claim.timeSec),
  );
  return candidates[0] ?? null;
}

/** Replaces each item's wording and time with the transcript's, and drops items without a match. */
export function verifyQuotes<Item extends ClaimedQuote>(
  quoteIndex: QuoteIndex,
  items: Item[],
): (Item & TimedQuote)[] {
  return items.flatMap((item) => {
    const timedQuote = findQuote(quoteIndex, item);
    return timedQuote ? [{ ...item, ...timedQuote }] : [];
  });
}

export function sortByTime<Item extends { timeSec: number }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.timeSec - second.timeSec);
}
