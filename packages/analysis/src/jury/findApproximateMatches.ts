export interface ApproximateMatch {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  editCount: number;
}

/** A cell of the edit distance table: the best alignment of a pattern prefix, and where it began. */
type Alignment = Omit<ApproximateMatch, "endIndex">;

function selectBetterAlignment(first: Alignment, second: Alignment): Alignment {
  return second.editCount < first.editCount ? second : first;
}

function computeNextColumn(
  column: Alignment[],
  pattern: string[],
  token: string,
  tokenIndex: number,
): Alignment[] {
  // The empty prefix aligns anywhere without an edit.
  let diagonal: Alignment = { startIndex: tokenIndex, editCount: 0 };
  let above: Alignment = { startIndex: tokenIndex + 1, editCount: 0 };
  return column.map((left, patternIndex) => {
    if (pattern[patternIndex] === token) {
      above = diagonal;
    } else {
      const best = selectBetterAlignment(selectBetterAlignment(above, diagonal), left);
      above = { startIndex: best.startIndex, editCount: best.editCount + 1 };
    }
    diagonal = left;
    return above;
  });
}

/**
 * Finds the runs of `tokens` within `maxEditCount` insertions, deletions or substitutions of
 * `pattern` (Sellers' algorithm). Of overlapping runs, returns the one with the fewest edits.
 */
export function findApproximateMatches(
  tokens: string[],
  pattern: string[],
  maxEditCount: number,
): ApproximateMatch[] {
  const matches: ApproximateMatch[] = [];
  let column = pattern.map((_, index) => ({ startIndex: 0, editCount: index + 1 }));
  tokens.forEach((token, tokenIndex) => {
    column = computeNextColumn(column, pattern, token, tokenIndex);
    const alignment = column.at(-1);
    if (!alignment || alignment.editCount > maxEditCount) return;

    const match = { ...alignment, endIndex: tokenIndex + 1 };
    const previousMatch = matches.at(-1);
    if (!previousMatch || previousMatch.endIndex <= match.startIndex) matches.push(match);
    else if (match.editCount < previousMatch.editCount) matches[matches.length - 1] = match;
  });
  return matches;
}
