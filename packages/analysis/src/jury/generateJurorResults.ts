import type { JurorResult, Persona } from "@empanel/shared";
import pLimit from "p-limit";

import type { ModelSession } from "../model/modelSession";
import { requestStructuredOutput } from "../model/requestStructuredOutput";
import { convertJurorOutput } from "./convertJurorOutput";
import { createJurorOutputSchema } from "./outputSchemas";
import {
  buildJurorSystemPrompt,
  buildPersonaBlock,
  buildSharedJurorContent,
} from "./prompts/jurorPrompt";
import type { Rehearsal } from "./rehearsal";
import { buildQuoteIndex } from "./verifyQuotes";

interface PanelOptions {
  rehearsal: Rehearsal;
  personas: Persona[];
  onJurorResult: (result: JurorResult) => void | Promise<void>;
}

/**
 * Makes one call per persona and returns the results in the order of `personas`. After a failure no
 * further call starts, but running calls finish and reach `onJurorResult`, since they are billed.
 */
export async function generateJurorResults(
  model: ModelSession,
  { rehearsal, personas, onJurorResult }: PanelOptions,
): Promise<JurorResult[]> {
  const systemPrompt = buildJurorSystemPrompt(rehearsal);
  const sharedContent = buildSharedJurorContent(rehearsal);
  const outputSchema = createJurorOutputSchema(rehearsal.setup);
  const quoteIndex = buildQuoteIndex(rehearsal.recording.transcript);

  // The cached prefix becomes readable when the first response starts, so the other calls wait.
  let releaseWaitingCalls: () => void;
  const firstResponseStart = new Promise<void>((resolve) => {
    releaseWaitingCalls = resolve;
  });
  const errors: unknown[] = [];

  async function callJuror(persona: Persona, personaIndex: number): Promise<JurorResult | null> {
    if (personaIndex > 0) await firstResponseStart;
    if (errors.length > 0) return null;
    try {
      const result = await requestStructuredOutput(model, {
        systemPrompt,
        content: [...sharedContent, buildPersonaBlock(persona)],
        effort: "medium",
        outputSchema,
        onResponseStart: releaseWaitingCalls,
        convertOutput: (output) => convertJurorOutput(output, { persona, rehearsal, quoteIndex }),
      });
      await onJurorResult(result);
      return result;
    } catch (error) {
      errors.push(error);
      releaseWaitingCalls();
      return null;
    }
  }

  const limit = pLimit(model.maxConcurrentCallCount);
  const results = await Promise.all(
    personas.map((persona, index) => limit(callJuror, persona, index)),
  );
  if (errors.length > 0) throw errors[0];
  return results.filter((result) => result !== null);
}
