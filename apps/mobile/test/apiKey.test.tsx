import { API_ERRORS, VALID_TEST_API_KEY } from "@empanel/dev/model/apiErrors";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  expectText,
  fillField,
  launchApp,
  launchJuryBuilder,
  preparePhone,
  pressControl,
} from "./support/renderApp";

async function prepareKeyHolder(options = { account: null }) {
  const runtime = await preparePhone(options);
  await runtime.userStore.saveApiKey(VALID_TEST_API_KEY);
  return runtime;
}

async function enterKeyFromOnboarding(apiKey) {
  const phone = await launchApp(await preparePhone({ account: null }));
  await pressControl("Use My Own API Key");
  await fillField("Anthropic API key", apiKey);
  await pressControl("Test and Save");
  return phone;
}

it("passes Onboarding with a key pasted with spaces and a line break", async () => {
  await enterKeyFromOnboarding(" sk-ant-test-\nvalid ");

  await expectText(/No rehearsals yet/);
});

it("does not store a key that fails its test", async () => {
  const phone = await enterKeyFromOnboarding("sk-ant-revoked");
  await expectText(/didn’t accept your API key/);

  expect(phone.secrets.size).toBe(0);
});

it("removes the key", async () => {
  const phone = await launchApp(await prepareKeyHolder(), "/api-key");

  await pressControl("Remove Key");

  expect(phone.secrets.size).toBe(0);
});

it("charges a subscriber's plan when the key is switched off", async () => {
  await launchJuryBuilder(await prepareKeyHolder({}));
  await act(async () => router.push("/api-key"));

  await act(async () =>
    fireEvent(screen.getByLabelText("Analyze with my key"), "valueChange", false),
  );
  await act(async () => router.back());

  await expectText(/Uses 1 analysis/);
});

it.each([
  [/didn’t accept your API key/, { error: API_ERRORS.invalidKey }],
  [/out of credit/, { error: API_ERRORS.noCredit }],
  [/spending limit/, { error: API_ERRORS.spendCap }],
  [/rate limit/, { error: API_ERRORS.rateLimit }],
  [/model Empanel uses isn’t available/, { error: API_ERRORS.unknownModel }],
  [/declined to review/, { stopReason: "refusal" }],
])("stays on Processing and says %s", async (expectedText, responsePlan) => {
  const phone = await launchJuryBuilder(await prepareKeyHolder());
  phone.messagesApi.planResponse = () => responsePlan;

  await pressControl("Send to the Jury");

  await expectText(expectedText);
});

describe("before recording", () => {
  async function launchWithSpeechSupport(speechSupport) {
    const runtime = await prepareKeyHolder();
    runtime.services.speechSupport = speechSupport;
    await launchApp(runtime, "/new");
  }

  it("says that the phone cannot transcribe offline", async () => {
    await launchWithSpeechSupport("speech_unsupported");

    await expectText(/can’t transcribe English offline/);
  });

  it("installs a missing language", async () => {
    await launchWithSpeechSupport("speech_language_missing");

    await pressControl("Install English");

    await waitFor(() => expect(screen.queryByText(/speech pack/)).toBeNull());
  });
});
