import { generateCannedResult } from "@empanel/dev/fixtures/cannedResults";
import { createCompletedAnalysis } from "@empanel/dev/fixtures/libraryEntries";
import { createPreparedRecording } from "@empanel/dev/fixtures/preparedRecordings";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { startTestRuntime } from "../../../test/testRuntime";
import { createExportFileName, shareAnalysis } from "./shareAnalysis";

const MARKUP_TEXT = "<script>A & B/C</script> ⚖️ שלום";
const openingResult = await generateCannedResult();
const markupResult = await generateCannedResult({
  recording: createPreparedRecording([{ startSec: 0, endSec: 5, text: MARKUP_TEXT }]),
});

async function exportAnalysis(format, result = openingResult, input = {}) {
  const runtime = await startTestRuntime();
  await shareAnalysis(
    runtime.services,
    await createCompletedAnalysis(runtime, result, input),
    format,
  );
  return runtime.services.sharedFiles[0];
}

describe.each(["pdf", "text"])("the %s export", (format) => {
  it.each([
    ["a rewrite", "The evidence will show that people at Northgate knew"],
    ["a juror's timestamp", "02:15"],
    ["an objection risk", "Golden rule"],
    ["delivery measures", "words/min"],
    ["the simulation notice", "simulated by AI"],
  ])("contains %s", async (_name, expectedText) => {
    expect((await exportAnalysis(format)).content).toContain(expectedText);
  });

  it("omits the case notes", async () => {
    expect(
      (await exportAnalysis(format, openingResult, { caseNotes: "MARKER" })).content,
    ).not.toContain("MARKER");
  });
});

it("keeps markup in a title and in quotes as text", async () => {
  const { content } = await exportAnalysis("pdf", markupResult, { title: MARKUP_TEXT });

  expect(content).toContain("&lt;script&gt;A &amp; B/C&lt;/script&gt; ⚖️ שלום");
  expect(content).not.toContain("<script>");
});

it("names a shared recording after the title", async () => {
  expect((await exportAnalysis("recording")).fileName).toBe("Ruiz opening.mp4");
});

describe("createExportFileName", () => {
  it.each([
    [MARKUP_TEXT, "script A & B C script ⚖️ שלום.pdf"],
    ["../../library", "library.pdf"],
    ["???", "Empanel report.pdf"],
  ])("converts %j to %j", (title, expected) => {
    expect(createExportFileName(title, "pdf")).toBe(expected);
  });

  it("returns one visible path component for any title", () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary", minLength: 100 })), (title) => {
        expect(createExportFileName(title, "pdf")).toMatch(/^[^./\\][^/\\]{0,59}\.pdf$/u);
      }),
    );
  });
});
