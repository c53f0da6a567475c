import { saveCustomPersona } from "@empanel/app/state/library/personas";
import { FAKE_SIGN_IN_CODE } from "@empanel/dev/fakes/FakeBackend";
import { FREE_ACCOUNT } from "@empanel/dev/fixtures/accounts";
import { VALID_TEST_API_KEY } from "@empanel/dev/model/apiErrors";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  addCompletedAnalysis,
  advanceTime,
  expectText,
  fillField,
  getPlayer,
  launchApp,
  launchJuryBuilder,
  launchResults,
  listJurorCards,
  preparePhone,
  pressControl,
} from "./support/renderApp";

async function signInWithEmail() {
  await pressControl("Continue with Email");
  await fillField("Email", "dana@firm.example");
  await pressControl("Send Code");
  await fillField("Code", FAKE_SIGN_IN_CODE);
  await pressControl("Sign In");
}

async function recordAndSubmit() {
  await pressControl("Record");
  await pressControl("Start Recording");
  await advanceTime(60_000);
  await pressControl("Stop Recording");
  await pressControl("Keep and Choose Jury");
  await expectText("5 selected");
  await pressControl("Send to the Jury");
}

it("acceptance 1: a fresh install, signed in, shows the empty Library and a New button", async () => {
  await launchApp(await preparePhone({ account: null }));

  await signInWithEmail();

  await expectText("No rehearsals yet – start your first");
  expect(screen.getByRole("button", { name: "New" })).toBeOnTheScreen();
});

it("acceptance 2: a free user gets five scores once, and then the subscribe prompt", async () => {
  await launchApp(await preparePhone({ account: FREE_ACCOUNT }));

  await pressControl("New");
  await recordAndSubmit();
  expect(await screen.findAllByLabelText(/score \d+ out of 100/)).toHaveLength(5);

  await act(async () => router.back());
  await pressControl("New");
  await recordAndSubmit();
  await expectText("Start Monthly Plan");
});

it("acceptance 3: a denied camera gets an explanation and a link to Settings", async () => {
  const phone = await launchApp(await preparePhone(), "/new");
  phone.missingPermission = "camera";
  const openSystemSettings = jest.spyOn(phone.device, "openSystemSettings");

  await pressControl("Record");
  await expectText("Camera access is off");
  await pressControl("Open Settings");

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it("acceptance 4: a quote at 02:15 seeks the player to 02:15", async () => {
  await launchResults();

  await pressControl(/Walt Brennan/);
  await pressControl(/Put yourself in her shoes/);

  expect(Math.floor(getPlayer().currentTime)).toBe(135);
});

it("acceptance 5: only testimony has the Questioning tab, and its jurors show trust moments", async () => {
  const runtime = await preparePhone();
  await addCompletedAnalysis(runtime, { title: "Opening" });
  await addCompletedAnalysis(runtime, { title: "Direct", mode: "testimony" });
  await launchApp(runtime);

  await pressControl("Direct");
  await pressControl(/Walt Brennan/);
  await expectText("Trust fell");
  expect(screen.getByRole("tab", { name: "Questioning" })).toBeOnTheScreen();

  await act(async () => router.back());
  await pressControl("Opening");
  await expectText("Consultant");
  expect(screen.queryByRole("tab", { name: "Questioning" })).toBeNull();
});

it("acceptance 6: Try Again leads to Compare, which highlights changed minds", async () => {
  await launchResults();

  await pressControl("Try Again");
  await recordAndSubmit();

  await expectText("4 of 5 jurors moved");
  expect(screen.getAllByText("Changed their mind")).toHaveLength(4);
});

it("acceptance 7: Add Jurors offers the other 9 and a custom juror, and adding 3 makes 8", async () => {
  const runtime = await preparePhone();
  const { analysis } = await addCompletedAnalysis(runtime);
  await saveCustomPersona(runtime.database, "custom", {
    name: "Juror No. 7",
    background: "Nurse",
    worldview: "Careful",
  });
  await launchApp(runtime, `/analysis/${analysis.id}/results`);

  await pressControl("Add Jurors");
  expect(await screen.findAllByRole("checkbox")).toHaveLength(10);
  for (const name of [/Ray Kowalski/, /Theo Marsh/, /Juror No. 7/])
    await pressControl(name, "checkbox");
  await pressControl("Send to the Jury");

  expect(await listJurorCards()).toHaveLength(8);
});

it("acceptance 8: a subscriber's 50-minute import is rejected with its length", async () => {
  const phone = await launchApp(await preparePhone(), "/new");
  phone.pickedFile = phone.recordingStore.addFile("picked/closing.mov", { durationSec: 3012 });

  await pressControl("Import File");

  await expectText("This recording is 50:12 long. Your plan allows up to 45 minutes.");
});

it("acceptance 9: a submission in airplane mode waits, and completes on reconnection", async () => {
  const phone = await launchJuryBuilder(await preparePhone());
  phone.disconnectNetwork();

  await pressControl("Send to the Jury");
  await expectText("Waiting for connection");
  phone.reconnectNetwork();

  expect(await listJurorCards()).toHaveLength(5);
});

it("acceptance 10: a valid API key runs the analysis and leaves the monthly counter unchanged", async () => {
  const phone = await launchJuryBuilder(await preparePhone());
  await act(async () => router.push("/api-key"));
  await fillField("Anthropic API key", VALID_TEST_API_KEY);
  await pressControl("Test and Save");
  await act(async () => router.back());

  await expectText("Billed to your Anthropic account");
  await pressControl("Send to the Jury");

  await expectText(/Used [\d,]+ tokens/);
  expect(phone.backend.account.analysesThisPeriod).toBe(0);
});

it("acceptance 11: Export PDF shares a file with the scores and priorities", async () => {
  const phone = await launchResults();

  await pressControl("Export");
  await pressControl(/PDF Report/);

  expect(phone.sharedFiles).toEqual([
    {
      fileName: "Ruiz opening.pdf",
      content: expect.stringMatching(/>51<.*Overall[^]*Say the key fact without hedging/),
    },
  ]);
});

it("acceptance 12: Delete All Data empties the Library, removes the key and signs out", async () => {
  const runtime = await preparePhone();
  await addCompletedAnalysis(runtime);
  await runtime.userStore.saveApiKey(VALID_TEST_API_KEY);
  const phone = await launchApp(runtime, "/settings");

  await pressControl("Delete All Data");
  await fillField("Type DELETE to confirm", "DELETE");
  await pressControl("Delete Everything");
  expect(phone.secrets.size).toBe(0);

  await signInWithEmail();
  await expectText("No rehearsals yet – start your first");
});
