import { expect, it } from "vitest";

import { computeJurySplit } from "./jurySplit";
import {
  computeTrustTimeline,
  findExtremeMoments,
  groupReactionsBySegment,
  listReactions,
} from "./trust";

const SETUP = { partySide: "plaintiff", trialPhase: "opening" };

function createJuror(name, lean, effectsByTime) {
  const moments = Object.entries(effectsByTime).map(([time, effect]) => ({
    timeSec: Number(time),
    quote: "words",
    effect,
  }));
  return { personaSnapshot: { name }, lean, moments };
}

const jurorResults = [
  createJuror("Ann", "plaintiff", { 0: "trustUp", 10: "sway", 20: "trustDown" }),
  createJuror("Bo", "defense", { 1: "note", 12: "trustUp", 21: "sway" }),
];
const result = {
  jurorResults,
  transcript: { segments: [0, 10, 20, 30].map((startSec) => ({ startSec })) },
};

it("accumulates the panel's trust, with a sway counted toward the juror's lean", () => {
  const timeline = computeTrustTimeline(listReactions(jurorResults, SETUP));

  expect(timeline.map((point) => point.level)).toEqual([1, 1, 2, 3, 2, 1]);
});

it("infers no trust change from a sway on cross", () => {
  expect(
    listReactions([createJuror("Ann", "plaintiff", { 0: "sway" })], {
      ...SETUP,
      trialPhase: "cross",
    }),
  ).toMatchObject([{ trustChange: 0 }]);
});

it("marks each transcript line with the jurors who reacted", () => {
  const names = groupReactionsBySegment(result, SETUP).map(({ reactions }) =>
    reactions.map(({ persona }) => persona.name).join(),
  );

  expect(names).toEqual(["Ann,Bo", "Ann,Bo", "Ann,Bo", ""]);
});

it("finds the best and the worst line", () => {
  expect(findExtremeMoments(groupReactionsBySegment(result, SETUP))).toMatchObject([
    { segment: { startSec: 10 }, netTrustChange: 2 },
    { segment: { startSec: 20 }, netTrustChange: -2 },
  ]);
});

it("finds no worst line when trust never fell", () => {
  expect(findExtremeMoments([{ netTrustChange: 0 }, { netTrustChange: 1 }])).toEqual([
    { netTrustChange: 1 },
  ]);
});

it("orders the jury's split from the attorney's side", () => {
  expect(
    computeJurySplit(jurorResults.slice(1), "civilDefense").map(
      ({ lean, jurorCount }) => `${jurorCount} ${lean}`,
    ),
  ).toEqual(["1 defense", "0 undecided", "0 plaintiff"]);
});
