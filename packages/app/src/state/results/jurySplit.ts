import {
  getLeanAlignment,
  type JurorResult,
  type Lean,
  type LeanAlignment,
  LEANS_BY_PARTY_SIDE,
  type PartySide,
} from "@empanel/shared";

const ALIGNMENTS: LeanAlignment[] = ["supporting", "undecided", "opposing"];

export interface JuryGroup {
  alignment: LeanAlignment;
  lean: Lean;
  jurorCount: number;
}

export function computeJurySplit(jurorResults: JurorResult[], partySide: PartySide): JuryGroup[] {
  return ALIGNMENTS.map((alignment) => ({
    alignment,
    lean: LEANS_BY_PARTY_SIDE[partySide][alignment],
    jurorCount: jurorResults.filter(({ lean }) => getLeanAlignment(lean, partySide) === alignment)
      .length,
  }));
}
