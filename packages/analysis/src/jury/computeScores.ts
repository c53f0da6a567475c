import type { JurorResult, ScoreCategory, Scores } from "@empanel/shared";

import { computeMean } from "../statistics";

type RatedResult = Pick<JurorResult, "categoryRatings">;

/** Scales the ratings before averaging them, so that a mean ending in .5 is exact. */
function computeCategoryScore(jurorResults: RatedResult[], category: ScoreCategory): number {
  return Math.round(
    computeMean(jurorResults.map((result) => result.categoryRatings[category] * 10)),
  );
}

export function computeScores(jurorResults: RatedResult[]): Scores {
  const categoryScores = {
    clarity: computeCategoryScore(jurorResults, "clarity"),
    persuasion: computeCategoryScore(jurorResults, "persuasion"),
    credibility: computeCategoryScore(jurorResults, "credibility"),
    engagement: computeCategoryScore(jurorResults, "engagement"),
  };
  return { ...categoryScores, overall: Math.round(computeMean(Object.values(categoryScores))) };
}
