import { generateCannedResult } from "@empanel/dev/fixtures/cannedResults";
import { createCompletedAnalysis, createDraft } from "@empanel/dev/fixtures/libraryEntries";
import { BUILT_IN_PERSONAS, DEFAULT_ANALYSIS_SETUP } from "@empanel/shared";
import { beforeEach, describe, expect, it, vi } from "vitest";

import { listLibrary, restartRuntime, startTestRuntime } from "../../../test/testRuntime";
import { getErrorMessage } from "../../text/errorMessages";
import { deleteAllData, deleteAnalysis } from "../deletion";
import { findAnalysisDetails } from "./analyses";
import { importRecording, saveTake } from "./drafts";
import { deleteCustomPersona, listPersonas, saveCustomPersona } from "./personas";
import { buildSeriesLines, listProgressEntries } from "./progress";

const DRAFT_INPUT = { ...DEFAULT_ANALYSIS_SETUP, title: "Closing", parentAnalysisId: null };
const result = await generateCannedResult();

let runtime, store;
beforeEach(async () => {
  runtime = await startTestRuntime();
  store = runtime.services.recordingStore;
});

describe("search", () => {
  it.each([
    ["MUNOZ", ["Muñoz v. O’Neil"]],
    [" muñoz ", ["Muñoz v. O’Neil"]],
    ["o'neil", ["Muñoz v. O’Neil"]],
    ["%", ["100% liable"]],
    ["_", ["take_2"]],
  ])("for %j finds %j", async (searchText, expectedTitles) => {
    for (const title of ["Muñoz v. O’Neil", "100% liable", "take_2"])
      await createDraft(runtime, { title });

    expect((await listLibrary(runtime, { searchText })).map(({ title }) => title)).toEqual(
      expectedTitles,
    );
  });
});

describe("import", () => {
  function importFile(name, properties) {
    return importRecording(runtime, DRAFT_INPUT, store.addFile(`picked/${name}`, properties), 600);
  }

  it.each(["IMG_0042.MOV", "Plaidoirie finale é v1.2.m4a"])("accepts %s", async (name) => {
    await importFile(name);

    expect(await listLibrary(runtime)).toMatchObject([{ status: "draft" }]);
  });

  it.each([
    ["notes.pdf", {}, "type of file"],
    ["mp3", {}, "type of file"],
    ["empty.mp3", { sizeBytes: 0 }, "empty"],
    ["truncated.mp4", { probeErrorCode: "unreadable_media" }, "damaged or incomplete"],
    ["mute.mp4", { probeErrorCode: "no_audio_track" }, "no sound"],
    [
      "long.mp3",
      { durationSec: 725 },
      "This recording is 12:05 long. Your plan allows up to 10 minutes.",
    ],
  ])("names the cause of refusing %s", async (name, properties, expectedText) => {
    expect(await importFile(name, properties).catch(getErrorMessage)).toContain(expectedText);
  });

  it("keeps no copy of a refused file", async () => {
    await importFile("long.mp3", { durationSec: 725 }).catch(getErrorMessage);

    expect(await store.listLocalUris()).toEqual([]);
  });
});

describe("recovery at launch", () => {
  it("makes a draft of a playable take, with the setup that was being recorded", async () => {
    await runtime.userStore.updatePreferences({ pendingTake: DRAFT_INPUT });
    store.addFile("recorder/take.mov");

    await restartRuntime(runtime);

    expect(await listLibrary(runtime)).toMatchObject([{ title: "Closing", status: "draft" }]);
  });

  it("recovers a take that could not be probed when it ended", async () => {
    vi.spyOn(store, "probeMedia").mockRejectedValueOnce(new Error("decoder unavailable"));
    await saveTake(runtime, DRAFT_INPUT, store.addFile("recorder/take.mov")).catch(getErrorMessage);

    await restartRuntime(runtime);

    expect(await listLibrary(runtime)).toHaveLength(1);
  });

  it.each([
    ["unreadable_media", 4, 1],
    ["unreadable_media", 5, 0],
    ["import_failed", 5, 1],
  ])(
    "after probe error %s at %i launches keeps %i files",
    async (probeErrorCode, launchCount, expectedCount) => {
      store.addFile("recorder/take.mov", { probeErrorCode });

      for (let launchIndex = 0; launchIndex < launchCount; launchIndex++)
        await restartRuntime(runtime);

      expect(store.files.size).toBe(expectedCount);
    },
  );

  it("does not duplicate a saved draft", async () => {
    await createDraft(runtime);

    await restartRuntime(runtime);

    expect(await listLibrary(runtime)).toHaveLength(1);
  });
});

describe("deletion", () => {
  it("removes the analysis's media", async () => {
    await deleteAnalysis(runtime, await createDraft(runtime));

    expect(store.files.size).toBe(0);
  });

  it("leaves no transcript in the database file", async () => {
    const { analysis } = await createCompletedAnalysis(runtime, result);

    await deleteAnalysis(runtime, analysis.id);

    expect(runtime.services.databaseFile.exportText()).not.toContain("forklift");
  });

  it("of a custom juror changes no earlier result", async () => {
    vi.useRealTimers();
    await saveCustomPersona(runtime.database, "custom", {
      name: "Juror 7",
      background: "Nurse",
      worldview: "Careful",
    });
    const personas = (await listPersonas(runtime.database)).slice(BUILT_IN_PERSONAS.length);
    const { analysis } = await createCompletedAnalysis(
      runtime,
      await generateCannedResult({ personas }),
    );

    await deleteCustomPersona(runtime.database, "custom");

    const details = await findAnalysisDetails(runtime.database, analysis.id);
    expect(details.result.jurorResults[0].personaSnapshot.name).toBe("Juror 7");
  });

  it("of all data works offline", async () => {
    await createDraft(runtime);
    runtime.services.disconnectNetwork();

    await deleteAllData(runtime);

    expect([
      store.files.size,
      runtime.services.secrets.size,
      runtime.userStore.getState().account,
    ]).toEqual([0, 0, null]);
  });
});

it("connects the takes of one rehearsal in the progress chart", async () => {
  async function addResult(overall, parentAnalysisId = null) {
    vi.advanceTimersByTime(1000);
    return createCompletedAnalysis(
      runtime,
      { ...result, scores: { ...result.scores, overall } },
      { parentAnalysisId },
    );
  }
  const { analysis: firstTake } = await addResult(50);
  await addResult(80);
  await addResult(65, firstTake.id);

  const lines = buildSeriesLines(
    await listProgressEntries(runtime.database, "presentation"),
    "overall",
  );

  expect(lines).toEqual([
    [
      { x: 0, y: 50 },
      { x: 2, y: 65 },
    ],
    [{ x: 1, y: 80 }],
  ]);
});
