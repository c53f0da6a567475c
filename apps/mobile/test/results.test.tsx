import * as jurySplit from "@empanel/app/state/results/jurySplit";
import { generateCannedResult } from "@empanel/dev/fixtures/cannedResults";
import { createCompletedAnalysis } from "@empanel/dev/fixtures/libraryEntries";
import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { activePlayers } from "./support/fakeVideo";
import {
  expectText,
  fillField,
  getPlayer,
  launchApp,
  launchResults,
  preparePhone,
  pressControl,
} from "./support/renderApp";

describe("the player seeks to", () => {
  it.each([
    ["a weak line", [/Um, I think the evidence/], 34],
    ["a timeline point", [/Walt Brennan/, "Swayed at 02:15"], 135],
    ["the best moment", [/Best moment/], 40],
    ["a transcript line", ["Transcript", /This is a negligence action/], 4],
    ["a delivery finding", ["Delivery", /“Um”/], 34],
    ["an objection risk", ["Objections", /Put yourself in her shoes/], 135],
  ])("%s", async (_name, controlNames, expectedSec) => {
    await launchResults();

    for (const name of controlNames) await pressControl(name);

    expect(Math.floor(getPlayer().currentTime)).toBe(expectedSec);
  });
});

describe("a juror card", () => {
  it("has no body language for an audio-only recording", async () => {
    await launchResults();

    await pressControl(/Walt Brennan/);
    await expectText("What I heard");

    expect(screen.queryByText("What I saw")).toBeNull();
  });

  it("shows the testimony answers", async () => {
    await launchResults({ mode: "testimony" });

    await pressControl(/Walt Brennan/);

    for (const label of [
      "What I believed",
      "Effect on damages",
      "Inconsistencies I caught",
      "What would win me back",
    ])
      await expectText(label);
  });

  it("marks a clamped time", async () => {
    const runtime = await preparePhone();
    const result = await generateCannedResult();
    result.jurorResults[0].moments[0].isTimeClamped = true;
    const { analysis } = await createCompletedAnalysis(runtime, result);
    await launchApp(runtime, `/analysis/${analysis.id}/results`);

    await pressControl(/Walt Brennan/);

    await expectText("Approximate time");
  });
});

describe("the transcript", () => {
  beforeEach(async () => {
    await launchResults();
    await pressControl("Transcript");
  });

  it("follows playback", async () => {
    await pressControl("Play");

    await act(async () => getPlayer().emit("timeUpdate", { currentTime: 5 }));

    expect(screen.getByRole("button", { name: /This is a negligence action/ })).toBeSelected();
  });

  it("finds a line, with the jurors who reacted to it", async () => {
    await fillField("Search the transcript", "SHOES");

    expect(await screen.findByRole("button", { name: /in her shoes/ })).toHaveTextContent(
      /Walt Brennan.*Marisol Vega.*Dennis Okafor/,
    );
  });
});

it("explains a category score", async () => {
  await launchResults();

  await pressControl(/^Credibility score/);

  await expectText(/Exact details earned trust/);
});

it("names the witness's answers to fix first", async () => {
  await launchResults({ mode: "testimony" });

  await pressControl("Consultant", "tab");

  await expectText("Answers to fix first");
});

it("flags the witness's slow answer", async () => {
  await launchResults({ mode: "testimony" });

  await pressControl("Delivery");

  await expectText("Answered after 4.2 s");
});

it("shows each juror's open question", async () => {
  await launchResults();

  await pressControl("Takeaways");

  expect(await screen.findAllByText("Still wondering")).toHaveLength(5);
});

it("keeps the attorney's material out of the client view", async () => {
  await launchResults({ title: "MARKER", caseNotes: "MARKER" });

  await pressControl("Client View");
  await expectText("Where 5 jurors stood");

  expect(screen.queryAllByText(/MARKER|Try instead|without hedging/)).toEqual([]);
});

it("releases the player before a new take", async () => {
  await launchResults();

  await pressControl("Try Again");

  expect(activePlayers.size).toBe(0);
});

it("lets a sheet take the hardware back button, on Android only", async () => {
  await launchResults();
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");

  await pressControl("Export");

  const isHandled = await act(async () =>
    addEventListener.mock.calls.some(([, handleBackPress]) => handleBackPress()),
  );
  expect(isHandled).toBe(Platform.OS === "android");
});

it("offers a way back from a screen that crashes", async () => {
  const consoleSpy = jest.spyOn(console, "error").mockImplementation(() => {});
  const splitSpy = jest.spyOn(jurySplit, "computeJurySplit").mockImplementation(() => {
    throw new Error("render failed");
  });
  await launchResults();

  await pressControl("Back to Library");

  await expectText("Complete");
  splitSpy.mockRestore();
  consoleSpy.mockRestore();
});
