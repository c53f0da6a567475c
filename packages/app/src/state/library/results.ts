import { addTokenUsage, ZERO_TOKEN_USAGE } from "@empanel/analysis/model/modelSession";
import type { AnalysisResult, TokenUsage } from "@empanel/shared";
import { eq } from "drizzle-orm";

import type { Queries } from "../database/LibraryDatabase";
import { analyses, jurorResults, results } from "../database/schema";

export async function selectResult(
  queries: Queries,
  analysisId: string,
): Promise<AnalysisResult | null> {
  const [row] = await queries.select().from(results).where(eq(results.analysisId, analysisId));
  if (!row) return null;
  const jurorRows = await queries
    .select()
    .from(jurorResults)
    .where(eq(jurorResults.analysisId, analysisId))
    .orderBy(jurorResults.id);
  return { ...row.content, jurorResults: jurorRows.map((jurorRow) => jurorRow.content) };
}

/** Replaces any earlier result and marks the analysis complete. */
export async function replaceResult(
  queries: Queries,
  analysisId: string,
  { jurorResults: panel, ...content }: AnalysisResult,
): Promise<void> {
  await queries.delete(results).where(eq(results.analysisId, analysisId));
  await queries.insert(results).values({ analysisId, content });
  await queries.insert(jurorResults).values(panel.map((juror) => ({ analysisId, content: juror })));

  const scoredVoice = content.voiceMetrics.speakers.find(({ speaker }) => speaker !== "attorney");
  await queries
    .update(analyses)
    .set({
      status: "complete",
      error: null,
      scores: content.scores,
      wordsPerMinute: scoredVoice?.wordsPerMinute,
      jurorPersonaIds: panel.map((juror) => juror.personaId),
    })
    .where(eq(analyses.id, analysisId));
}

export async function addOwnKeyTokenUsage(
  queries: Queries,
  analysisId: string,
  tokenUsage: TokenUsage,
): Promise<void> {
  const [analysis] = await queries.select().from(analyses).where(eq(analyses.id, analysisId));
  const ownKeyTokenUsage = addTokenUsage(
    analysis?.ownKeyTokenUsage ?? ZERO_TOKEN_USAGE,
    tokenUsage,
  );
  await queries.update(analyses).set({ ownKeyTokenUsage }).where(eq(analyses.id, analysisId));
}
