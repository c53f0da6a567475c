import type {
  Analysis,
  AnalysisInput,
  AnalysisMode,
  AnalysisResult,
  Recording,
} from "@empanel/shared";
import { and, count, desc, eq, max, sql, sum } from "drizzle-orm";

import { normalizeSearchText } from "../../text/normalizeSearchText";
import type { LibraryDatabase, Queries } from "../database/LibraryDatabase";
import { analyses, recordings } from "../database/schema";
import { selectResult } from "./results";

export const LIBRARY_PAGE_SIZE = 30;

export interface AnalysisDetails {
  analysis: Analysis;
  recording: Recording;
  result: AnalysisResult | null;
}

export interface CompletedAnalysis extends AnalysisDetails {
  result: AnalysisResult;
}

export interface LibraryFilter {
  searchText: string;
  mode: AnalysisMode | null;
}

/** The form values of a draft, and the take that it repeats. */
export interface DraftInput extends AnalysisInput {
  parentAnalysisId: string | null;
}

export function isCompleted(details: AnalysisDetails | null): details is CompletedAnalysis {
  return Boolean(details?.result);
}

export function listAnalyses(
  database: LibraryDatabase,
  { searchText, mode }: LibraryFilter,
  pageIndex: number,
): Promise<Analysis[]> {
  // `instr` has no wildcards, so `%` and `_` are plain text.
  const matchesTitle = sql`instr(${analyses.searchTitle}, ${normalizeSearchText(searchText)}) > 0`;
  return database.read((queries) =>
    queries
      .select()
      .from(analyses)
      .where(and(matchesTitle, mode ? eq(analyses.mode, mode) : undefined))
      .orderBy(desc(analyses.createdAt))
      .limit(LIBRARY_PAGE_SIZE)
      .offset(pageIndex * LIBRARY_PAGE_SIZE),
  );
}

export function findAnalysisDetails(
  database: LibraryDatabase,
  analysisId: string,
): Promise<AnalysisDetails | null> {
  return database.read(async (queries) => {
    const [row] = await queries
      .select({ analysis: analyses, recording: recordings })
      .from(analyses)
      .innerJoin(recordings, eq(recordings.id, analyses.recordingId))
      .where(eq(analyses.id, analysisId));
    return row ? { ...row, result: await selectResult(queries, analysisId) } : null;
  });
}

type SeriesFields = Pick<
  Analysis,
  "parentAnalysisId" | "seriesId" | "takeNumber" | "jurorPersonaIds"
>;

async function selectSeriesFields(
  queries: Queries,
  analysisId: string,
  parentAnalysisId: string | null,
): Promise<SeriesFields> {
  const [parent] = parentAnalysisId
    ? await queries.select().from(analyses).where(eq(analyses.id, parentAnalysisId))
    : [];
  if (!parent)
    return { parentAnalysisId: null, seriesId: analysisId, takeNumber: 1, jurorPersonaIds: [] };

  const { seriesId, jurorPersonaIds } = parent;
  const [lastTake] = await queries
    .select({ takeNumber: max(analyses.takeNumber) })
    .from(analyses)
    .where(eq(analyses.seriesId, seriesId));
  return {
    parentAnalysisId,
    seriesId,
    jurorPersonaIds,
    takeNumber: (lastTake?.takeNumber ?? 0) + 1,
  };
}

export function insertDraft(
  database: LibraryDatabase,
  draft: DraftInput & { id: string },
  recording: Recording,
): Promise<void> {
  return database.write(async (queries) => {
    await queries.insert(recordings).values(recording);
    await queries.insert(analyses).values({
      ...draft,
      ...(await selectSeriesFields(queries, draft.id, draft.parentAnalysisId)),
      searchTitle: normalizeSearchText(draft.title),
      recordingId: recording.id,
      status: "draft",
      route: "hosted",
      createdAt: recording.createdAt,
    });
  });
}

export async function updateAnalysis(
  database: LibraryDatabase,
  analysisId: string,
  changes: AnalysisInput | Pick<AnalysisInput, "title">,
): Promise<void> {
  const searchTitle = normalizeSearchText(changes.title);
  await database.write((queries) =>
    queries
      .update(analyses)
      .set({ ...changes, searchTitle })
      .where(eq(analyses.id, analysisId)),
  );
}

export async function measureStorage(
  database: LibraryDatabase,
): Promise<{ recordingCount: number; sizeBytes: number }> {
  const [totals] = await database.read((queries) =>
    queries
      .select({ recordingCount: count(), sizeBytes: sum(recordings.sizeBytes) })
      .from(recordings),
  );
  return { recordingCount: totals?.recordingCount ?? 0, sizeBytes: Number(totals?.sizeBytes) };
}
