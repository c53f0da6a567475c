import type { AnalysisResult, JurorResult, Persona, Priority } from "@empanel/shared";

import { computeScores } from "./jury/computeScores";
import { generateConsultantReport } from "./jury/generateConsultantReport";
import { generateJurorResults } from "./jury/generateJurorResults";
import type { Rehearsal } from "./jury/rehearsal";
import type { ModelSession } from "./model/modelSession";

/** Increment when a change to a prompt or an output schema can move scores. */
const PROMPT_VERSION = 1;

export interface AnalysisOptions {
  rehearsal: Rehearsal;
  /** The jurors to call. */
  personas: Persona[];
  /** Results that join the panel without a call: an earlier panel's, or an interrupted job's. */
  existingJurorResults: JurorResult[];
  earlierPriorities: Priority[];
  onJurorResult: (result: JurorResult) => void | Promise<void>;
  onConsultantStart: () => void;
}

export async function generateAnalysisResult(
  model: ModelSession,
  options: AnalysisOptions,
): Promise<AnalysisResult> {
  const { rehearsal, earlierPriorities } = options;
  const newResults = await generateJurorResults(model, options);
  const jurorResults = [...options.existingJurorResults, ...newResults];
  const scores = computeScores(jurorResults);

  options.onConsultantStart();
  const consultantReport = await generateConsultantReport(model, {
    rehearsal,
    jurorResults,
    scores,
    earlierPriorities,
  });

  const { durationSec, transcript, voiceMetrics } = rehearsal.recording;
  return {
    durationSec,
    transcript,
    voiceMetrics,
    jurorResults,
    consultantReport,
    scores,
    tokenUsage: model.tokenUsage,
    modelId: model.modelId,
    promptVersion: PROMPT_VERSION,
  };
}
