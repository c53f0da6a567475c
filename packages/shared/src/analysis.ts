import { z } from "zod";

import { scoresSchema, tokenUsageSchema } from "./analysisResult";
import { personaIdSchema } from "./persona";
import { analysisSetupSchema } from "./setup";

const MAX_TITLE_LENGTH = 120;

export const analysisTitleSchema = z
  .string()
  .trim()
  .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer.`);

/** The New Analysis form. An empty title is replaced by a default when the draft is saved. */
export const analysisInputSchema = analysisSetupSchema.extend({ title: analysisTitleSchema });
export type AnalysisInput = z.infer<typeof analysisInputSchema>;

export const analysisStatusSchema = z.enum(["draft", "queued", "processing", "complete", "failed"]);
export type AnalysisStatus = z.infer<typeof analysisStatusSchema>;

/** `byok` (bring your own key) runs on the phone with the user's Anthropic key. */
export const analysisRouteSchema = z.enum(["hosted", "byok"]);
export type AnalysisRoute = z.infer<typeof analysisRouteSchema>;

/** A Library entry. Its `AnalysisResult` is stored separately, so that lists stay small. */
export const analysisSchema = analysisInputSchema.extend({
  id: z.uuid(),
  recordingId: z.uuid(),
  status: analysisStatusSchema,
  /** The take that Try Again was started from; null for a first take, or once that take is deleted. */
  parentAnalysisId: z.uuid().nullable(),
  /** Shared by all takes of one rehearsal. */
  seriesId: z.uuid(),
  takeNumber: z.int().positive(),
  jurorPersonaIds: z.array(personaIdSchema),
  /** Null until `status` is `complete`. */
  scores: scoresSchema.nullable(),
  /** The route of the first panel. */
  route: analysisRouteSchema,
  /** The total of the `byok` jobs, whichever panel they called; null when there was none. */
  ownKeyTokenUsage: tokenUsageSchema.nullable(),
  /** The error code, when `status` is `failed`. */
  error: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type Analysis = z.infer<typeof analysisSchema>;
