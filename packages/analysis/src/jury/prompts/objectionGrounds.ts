import type { AnalysisSetup } from "@empanel/shared";

import { isCriminalCase } from "../rehearsal";

/** Lists the grounds of objection that can apply to the attorney's lines under `setup`. */
export function listObjectionGrounds({ mode, partySide, trialPhase }: AnalysisSetup): string[] {
  const grounds = [
    "Golden rule: asking jurors to put themselves in a party's position",
    "Vouching: counsel's personal belief in the case or in a witness",
    "Appeal to prejudice or to the jurors' self-interest",
  ];
  if (trialPhase === "opening") {
    grounds.push("Argument in opening: urging conclusions instead of previewing evidence");
  }
  if (partySide === "prosecution") {
    grounds.push(
      "Comment on the defendant's silence",
      "Shifting the burden: implying that the defendant must prove or explain anything",
    );
  }
  if (!isCriminalCase(partySide)) {
    grounds.push("Mention of liability insurance, settlement talks or later repairs");
  }
  if (mode === "testimony") {
    grounds.push("Compound question", "Assuming facts not in evidence");
  }
  if (trialPhase === "direct") grounds.push("Leading on a disputed fact");
  if (trialPhase === "cross") grounds.push("Arguing with the witness");
  return grounds;
}
