import { FREE_ACCOUNT } from "@empanel/dev/fixtures/accounts";
import { INITIAL_PROGRESS } from "@empanel/shared";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState } from "react-native";

import {
  advanceTime,
  expectText,
  fillField,
  launchApp,
  launchJuryBuilder,
  listJurorCards,
  preparePhone,
  pressControl,
} from "./support/renderApp";

let phone;

function emitAppState(state) {
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === "change") listener(state);
  }
}

describe("New Analysis", () => {
  beforeEach(async () => {
    phone = await launchApp(await preparePhone({ account: FREE_ACCOUNT }), "/new");
  });

  it("refuses notes over 2,000 characters", async () => {
    await fillField("Case notes", "a".repeat(2001));
    await pressControl("Record");

    await expectText("Use 2,000 characters or fewer.");
  });

  it("asks before discarding typed text", async () => {
    await fillField("Case notes", "The alarm was reported.");

    await act(async () => router.back());

    await expectText("Discard what you typed?");
  });

  it("requires the witness's consent", async () => {
    await pressControl("Witness Testimony", "tab");
    await pressControl("Record");

    await expectText(/Confirm that the witness agreed/);
  });

  it("sends the setup of a video from Photos", async () => {
    phone.pickedFile = phone.recordingStore.addFile("picked/IMG_1.MOV", { kind: "video" });
    await pressControl("Prosecution", "radio");
    await fillField("The other side’s argument", "Mistaken identity.");

    await pressControl("Photos");
    await pressControl("Send to the Jury");
    await listJurorCards();

    expect(phone.backend.submissions[0].analysisRequest.setup).toMatchObject({
      partySide: "prosecution",
      opposingArgument: "Mistaken identity.",
    });
  });

  describe("the Recorder", () => {
    async function recordFor(durationMs) {
      await pressControl("Record");
      await pressControl("Start Recording");
      await advanceTime(durationMs);
    }

    it("shows the witness hint", async () => {
      await pressControl("Witness Testimony", "tab");
      await pressControl(/witness has agreed/, "checkbox");
      await pressControl("Record");

      await expectText(/Camera on witness/);
    });

    it("checks a denied permission again on return to the app", async () => {
      phone.missingPermission = "microphone";
      await pressControl("Record");
      await expectText("Microphone access is off");

      phone.missingPermission = null;
      await act(async () => ["background", "active"].forEach(emitAppState));

      await expectText("Start Recording");
    });

    it("reports low storage beforehand", async () => {
      phone.recordingStore.freeBytes = 460_000_000;
      await pressControl("Record");

      await expectText(/room for about 3 minutes/);
    });

    it("keeps the screen awake", async () => {
      await recordFor(1000);

      expect(phone.screenWakeLockCount).toBe(1);
    });

    it("warns in the last minute", async () => {
      await recordFor(545_000);

      await expectText(/Less than a minute left/);
    });

    it("saves the take at the plan's limit", async () => {
      await recordFor(601_000);

      await expectText(/reached its time limit/);
    });

    it("saves the take when the user goes back during it", async () => {
      await recordFor(5000);

      await act(async () => router.back());

      await expectText(/Saved as a draft/);
    });

    it("keeps one file after a retake", async () => {
      await recordFor(5000);
      await pressControl("Stop Recording");

      for (const label of ["Retake", "Delete and Retake", "Start Recording", "Stop Recording"])
        await pressControl(label);
      await expectText(/Saved as a draft/);

      expect(phone.recordingStore.files.size).toBe(1);
    });
  });
});

describe("Jury Builder", () => {
  beforeEach(async () => {
    phone = await launchJuryBuilder(await preparePhone());
  });

  async function createCustomJuror() {
    await pressControl("Create Custom Juror");
    for (const label of ["Name", "Background", "Worldview"]) await fillField(label, "Juror No. 7");
    await pressControl("Save");
  }

  it.each([
    ["Delivery Check", /Sam Delacroix/, "2 selected"],
    ["Full Box", /Sam Delacroix/, "13 selected"],
  ])("cannot submit %s toggled with %s", async (presetName, jurorName, countText) => {
    await pressControl(presetName, "radio");
    await pressControl(jurorName, "checkbox");
    await expectText(countText);

    expect(screen.getByRole("button", { name: "Send to the Jury" })).toBeDisabled();
  });

  it("edits a custom juror", async () => {
    await createCustomJuror();

    await pressControl("About Juror No. 7");
    await pressControl("Edit");
    await fillField("Name", "The foreperson");
    await pressControl("Save");

    await expectText("The foreperson");
  });

  it("deselects a deleted custom juror", async () => {
    await createCustomJuror();
    await pressControl(/Juror No. 7/, "checkbox");

    for (const label of ["About Juror No. 7", "Delete", "Delete Juror"]) await pressControl(label);

    await expectText("5 selected");
  });

  describe("Processing", () => {
    async function submitWithStatus(jobStatus) {
      phone.backend.jobStatusOverride = jobStatus;
      await pressControl("Send to the Jury");
    }

    it("shows jurors as they finish", async () => {
      await submitWithStatus({
        status: "processing",
        progress: {
          stage: "jurors",
          preparedFraction: 1,
          finishedPersonaIds: ["skeptic", "empath"],
        },
      });

      await expectText("2 of 5 finished");
    });

    it("returns to the draft on cancel", async () => {
      await submitWithStatus({ status: "processing", progress: INITIAL_PROGRESS });

      await pressControl("Cancel Analysis");

      await expectText("Review Recording");
    });

    it("completes on Retry after a failure", async () => {
      await submitWithStatus({
        status: "failed",
        error: { code: "invalid_model_output", message: "" },
      });
      await expectText("The analysis didn’t finish");
      phone.backend.jobStatusOverride = null;

      await pressControl("Retry");

      expect(await listJurorCards()).toHaveLength(5);
    });

    it("continues after the user leaves", async () => {
      await submitWithStatus(null);

      await act(async () => router.back());

      await expectText("Complete");
    });
  });
});

it("offers the last panel again", async () => {
  const runtime = await preparePhone();
  await runtime.userStore.updatePreferences({
    lastPersonaIds: ["skeptic", "watchdog", "survivor", "mediator"],
  });

  await launchJuryBuilder(runtime);

  expect(await screen.findByRole("radio", { name: "Last Panel" })).toBeChecked();
});
