import { expect, it } from "vitest";

import { computeScores } from "./computeScores";

const scores = computeScores([
  { categoryRatings: { clarity: 7, persuasion: 4, credibility: 10, engagement: 0 } },
  { categoryRatings: { clarity: 7, persuasion: 5, credibility: 10, engagement: 1 } },
  { categoryRatings: { clarity: 6, persuasion: 4, credibility: 10, engagement: 5 } },
]);

it("scales each category's mean rating to 100", () => {
  expect(scores).toMatchObject({ clarity: 67, persuasion: 43, credibility: 100, engagement: 20 });
});

it("rounds the mean of the four categories", () => {
  expect(scores.overall).toBe(58);
});
