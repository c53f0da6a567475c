// Guides from public speaking practice. None has been validated in a courtroom.

/** In words per minute. */
export const PACE_GUIDE = { min: 120, max: 165, flagBelow: 105, flagAbove: 185, windowSec: 30 };
/** In semitones. */
export const PITCH_DEVIATION_GUIDE = { min: 2, max: 4 };
export const PAUSE_GUIDE = { maxInsideSentenceSec: 2, maxSec: 4 };
export const FILLER_GUIDE = { harmlessPerMinute: 5, priorityPerMinute: 10 };
export const ANSWER_DELAY_GUIDE = { maxSec: 3, maxMedianMultiple: 2 };

export type PitchClass = "flat" | "conversational" | "animated";

export function classifyPitchDeviation(deviationSemitones: number): PitchClass {
  if (deviationSemitones < PITCH_DEVIATION_GUIDE.min) return "flat";
  return deviationSemitones > PITCH_DEVIATION_GUIDE.max ? "animated" : "conversational";
}
