import { createDraft } from "@empanel/dev/fixtures/libraryEntries";
import { screen, waitFor } from "@testing-library/react-native";

import {
  addCompletedAnalysis,
  expectText,
  fillField,
  launchApp,
  preparePhone,
  pressControl,
} from "./support/renderApp";

let runtime;
beforeEach(async () => {
  runtime = await preparePhone();
  await addCompletedAnalysis(runtime, { title: "Muñoz opening" });
  await addCompletedAnalysis(runtime, { title: "Ruiz direct", mode: "testimony" });
});

function expectTitles(titles) {
  return waitFor(() => {
    const labels = screen
      .getAllByLabelText(/^Actions for/)
      .map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(titles.map((title) => `Actions for ${title}`));
  });
}

it("searches by title", async () => {
  await launchApp(runtime);

  await fillField("Search by title", "munoz");

  await expectTitles(["Muñoz opening"]);
});

it("filters by mode", async () => {
  await launchApp(runtime);

  await pressControl("Testimony", "radio");

  await expectTitles(["Ruiz direct"]);
});

it("renames an analysis", async () => {
  await launchApp(runtime);

  await pressControl("Actions for Ruiz direct");
  await pressControl("Rename");
  await fillField("Title", "Elena, day two");
  await pressControl("Save");

  await expectText("Elena, day two");
});

it("deletes an analysis", async () => {
  await launchApp(runtime);

  for (const label of ["Actions for Ruiz direct", "Delete", "Delete Rehearsal"])
    await pressControl(label);

  await expectTitles(["Muñoz opening"]);
});

it("opens a draft in the Jury Builder", async () => {
  await createDraft(runtime, { title: "Closing" });
  await launchApp(runtime);

  await pressControl("Closing");

  await expectText("Send to the Jury");
});

it("compares two selected analyses of different modes", async () => {
  await launchApp(runtime);

  await pressControl("Select two to compare");
  await pressControl(/Muñoz/, "checkbox");
  await pressControl(/Ruiz/, "checkbox");
  await pressControl("Compare");

  await expectText(/One scores a presentation and the other scores a witness/);
});

it.each([
  ["Presentation", "Overall, oldest first: 51."],
  ["Witness Testimony", "Overall, oldest first: 59."],
])("charts the progress of mode %s alone", async (modeLabel, description) => {
  await launchApp(runtime, "/progress");

  await pressControl(modeLabel, "tab");

  expect(await screen.findByLabelText(description)).toBeOnTheScreen();
});
