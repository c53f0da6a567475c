import {
  type AnalysisResult,
  type AnalysisSetup,
  getLeanAlignment,
  type JurorResult,
  type Lean,
  type LeanAlignment,
  type Moment,
  type Persona,
  type TranscriptSegment,
} from "@empanel/shared";

/** A line that swayed a juror counts in the direction of that juror's lean. */
const SWAY_CHANGES: Record<LeanAlignment, number> = { supporting: 1, undecided: 0, opposing: -1 };

export interface Reaction extends Moment {
  persona: Persona;
  /** 1, 0 or -1. */
  trustChange: number;
}

export interface TrustPoint {
  reaction: Reaction;
  /** The sum of `trustChange` up to and including `reaction`. */
  level: number;
}

export interface SegmentReactions {
  segment: TranscriptSegment;
  reactions: Reaction[];
  netTrustChange: number;
}

type TrustSetup = Pick<AnalysisSetup, "partySide" | "trialPhase">;

function getSwayChange(lean: Lean, { partySide, trialPhase }: TrustSetup): number {
  // On cross the witness may belong to either side, so a lean implies no change in trust.
  return trialPhase === "cross" ? 0 : SWAY_CHANGES[getLeanAlignment(lean, partySide)];
}

/** Lists the moments of `jurorResults` in time order. */
export function listReactions(jurorResults: JurorResult[], setup: TrustSetup): Reaction[] {
  return jurorResults
    .flatMap(({ moments, lean, personaSnapshot }) => {
      const changes = {
        trustUp: 1,
        trustDown: -1,
        note: 0,
        sway: getSwayChange(lean, setup),
      };
      return moments.map((moment) => ({
        ...moment,
        persona: personaSnapshot,
        trustChange: changes[moment.effect],
      }));
    })
    .sort((first, second) => first.timeSec - second.timeSec);
}

export function computeTrustTimeline(reactions: Reaction[]): TrustPoint[] {
  let level = 0;
  return reactions.map((reaction) => {
    level += reaction.trustChange;
    return { reaction, level };
  });
}

/** Returns the index of the last segment that starts by `timeSec`, or -1. */
export function findSegmentIndex(segments: TranscriptSegment[], timeSec: number): number {
  return segments.findLastIndex((segment) => segment.startSec <= timeSec);
}

/** Returns one entry per segment. A moment that was only seen belongs to no segment. */
export function groupReactionsBySegment(
  { transcript: { segments }, jurorResults }: AnalysisResult,
  setup: TrustSetup,
): SegmentReactions[] {
  const groups = segments.map((segment): SegmentReactions => ({
    segment,
    reactions: [],
    netTrustChange: 0,
  }));
  for (const reaction of listReactions(jurorResults, setup)) {
    const group = groups[findSegmentIndex(segments, reaction.timeSec)];
    if (!group || !reaction.quote) continue;
    group.reactions.push(reaction);
    group.netTrustChange += reaction.trustChange;
  }
  return groups;
}

/** Returns the line that gained the most trust, then the one that lost the most, where they exist. */
export function findExtremeMoments(groups: SegmentReactions[]): SegmentReactions[] {
  const groupsByMagnitude = [...groups].sort(
    (first, second) => Math.abs(second.netTrustChange) - Math.abs(first.netTrustChange),
  );
  const bestGroup = groupsByMagnitude.find((group) => group.netTrustChange > 0);
  const worstGroup = groupsByMagnitude.find((group) => group.netTrustChange < 0);
  return [bestGroup, worstGroup].filter((group) => group !== undefined);
}
