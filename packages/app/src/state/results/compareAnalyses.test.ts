import { generateCannedResult } from "@empanel/dev/fixtures/cannedResults";
import { createCompletedAnalysis } from "@empanel/dev/fixtures/libraryEntries";
import { beforeEach, expect, it, vi } from "vitest";

import { startTestRuntime } from "../../../test/testRuntime";
import { deleteAnalysis } from "../deletion";
import { findAnalysisDetails } from "../library/analyses";
import { compareAnalyses } from "./compareAnalyses";

const earlierPriority = { title: "Slow down", reason: "", weakLine: "", rewrite: "", timeSec: 0 };
const result = await generateCannedResult({ earlierPriorities: [earlierPriority] });
const [skeptic, empath, analyst] = result.jurorResults;

let runtime;
beforeEach(async () => {
  runtime = await startTestRuntime();
});

function addAnalysis(input = {}, resultOverrides = {}) {
  vi.advanceTimersByTime(1000);
  return createCompletedAnalysis(runtime, { ...result, ...resultOverrides }, input);
}

function addRetake({ analysis }) {
  return addAnalysis({ parentAnalysisId: analysis.id });
}

it.each([
  ["plaintiff", "defense", 3, "leanChanged"],
  ["plaintiff", "plaintiff", 4, "strengthIncreased"],
  ["plaintiff", "plaintiff", 2, "strengthDecreased"],
  ["plaintiff", "plaintiff", 3, "unchanged"],
  ["civilDefense", "defense", 3, "leanChanged"],
  ["none", "favourable", 3, "unchanged"],
])(
  "from plaintiff 3, a take for side %s with lean %s %i is %s",
  async (partySide, lean, leanStrength, change) => {
    const before = await addAnalysis(
      { partySide: "plaintiff" },
      { jurorResults: [{ ...skeptic, lean: "plaintiff", leanStrength: 3 }] },
    );
    const after = await addAnalysis(
      { partySide },
      { jurorResults: [{ ...skeptic, lean, leanStrength }] },
    );

    expect(compareAnalyses(after, before).jurorPairs).toMatchObject([{ change }]);
  },
);

it("pairs only the jurors that different panels share", async () => {
  const comparison = compareAnalyses(
    await addAnalysis({}, { jurorResults: [skeptic, empath] }),
    await addAnalysis({}, { jurorResults: [empath, analyst] }),
  );

  expect(comparison).toMatchObject({
    jurorPairs: [{ after: { personaId: "empath" } }],
    unpairedJurors: [skeptic, analyst],
    differences: ["panel"],
  });
});

it.each([
  ["mode", { mode: "testimony" }, {}],
  ["model", {}, { modelId: "another-model" }],
])("reports a different %s", async (difference, input, resultOverrides) => {
  expect(
    compareAnalyses(await addAnalysis(), await addAnalysis(input, resultOverrides)).differences,
  ).toEqual([difference]);
});

it("shows a third take's follow-ups against the second take only", async () => {
  const first = await addAnalysis();
  const second = await addRetake(first);
  const third = await addRetake(second);

  expect([first, second].map((take) => compareAnalyses(take, third).followUps.length)).toEqual([
    0, 1,
  ]);
});

it("keeps takes in one series after the original is deleted", async () => {
  const original = await addAnalysis();
  const retakes = [await addRetake(original), await addRetake(original)];

  await deleteAnalysis(runtime, original.analysis.id);

  const [second, third] = await Promise.all(
    retakes.map(({ analysis }) => findAnalysisDetails(runtime.database, analysis.id)),
  );
  expect(compareAnalyses(second, third)).toMatchObject({
    isSameSeries: true,
    after: { analysis: { takeNumber: 3, parentAnalysisId: null } },
  });
});
