import { z } from "zod";

export const MAX_NOTES_LENGTH = 2000;

export const analysisModeSchema = z.enum(["presentation", "testimony"]);
export type AnalysisMode = z.infer<typeof analysisModeSchema>;

/** `none` is a talk outside a trial. */
export const partySideSchema = z.enum([
  "plaintiff",
  "civilDefense",
  "prosecution",
  "criminalDefense",
  "none",
]);
export type PartySide = z.infer<typeof partySideSchema>;

export const trialPhaseSchema = z.enum(["opening", "closing", "direct", "cross", "other"]);
export type TrialPhase = z.infer<typeof trialPhaseSchema>;

const notesSchema = z.string().trim().max(MAX_NOTES_LENGTH, "Use 2,000 characters or fewer.");

/** What the jurors are told about a recording. The title is not part of it and stays on the phone. */
export const analysisSetupSchema = z.object({
  mode: analysisModeSchema,
  partySide: partySideSchema,
  trialPhase: trialPhaseSchema,
  caseNotes: notesSchema,
  /** Empty when the jurors hear one side only. */
  opposingArgument: notesSchema,
});
export type AnalysisSetup = z.infer<typeof analysisSetupSchema>;

export const DEFAULT_ANALYSIS_SETUP: AnalysisSetup = {
  mode: "presentation",
  partySide: "none",
  trialPhase: "other",
  caseNotes: "",
  opposingArgument: "",
};

export const leanSchema = z.enum([
  "plaintiff",
  "defense",
  "prosecution",
  "undecided",
  "favourable",
  "unfavourable",
]);
export type Lean = z.infer<typeof leanSchema>;

/** A lean relative to the attorney's side. */
export type LeanAlignment = "supporting" | "undecided" | "opposing";

/** The three leans on offer for each side. */
export const LEANS_BY_PARTY_SIDE: Record<PartySide, Record<LeanAlignment, Lean>> = {
  plaintiff: { supporting: "plaintiff", undecided: "undecided", opposing: "defense" },
  civilDefense: { supporting: "defense", undecided: "undecided", opposing: "plaintiff" },
  prosecution: { supporting: "prosecution", undecided: "undecided", opposing: "defense" },
  criminalDefense: { supporting: "defense", undecided: "undecided", opposing: "prosecution" },
  none: { supporting: "favourable", undecided: "undecided", opposing: "unfavourable" },
};

export function getLeanAlignment(lean: Lean, partySide: PartySide): LeanAlignment {
  if (lean === "undecided") return "undecided";
  return lean === LEANS_BY_PARTY_SIDE[partySide].supporting ? "supporting" : "opposing";
}
