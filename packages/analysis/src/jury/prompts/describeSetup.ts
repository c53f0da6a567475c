import type { AnalysisSetup, PartySide, TrialPhase } from "@empanel/shared";

import { wrapInTag } from "../../model/wrapInTag";
import { isCriminalCase } from "../rehearsal";

// The speaker is always named in the third person, because models flatter the person who asks.
const COUNSEL_NAMES: Record<PartySide, string> = {
  plaintiff: "plaintiff's counsel",
  civilDefense: "defense counsel",
  prosecution: "the prosecutor",
  criminalDefense: "defense counsel",
  none: "an attorney",
};

const PHASE_NAMES: Record<TrialPhase, string> = {
  opening: "an opening statement",
  closing: "a closing argument",
  direct: "a direct examination",
  cross: "a cross-examination",
  other: "a presentation",
};

export function isGeneralTalk({ mode, partySide, trialPhase }: AnalysisSetup): boolean {
  return mode === "presentation" && partySide === "none" && trialPhase === "other";
}

function describeEvent(setup: AnalysisSetup): string {
  const { mode, partySide, trialPhase } = setup;
  if (isGeneralTalk(setup)) {
    return "The recording is a presentation by one speaker. Its words show whether it belongs to a trial or to another occasion.";
  }
  if (mode === "presentation") {
    return `The recording is ${PHASE_NAMES[trialPhase]} by ${COUNSEL_NAMES[partySide]}.`;
  }
  // Attorneys often practice cross on their own witness, so `partySide` does not name the examiner.
  if (trialPhase === "cross") return `The recording is ${PHASE_NAMES.cross} of a witness.`;
  const examination = trialPhase === "direct" ? PHASE_NAMES.direct : "an examination";
  return `The recording is ${examination} of a witness by ${COUNSEL_NAMES[partySide]}.`;
}

function describeBurdenOfProof(partySide: PartySide): string {
  if (partySide === "none") return "";
  return isCriminalCase(partySide)
    ? "The case is criminal. The prosecution must prove guilt beyond a reasonable doubt, and the defendant need not prove anything."
    : "The case is civil. The plaintiff must show that the claim is more likely true than not.";
}

export function describeSetup(setup: AnalysisSetup): string {
  return [
    describeEvent(setup),
    describeBurdenOfProof(setup.partySide),
    setup.caseNotes &&
      `Background. It is not evidence, and the speaker gets no credit for it:\n${wrapInTag("case_notes", setup.caseNotes)}`,
    setup.opposingArgument
      ? `The other side's position:\n${wrapInTag("opposing_argument", setup.opposingArgument)}`
      : "No opposing view was presented. If this is a dispute, only one side has been heard.",
  ]
    .filter(Boolean)
    .join("\n\n");
}
