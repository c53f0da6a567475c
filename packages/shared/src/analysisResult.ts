import { z } from "zod";

import { MAX_TOTAL_JUROR_COUNT, personaIdSchema, personaSchema } from "./persona";
import { leanSchema } from "./setup";
import { preparedRecordingSchema } from "./transcript";

export const MAX_FEEDBACK_ITEM_COUNT = 40;
export const feedbackTextSchema = z.string().max(4000);

export const scoreCategorySchema = z.enum(["clarity", "persuasion", "credibility", "engagement"]);
export type ScoreCategory = z.infer<typeof scoreCategorySchema>;
export const SCORE_CATEGORIES = scoreCategorySchema.options;
export const SCORE_NAMES = ["overall", ...SCORE_CATEGORIES] as const;

export function createCategorySchema<Value extends z.ZodType>(
  value: Value,
): z.ZodObject<Record<ScoreCategory, Value>> {
  return z.object({ clarity: value, persuasion: value, credibility: value, engagement: value });
}

const scoreSchema = z.int().min(0).max(100);
export const scoresSchema = createCategorySchema(scoreSchema).extend({ overall: scoreSchema });
export type Scores = z.infer<typeof scoresSchema>;

/** Wording and time come from the transcript. `quote` is empty for a moment that is only seen. */
export const timedQuoteSchema = z.object({
  timeSec: z.number().nonnegative(),
  /** The model's time was outside the recording and was moved to its nearest end. */
  isTimeClamped: z.boolean(),
  quote: feedbackTextSchema,
});
export type TimedQuote = z.infer<typeof timedQuoteSchema>;

export const momentEffectSchema = z.enum(["trustUp", "trustDown", "sway", "note"]);
export type MomentEffect = z.infer<typeof momentEffectSchema>;

export const momentSchema = timedQuoteSchema.extend({
  comment: feedbackTextSchema,
  effect: momentEffectSchema,
});
export type Moment = z.infer<typeof momentSchema>;
const momentsSchema = z.array(momentSchema).max(MAX_FEEDBACK_ITEM_COUNT);

export const jurorResultSchema = z.object({
  personaId: personaIdSchema,
  /** The persona at the time of the analysis, so that editing a custom juror changes no result. */
  personaSnapshot: personaSchema,
  lean: leanSchema,
  leanStrength: z.int().min(1).max(5),
  /** One sentence. */
  summary: feedbackTextSchema,
  caseSummary: feedbackTextSchema,
  openQuestion: feedbackTextSchema,
  categoryRatings: createCategorySchema(z.int().min(0).max(10)),
  /** Sorted by time. */
  moments: momentsSchema,
  /** Null for an audio-only recording. */
  saw: feedbackTextSchema.nullable(),
  heard: feedbackTextSchema,
  // The remaining fields are null or empty outside testimony mode.
  understood: feedbackTextSchema.nullable(),
  believed: feedbackTextSchema.nullable(),
  verdictEffect: feedbackTextSchema.nullable(),
  /** Also null in a criminal case. */
  damagesEffect: feedbackTextSchema.nullable(),
  stuck: feedbackTextSchema.nullable(),
  inconsistencies: momentsSchema,
  winBack: feedbackTextSchema.nullable(),
});
export type JurorResult = z.infer<typeof jurorResultSchema>;

export const prioritySchema = z.object({
  title: feedbackTextSchema,
  reason: feedbackTextSchema,
  weakLine: feedbackTextSchema,
  rewrite: feedbackTextSchema,
  timeSec: z.number().nonnegative().nullable(),
});
export type Priority = z.infer<typeof prioritySchema>;

export const objectionRiskSchema = timedQuoteSchema.extend({
  /** The name of the objection, such as "Vouching". */
  ground: feedbackTextSchema,
  explanation: feedbackTextSchema,
  saferWording: feedbackTextSchema,
});

/** The consultant's check of one priority of the earlier take against the new take. */
export const priorityFollowUpSchema = z.object({
  earlierPriority: prioritySchema,
  status: z.enum(["fixed", "open"]),
  comment: feedbackTextSchema,
  /** Null when the new take has no corresponding line. */
  newLine: timedQuoteSchema.nullable(),
});
export type PriorityFollowUp = z.infer<typeof priorityFollowUpSchema>;

export const consultantReportSchema = z.object({
  summary: feedbackTextSchema,
  strengths: z.array(feedbackTextSchema),
  /** Most important first. */
  priorities: z.array(prioritySchema).min(1),
  disagreements: z.array(feedbackTextSchema),
  scoreExplanations: createCategorySchema(feedbackTextSchema),
  objectionRisks: z.array(objectionRiskSchema),
  priorityFollowUps: z.array(priorityFollowUpSchema),
  // The remaining fields are null or empty outside testimony mode.
  fixFirstAnswers: momentsSchema,
  questioningFeedback: feedbackTextSchema.nullable(),
  questioningMoments: momentsSchema,
});
export type ConsultantReport = z.infer<typeof consultantReportSchema>;

export const tokenUsageSchema = z.object({
  inputTokens: z.int().nonnegative(),
  outputTokens: z.int().nonnegative(),
  cacheWriteTokens: z.int().nonnegative(),
  cacheReadTokens: z.int().nonnegative(),
});
export type TokenUsage = z.infer<typeof tokenUsageSchema>;

export const analysisResultSchema = preparedRecordingSchema.extend({
  jurorResults: z.array(jurorResultSchema).min(1).max(MAX_TOTAL_JUROR_COUNT),
  consultantReport: consultantReportSchema,
  scores: scoresSchema,
  tokenUsage: tokenUsageSchema,
  modelId: z.string(),
  promptVersion: z.int(),
});
export type AnalysisResult = z.infer<typeof analysisResultSchema>;
