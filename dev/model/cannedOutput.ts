import { createCannedConsultantOutput } from "./cannedConsultant";
import { createCannedJurorOutput } from "./cannedJuror";
import { type ParsedPrompt, readTag } from "./parsePrompt";

export type CallKind = "juror" | "consultant" | "speakers";

export function getCallKind({ schemaText }: ParsedPrompt): CallKind {
  if (schemaText.includes("witnessRuns")) return "speakers";
  return schemaText.includes("priorities") ? "consultant" : "juror";
}

/** Attributes every segment that is not a question to the witness. */
function createCannedSpeakerOutput({ text }: ParsedPrompt): object {
  const lines = readTag(text, "transcript").split("\n");
  return {
    witnessRuns: lines.flatMap((line, index) =>
      line.endsWith("?") ? [] : [{ firstIndex: index, lastIndex: index }],
    ),
  };
}

export function createCannedOutput(prompt: ParsedPrompt): object {
  switch (getCallKind(prompt)) {
    case "juror":
      return createCannedJurorOutput(prompt);
    case "consultant":
      return createCannedConsultantOutput(prompt);
    case "speakers":
      return createCannedSpeakerOutput(prompt);
  }
}
