import type { AnalysisSetup, PartySide, PreparedRecording, SampledFrame } from "@empanel/shared";

/** Everything that a juror perceives. */
export interface Rehearsal {
  setup: AnalysisSetup;
  recording: PreparedRecording;
  /** Empty for an audio-only recording. */
  frames: SampledFrame[];
}

export function isCriminalCase(partySide: PartySide): boolean {
  return partySide === "prosecution" || partySide === "criminalDefense";
}
