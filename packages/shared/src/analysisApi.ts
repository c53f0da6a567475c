import { z } from "zod";

import { analysisResultSchema, MAX_FEEDBACK_ITEM_COUNT, prioritySchema } from "./analysisResult";
import { apiErrorSchema } from "./errors";
import {
  MAX_PANEL_SIZE,
  MAX_TOTAL_JUROR_COUNT,
  MIN_PANEL_SIZE,
  personaIdSchema,
  personaSchema,
} from "./persona";
import { MAX_FRAME_COUNT, sampledFrameSchema } from "./recording";
import { analysisSetupSchema } from "./setup";

export const MAX_AUDIO_BYTES = 250 * 1024 * 1024;
export const MAX_ANALYSIS_REQUEST_BYTES = 12 * 1024 * 1024;

/** The part of a stored result that Add Jurors sends instead of audio. */
export const existingResultSchema = analysisResultSchema.pick({
  durationSec: true,
  transcript: true,
  voiceMetrics: true,
  jurorResults: true,
});

/** The `analysisRequest` field of `POST /analyses`. */
export const analysisRequestSchema = z
  .object({
    /** Chosen by the client, so that a repeated upload is the same job. */
    jobId: z.uuid(),
    setup: analysisSetupSchema,
    /** The jurors to call. */
    personas: z.array(personaSchema).min(1).max(MAX_PANEL_SIZE),
    /** Empty for an audio-only recording. */
    frames: z.array(sampledFrameSchema).max(MAX_FRAME_COUNT),
    /** For Try Again: the earlier take's priorities, which only the consultant reads. */
    earlierPriorities: z.array(prioritySchema).max(MAX_FEEDBACK_ITEM_COUNT),
    /** For Add Jurors; null for a first panel. */
    existingResult: existingResultSchema.nullable(),
  })
  .superRefine(({ personas, existingResult }, context) => {
    const existingIds = existingResult?.jurorResults.map((result) => result.personaId) ?? [];
    const personaIds = [...existingIds, ...personas.map((persona) => persona.id)];
    if (personaIds.length < MIN_PANEL_SIZE || personaIds.length > MAX_TOTAL_JUROR_COUNT) {
      context.addIssue(
        `juror count ${personaIds.length} is outside ${MIN_PANEL_SIZE} to ${MAX_TOTAL_JUROR_COUNT}`,
      );
    }
    if (new Set(personaIds).size < personaIds.length) {
      context.addIssue("personas and existingResult contain a duplicate persona id");
    }
  });
export type AnalysisRequest = z.infer<typeof analysisRequestSchema>;

export const analysisProgressSchema = z.object({
  stage: z.enum(["preparing", "jurors", "consultant"]),
  /** Progress of the `preparing` stage, from 0 to 1. */
  preparedFraction: z.number().min(0).max(1),
  finishedPersonaIds: z.array(personaIdSchema),
});
export type AnalysisProgress = z.infer<typeof analysisProgressSchema>;

/** The response of `POST /analyses` and `GET /analyses/{id}`. */
export const jobStatusSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("processing"), progress: analysisProgressSchema }),
  z.object({ status: z.literal("complete"), result: analysisResultSchema }),
  z.object({ status: z.literal("failed"), error: apiErrorSchema }),
]);
export type JobStatus = z.infer<typeof jobStatusSchema>;

export const INITIAL_PROGRESS: AnalysisProgress = {
  stage: "preparing",
  preparedFraction: 0,
  finishedPersonaIds: [],
};
