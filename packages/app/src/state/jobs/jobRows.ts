import type { Analysis, AnalysisResult } from "@empanel/shared";
import { and, eq, ne } from "drizzle-orm";

import type { LibraryDatabase, Queries } from "../database/LibraryDatabase";
import { analyses, type Job, jobs, pendingJobDeletions } from "../database/schema";
import { addOwnKeyTokenUsage, replaceResult } from "../library/results";
import type { JobCheckpoint } from "./jobCheckpoint";
import { ANALYSIS_STATUS_BY_PHASE, type JobState } from "./jobState";

// Writes of a running job are keyed on its id, so they have no effect once its row is gone.

/** Leaves a complete analysis as it is, because it stays readable during Add Jurors. */
async function updateUnfinishedAnalysis(
  queries: Queries,
  analysisId: string,
  changes: Partial<Analysis>,
): Promise<void> {
  await queries
    .update(analyses)
    .set(changes)
    .where(and(eq(analyses.id, analysisId), ne(analyses.status, "complete")));
}

async function removeJobRow(queries: Queries, analysisId: string): Promise<void> {
  const [job] = await queries
    .delete(jobs)
    .where(eq(jobs.analysisId, analysisId))
    .returning({ id: jobs.id, userId: jobs.userId });
  if (job?.userId)
    await queries.insert(pendingJobDeletions).values({ jobId: job.id, userId: job.userId });
}

export function listJobs(database: LibraryDatabase): Promise<Job[]> {
  return database.read((queries) => queries.select().from(jobs));
}

/** Lists the ids of running and ended jobs that may still exist on the server. */
export async function listHostedJobIds(database: LibraryDatabase): Promise<string[]> {
  const rows = await database.read((queries) =>
    queries
      .select({ id: jobs.id })
      .from(jobs)
      .where(eq(jobs.route, "hosted"))
      .union(queries.select({ id: pendingJobDeletions.jobId }).from(pendingJobDeletions)),
  );
  return rows.map((row) => row.id);
}

export async function findJob(database: LibraryDatabase, analysisId: string): Promise<Job | null> {
  const [job] = await database.read((queries) =>
    queries.select().from(jobs).where(eq(jobs.analysisId, analysisId)),
  );
  return job ?? null;
}

/** Replaces any other job of the same analysis. */
export function insertJob(database: LibraryDatabase, job: Job): Promise<void> {
  return database.write(async (queries) => {
    await removeJobRow(queries, job.analysisId);
    // A retry can keep the id of the job that it replaces.
    await queries.delete(pendingJobDeletions).where(eq(pendingJobDeletions.jobId, job.id));
    await queries.insert(jobs).values(job);
    await updateUnfinishedAnalysis(queries, job.analysisId, {
      status: ANALYSIS_STATUS_BY_PHASE[job.state.phase],
      error: null,
      route: job.route,
      jurorPersonaIds: job.personas.map((persona) => persona.id),
    });
  });
}

export function saveJobState(
  database: LibraryDatabase,
  jobId: string,
  state: JobState,
): Promise<void> {
  return database.write(async (queries) => {
    const [job] = await queries
      .update(jobs)
      .set({ state })
      .where(eq(jobs.id, jobId))
      .returning({ analysisId: jobs.analysisId });
    if (!job) return;
    await updateUnfinishedAnalysis(queries, job.analysisId, {
      status: ANALYSIS_STATUS_BY_PHASE[state.phase],
      error: state.phase === "failed" ? state.errorCode : null,
    });
  });
}

export async function saveJobCheckpoint(
  database: LibraryDatabase,
  jobId: string,
  checkpoint: JobCheckpoint,
): Promise<void> {
  await database.write((queries) =>
    queries.update(jobs).set({ checkpoint }).where(eq(jobs.id, jobId)),
  );
}

export function completeJob(
  database: LibraryDatabase,
  jobId: string,
  result: AnalysisResult,
): Promise<void> {
  return database.write(async (queries) => {
    const [job] = await queries
      .select({ analysisId: jobs.analysisId, route: jobs.route })
      .from(jobs)
      .where(eq(jobs.id, jobId));
    if (!job) return;
    await replaceResult(queries, job.analysisId, result);
    if (job.route === "byok") await addOwnKeyTokenUsage(queries, job.analysisId, result.tokenUsage);
    await removeJobRow(queries, job.analysisId);
  });
}

export function deleteJob(database: LibraryDatabase, analysisId: string): Promise<void> {
  return database.write(async (queries) => {
    await removeJobRow(queries, analysisId);
    await updateUnfinishedAnalysis(queries, analysisId, { status: "draft", error: null });
  });
}
