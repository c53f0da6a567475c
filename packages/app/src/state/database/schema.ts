import type {
  AnalysisMode,
  AnalysisResult,
  AnalysisRoute,
  AnalysisStatus,
  JurorResult,
  PartySide,
  Persona,
  Recording,
  RecordingKind,
  Scores,
  TokenUsage,
  TrialPhase,
} from "@empanel/shared";
import { type AnySQLiteColumn, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { JobCheckpoint } from "../jobs/jobCheckpoint";
import type { JobState } from "../jobs/jobState";

export const recordings = sqliteTable("recordings", {
  id: text().primaryKey(),
  localUri: text().notNull().unique(),
  kind: text().$type<RecordingKind>().notNull(),
  durationSec: integer().notNull(),
  sizeBytes: integer().notNull(),
  source: text().$type<Recording["source"]>().notNull(),
  createdAt: text().notNull(),
});

export const analyses = sqliteTable(
  "analyses",
  {
    id: text().primaryKey(),
    title: text().notNull(),
    /** `title` without case and accents. */
    searchTitle: text().notNull(),
    mode: text().$type<AnalysisMode>().notNull(),
    partySide: text().$type<PartySide>().notNull(),
    trialPhase: text().$type<TrialPhase>().notNull(),
    caseNotes: text().notNull(),
    opposingArgument: text().notNull(),
    recordingId: text()
      .notNull()
      .references(() => recordings.id, { onDelete: "cascade" }),
    status: text().$type<AnalysisStatus>().notNull(),
    parentAnalysisId: text().references((): AnySQLiteColumn => analyses.id, {
      onDelete: "set null",
    }),
    seriesId: text().notNull(),
    takeNumber: integer().notNull(),
    jurorPersonaIds: text({ mode: "json" }).$type<string[]>().notNull(),
    scores: text({ mode: "json" }).$type<Scores>(),
    /** The scored speaker's pace, copied from the result for the Progress tab. */
    wordsPerMinute: integer(),
    route: text().$type<AnalysisRoute>().notNull(),
    ownKeyTokenUsage: text({ mode: "json" }).$type<TokenUsage>(),
    error: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index("analyses_listing_index").on(table.createdAt, table.mode, table.searchTitle),
    index("analyses_series_index").on(table.seriesId),
  ],
);

export const results = sqliteTable("results", {
  analysisId: text()
    .primaryKey()
    .references(() => analyses.id, { onDelete: "cascade" }),
  content: text({ mode: "json" }).$type<Omit<AnalysisResult, "jurorResults">>().notNull(),
});

export const jurorResults = sqliteTable(
  "juror_results",
  {
    /** Ascends in panel order. */
    id: integer().primaryKey(),
    analysisId: text()
      .notNull()
      .references(() => results.analysisId, { onDelete: "cascade" }),
    content: text({ mode: "json" }).$type<JurorResult>().notNull(),
  },
  (table) => [index("juror_results_analysis_index").on(table.analysisId)],
);

export const customPersonas = sqliteTable("custom_personas", {
  id: text().primaryKey(),
  name: text().notNull(),
  background: text().notNull(),
  worldview: text().notNull(),
  createdAt: text().notNull(),
});

export const jobs = sqliteTable("jobs", {
  id: text().primaryKey(),
  analysisId: text()
    .notNull()
    .unique()
    .references(() => analyses.id, { onDelete: "cascade" }),
  route: text().$type<AnalysisRoute>().notNull(),
  /** Null on the `byok` route. */
  userId: text(),
  personas: text({ mode: "json" }).$type<Persona[]>().notNull(),
  state: text({ mode: "json" }).$type<JobState>().notNull(),
  checkpoint: text({ mode: "json" }).$type<JobCheckpoint>().notNull(),
});
export type Job = typeof jobs.$inferSelect;

/** Hosted jobs that ended on the phone and whose `DELETE /analyses/{id}` has not yet succeeded. */
export const pendingJobDeletions = sqliteTable("pending_job_deletions", {
  jobId: text().primaryKey(),
  userId: text().notNull(),
});

export const preferences = sqliteTable("preferences", {
  name: text().primaryKey(),
  value: text({ mode: "json" }),
});
