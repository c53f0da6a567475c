import type { Analysis, AnalysisMode, Scores } from "@empanel/shared";
import { and, desc, eq } from "drizzle-orm";

import type { LibraryDatabase } from "../database/LibraryDatabase";
import { analyses } from "../database/schema";

/** More points than this cannot be told apart in a chart of a phone's width. */
const MAX_PROGRESS_ENTRY_COUNT = 30;

export type ProgressMetric = keyof Scores | "pace";

export interface ProgressEntry {
  analysis: Analysis;
  values: Record<ProgressMetric, number>;
}

/** Lists the latest completed analyses of `mode`, oldest first. */
export async function listProgressEntries(
  database: LibraryDatabase,
  mode: AnalysisMode,
): Promise<ProgressEntry[]> {
  const rows = await database.read((queries) =>
    queries
      .select()
      .from(analyses)
      .where(and(eq(analyses.mode, mode), eq(analyses.status, "complete")))
      .orderBy(desc(analyses.createdAt))
      .limit(MAX_PROGRESS_ENTRY_COUNT),
  );
  return rows
    .reverse()
    .flatMap((row) =>
      row.scores
        ? [{ analysis: row, values: { ...row.scores, pace: row.wordsPerMinute ?? 0 } }]
        : [],
    );
}

/** Returns one line per rehearsal, which connects its takes. `x` is the index in `entries`. */
export function buildSeriesLines(
  entries: ProgressEntry[],
  metric: ProgressMetric,
): { x: number; y: number }[][] {
  const seriesIds = new Set(entries.map(({ analysis }) => analysis.seriesId));
  return [...seriesIds].map((seriesId) =>
    entries.flatMap(({ analysis, values }, index) =>
      analysis.seriesId === seriesId ? [{ x: index, y: values[metric] }] : [],
    ),
  );
}
