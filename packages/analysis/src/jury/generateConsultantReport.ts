import {
  CodedError,
  type ConsultantReport,
  type Priority,
  type PriorityFollowUp,
} from "@empanel/shared";

import type { ModelSession } from "../model/modelSession";
import { requestStructuredOutput } from "../model/requestStructuredOutput";
import { type ConsultantOutput, createConsultantOutputSchema } from "./outputSchemas";
import {
  buildConsultantContent,
  buildConsultantSystemPrompt,
  type ConsultantInput,
} from "./prompts/consultantPrompt";
import {
  buildQuoteIndex,
  findQuote,
  type QuoteIndex,
  sortByTime,
  verifyQuotes,
} from "./verifyQuotes";

function convertPriorities(output: ConsultantOutput, quoteIndex: QuoteIndex): Priority[] {
  const priorities = verifyQuotes(quoteIndex, output.priorities);
  if (priorities.length === 0) {
    throw new CodedError(
      "invalid_model_output",
      `none of ${output.priorities.length} priorities quotes the transcript`,
    );
  }
  return priorities.map(({ title, reason, quote, rewrite, timeSec }) => ({
    title,
    reason,
    weakLine: quote,
    rewrite,
    timeSec,
  }));
}

function convertFollowUps(
  output: ConsultantOutput,
  quoteIndex: QuoteIndex,
  earlierPriorities: Priority[],
): PriorityFollowUp[] {
  return earlierPriorities.map((earlierPriority, index) => {
    const followUp = output.followUps.find(({ priorityNumber }) => priorityNumber === index + 1);
    if (!followUp) {
      throw new CodedError("invalid_model_output", `followUps lacks priorityNumber ${index + 1}`);
    }
    return {
      earlierPriority,
      status: followUp.status,
      comment: followUp.comment,
      newLine: findQuote(quoteIndex, followUp),
    };
  });
}

function convertConsultantOutput(
  output: ConsultantOutput,
  { rehearsal, earlierPriorities }: ConsultantInput,
): ConsultantReport {
  const quoteIndex = buildQuoteIndex(rehearsal.recording.transcript);
  const { examination } = output;
  return {
    summary: output.summary,
    strengths: output.strengths,
    priorities: convertPriorities(output, quoteIndex),
    disagreements: output.disagreements,
    scoreExplanations: output.scoreExplanations,
    objectionRisks: sortByTime(verifyQuotes(quoteIndex, output.objectionRisks)),
    priorityFollowUps: convertFollowUps(output, quoteIndex, earlierPriorities),
    fixFirstAnswers: verifyQuotes(quoteIndex, examination?.fixFirstAnswers ?? []),
    questioningFeedback: examination?.questioningFeedback ?? null,
    questioningMoments: sortByTime(verifyQuotes(quoteIndex, examination?.questioningMoments ?? [])),
  };
}

export function generateConsultantReport(
  model: ModelSession,
  input: ConsultantInput,
): Promise<ConsultantReport> {
  return requestStructuredOutput(model, {
    systemPrompt: buildConsultantSystemPrompt(input.rehearsal),
    content: buildConsultantContent(input),
    effort: "high",
    outputSchema: createConsultantOutputSchema(input.rehearsal.setup),
    convertOutput: (output) => convertConsultantOutput(output, input),
  });
}
