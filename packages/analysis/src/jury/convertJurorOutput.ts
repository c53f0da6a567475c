import type { JurorResult, Moment, Persona } from "@empanel/shared";

import { clampValue } from "../statistics";
import type { JurorOutput, MomentOutput } from "./outputSchemas";
import { isCriminalCase, type Rehearsal } from "./rehearsal";
import { type QuoteIndex, sortByTime, verifyQuotes } from "./verifyQuotes";

interface JurorContext {
  persona: Persona;
  rehearsal: Rehearsal;
  quoteIndex: QuoteIndex;
}

/** A moment that was only seen has no quote to take its time from. */
function convertVisualMoment(moment: MomentOutput, durationSec: number): Moment {
  const timeSec = clampValue(moment.timeSec, 0, durationSec);
  return { ...moment, quote: "", timeSec, isTimeClamped: timeSec !== moment.timeSec };
}

export function convertJurorOutput(
  { testimony, ...output }: JurorOutput,
  { persona, rehearsal, quoteIndex }: JurorContext,
): JurorResult {
  const hasVideo = rehearsal.frames.length > 0;
  const visualMoments = output.moments
    .filter((moment) => hasVideo && moment.quote.trim() === "")
    .map((moment) => convertVisualMoment(moment, rehearsal.recording.durationSec));
  const hasDamages = !isCriminalCase(rehearsal.setup.partySide);

  return {
    ...output,
    personaId: persona.id,
    personaSnapshot: persona,
    moments: sortByTime([...verifyQuotes(quoteIndex, output.moments), ...visualMoments]),
    saw: hasVideo ? output.saw : null,
    understood: testimony?.understood ?? null,
    believed: testimony?.believed ?? null,
    verdictEffect: testimony?.verdictEffect ?? null,
    damagesEffect: testimony && hasDamages ? testimony.damagesEffect : null,
    stuck: testimony?.stuck ?? null,
    inconsistencies: sortByTime(verifyQuotes(quoteIndex, testimony?.inconsistencies ?? [])),
    winBack: testimony?.winBack ?? null,
  };
}
