import type {
  Analysis,
  AnalysisInput,
  AnalysisMode,
  JurorResult,
  Lean,
  MomentEffect,
  PartySide,
  PriorityFollowUp,
  Speaker,
  TrialPhase,
} from "@empanel/shared";
import { format } from "date-fns/format";

import type { ProgressMetric } from "../state/library/progress";

export const MODE_LABELS: Record<AnalysisMode, string> = {
  presentation: "Presentation",
  testimony: "Witness Testimony",
};

export const PARTY_SIDE_LABELS: Record<PartySide, string> = {
  plaintiff: "Plaintiff",
  civilDefense: "Civil defense",
  prosecution: "Prosecution",
  criminalDefense: "Criminal defense",
  none: "No side",
};

export const TRIAL_PHASE_LABELS: Record<TrialPhase, string> = {
  opening: "Opening",
  closing: "Closing",
  direct: "Direct",
  cross: "Cross",
  other: "Other",
};

export const LEAN_LABELS: Record<Lean, string> = {
  plaintiff: "Plaintiff",
  defense: "Defense",
  prosecution: "Prosecution",
  undecided: "Undecided",
  favourable: "Favorable",
  unfavourable: "Unfavorable",
};

export const METRIC_LABELS: Record<ProgressMetric, string> = {
  overall: "Overall",
  clarity: "Clarity",
  persuasion: "Persuasion",
  credibility: "Credibility",
  engagement: "Engagement",
  pace: "Pace",
};

export const EFFECT_LABELS: Record<MomentEffect, string> = {
  trustUp: "Trust rose",
  trustDown: "Trust fell",
  sway: "Swayed",
  note: "Noted",
};
export const SPEAKER_LABELS: Record<Speaker, string> = {
  presenter: "Speaker",
  attorney: "Attorney",
  witness: "Witness",
};
export const FOLLOW_UP_LABELS: Record<PriorityFollowUp["status"], string> = {
  fixed: "Fixed",
  open: "Still open",
};

export const SIMULATION_NOTICE =
  "These jurors are simulated by AI. Their reactions show where the risks are; they don’t predict a verdict.";
const ONE_SIDE_NOTICE = "The jury heard only your side, so real jurors may be harder to move.";
export const CLAMPED_TIME_LABEL = "Approximate time";

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;
}

export function formatDate(isoDate: string): string {
  return format(isoDate, "MMM d, yyyy");
}

export function formatChange(change: number): string {
  if (change === 0) return "±0";
  return change > 0 ? `+${change}` : `−${-change}`;
}

export function getExtremeMomentLabel(netTrustChange: number): string {
  return netTrustChange > 0 ? "Best moment" : "Worst moment";
}

export function formatQuote(quote: string): string {
  return `“${quote}”`;
}

export function describeAnalysis({ mode, takeNumber, createdAt }: Analysis): string {
  return [takeNumber > 1 && `Take ${takeNumber}`, MODE_LABELS[mode], formatDate(createdAt)]
    .filter(Boolean)
    .join(" · ");
}

export function describeLean({ lean, leanStrength }: JurorResult): string {
  return `${LEAN_LABELS[lean]}, strength ${leanStrength} of 5`;
}

export function listResultNotices({ opposingArgument }: Analysis): string[] {
  return opposingArgument ? [SIMULATION_NOTICE] : [SIMULATION_NOTICE, ONE_SIDE_NOTICE];
}

export function applyDefaultTitle(input: AnalysisInput): AnalysisInput {
  const subject =
    input.trialPhase === "other" ? MODE_LABELS[input.mode] : TRIAL_PHASE_LABELS[input.trialPhase];
  return { ...input, title: input.title || `${subject}, ${format(new Date(), "MMM d")}` };
}

/** Lists the written answers that `juror` gave, which depend on the mode and the recording kind. */
export function listJurorAnswers(juror: JurorResult): { label: string; text: string }[] {
  const answers = {
    "What I saw": juror.saw,
    "What I heard": juror.heard,
    "What I understood": juror.understood,
    "What I believed": juror.believed,
    "Effect on my verdict": juror.verdictEffect,
    "Effect on damages": juror.damagesEffect,
    "What stuck": juror.stuck,
    "What would win me back": juror.winBack,
  };
  return Object.entries(answers).flatMap(([label, text]) => (text ? [{ label, text }] : []));
}
