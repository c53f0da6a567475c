import {
  type AnalysisSetup,
  createCategorySchema,
  feedbackTextSchema,
  LEANS_BY_PARTY_SIDE,
  leanSchema,
  MAX_FEEDBACK_ITEM_COUNT,
  momentEffectSchema,
} from "@empanel/shared";
import { z } from "zod";

// The model writes properties in schema order, so observations precede conclusions. Each array item
// ends in a short property, because an array whose items end in long text can stop after one item.

const textSchema = feedbackTextSchema.min(1);

const momentsSchema = z
  .array(
    z.object({
      quote: feedbackTextSchema,
      comment: textSchema,
      timeSec: z.number(),
      effect: momentEffectSchema,
    }),
  )
  .max(MAX_FEEDBACK_ITEM_COUNT);
export type MomentOutput = z.infer<typeof momentsSchema>[number];

const testimonySchema = z.object({
  understood: textSchema,
  believed: textSchema,
  inconsistencies: momentsSchema,
  stuck: textSchema,
  verdictEffect: textSchema,
  damagesEffect: textSchema.nullable(),
  winBack: textSchema,
});

const jurorOutputSchema = z.object({
  caseSummary: textSchema,
  openQuestion: textSchema,
  saw: textSchema.nullable(),
  heard: textSchema,
  moments: momentsSchema,
  testimony: testimonySchema.nullable(),
  categoryRatings: createCategorySchema(z.int().min(0).max(10)),
  lean: leanSchema,
  leanStrength: z.int().min(1).max(5),
  summary: textSchema,
});
export type JurorOutput = z.infer<typeof jurorOutputSchema>;

/** Yields six distinct schemas in all; the API compiles and caches each one. */
export function createJurorOutputSchema({
  mode,
  partySide,
}: AnalysisSetup): z.ZodType<JurorOutput> {
  return jurorOutputSchema.extend({
    testimony: mode === "testimony" ? testimonySchema : z.null(),
    // Sorted, so that the attorney's side is not always offered first.
    lean: z.enum(Object.values(LEANS_BY_PARTY_SIDE[partySide]).sort()),
  });
}

const examinationSchema = z.object({
  fixFirstAnswers: momentsSchema,
  questioningFeedback: textSchema,
  questioningMoments: momentsSchema,
});

const consultantOutputSchema = z.object({
  strengths: z.array(textSchema),
  priorities: z
    .array(
      z.object({
        title: textSchema,
        quote: textSchema,
        reason: textSchema,
        rewrite: textSchema,
        timeSec: z.number(),
      }),
    )
    .min(1)
    .max(MAX_FEEDBACK_ITEM_COUNT),
  disagreements: z.array(textSchema),
  objectionRisks: z.array(
    z.object({
      quote: textSchema,
      ground: textSchema,
      explanation: textSchema,
      saferWording: textSchema,
      timeSec: z.number(),
    }),
  ),
  followUps: z.array(
    z.object({
      priorityNumber: z.int(),
      quote: feedbackTextSchema,
      comment: textSchema,
      timeSec: z.number(),
      status: z.enum(["fixed", "open"]),
    }),
  ),
  examination: examinationSchema.nullable(),
  scoreExplanations: createCategorySchema(textSchema),
  summary: textSchema,
});
export type ConsultantOutput = z.infer<typeof consultantOutputSchema>;

export function createConsultantOutputSchema({ mode }: AnalysisSetup): z.ZodType<ConsultantOutput> {
  return consultantOutputSchema.extend({
    examination: mode === "testimony" ? examinationSchema : z.null(),
  });
}
