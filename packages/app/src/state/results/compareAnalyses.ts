import { getLeanAlignment, type JurorResult, type PriorityFollowUp } from "@empanel/shared";

import type { CompletedAnalysis } from "../library/analyses";

export type JurorChange = "leanChanged" | "strengthIncreased" | "strengthDecreased" | "unchanged";
export type SetupDifference = "panel" | "mode" | "partySide" | "model";

export interface JurorPair {
  before: JurorResult;
  after: JurorResult;
  change: JurorChange;
}

export interface Comparison {
  before: CompletedAnalysis;
  after: CompletedAnalysis;
  isSameSeries: boolean;
  /** The jurors on both panels, with changed leans first. */
  jurorPairs: JurorPair[];
  /** The jurors on only one of the panels. */
  unpairedJurors: JurorResult[];
  differences: SetupDifference[];
  /** Empty unless `after` was started from `before` with Try Again. */
  followUps: PriorityFollowUp[];
}

function pairJurors(before: CompletedAnalysis, after: CompletedAnalysis): JurorPair[] {
  function classifyChange(beforeJuror: JurorResult, afterJuror: JurorResult): JurorChange {
    // Alignments are compared, because "favourable" and "plaintiff" can mean the same side.
    const hasSameAlignment =
      getLeanAlignment(beforeJuror.lean, before.analysis.partySide) ===
      getLeanAlignment(afterJuror.lean, after.analysis.partySide);
    const hasUnnamedSide = [before, after].some(({ analysis }) => analysis.partySide === "none");
    const hasSameLean = hasUnnamedSide ? hasSameAlignment : beforeJuror.lean === afterJuror.lean;
    if (!hasSameLean) return "leanChanged";
    if (afterJuror.leanStrength === beforeJuror.leanStrength) return "unchanged";
    return afterJuror.leanStrength > beforeJuror.leanStrength
      ? "strengthIncreased"
      : "strengthDecreased";
  }

  const pairs = after.result.jurorResults.flatMap((afterJuror) => {
    const beforeJuror = before.result.jurorResults.find(
      ({ personaId }) => personaId === afterJuror.personaId,
    );
    return beforeJuror
      ? [
          {
            before: beforeJuror,
            after: afterJuror,
            change: classifyChange(beforeJuror, afterJuror),
          },
        ]
      : [];
  });
  return [
    ...pairs.filter((pair) => pair.change === "leanChanged"),
    ...pairs.filter((pair) => pair.change !== "leanChanged"),
  ];
}

/** The older of the two analyses becomes `before`. */
export function compareAnalyses(first: CompletedAnalysis, second: CompletedAnalysis): Comparison {
  const [before, after] =
    first.analysis.createdAt <= second.analysis.createdAt ? [first, second] : [second, first];
  const jurorPairs = pairJurors(before, after);
  const unpairedJurors = [...before.result.jurorResults, ...after.result.jurorResults].filter(
    ({ personaId }) => !jurorPairs.some((pair) => pair.after.personaId === personaId),
  );

  const differences: SetupDifference[] = [];
  if (unpairedJurors.length > 0) differences.push("panel");
  if (before.analysis.mode !== after.analysis.mode) differences.push("mode");
  if (before.analysis.partySide !== after.analysis.partySide) differences.push("partySide");
  if (
    before.result.modelId !== after.result.modelId ||
    before.result.promptVersion !== after.result.promptVersion
  )
    differences.push("model");

  const isDirectRetake = after.analysis.parentAnalysisId === before.analysis.id;
  return {
    before,
    after,
    isSameSeries: before.analysis.seriesId === after.analysis.seriesId,
    jurorPairs,
    unpairedJurors,
    differences,
    followUps: isDirectRetake ? after.result.consultantReport.priorityFollowUps : [],
  };
}
