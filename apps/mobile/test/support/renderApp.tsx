import { join } from "node:path";

import { AppProvider } from "@empanel/app/AppProvider";
import { startRuntime } from "@empanel/app/state/runtime";
import { FakePhone } from "@empanel/dev/fakes/FakePhone";
import { SUBSCRIBED_ACCOUNT } from "@empanel/dev/fixtures/accounts";
import { generateCannedResult } from "@empanel/dev/fixtures/cannedResults";
import { createCompletedAnalysis, createDraft } from "@empanel/dev/fixtures/libraryEntries";
import { BUILT_IN_PERSONAS, DEFAULT_ANALYSIS_SETUP } from "@empanel/shared";
import { act, configure, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { activePlayers } from "./fakeVideo";

const ROUTE_DIRECTORY = join(__dirname, "../../app");

// In fake time.
configure({ asyncUtilTimeout: 10_000 });

/** Returns a runtime on a new phone, through which a test stores data before the app launches. */
export async function preparePhone({ account = SUBSCRIBED_ACCOUNT, hasConsented = true } = {}) {
  jest.useRealTimers();
  const phone = new FakePhone();
  const runtime = await startRuntime(phone);
  if (account) {
    phone.backend.account = account;
    await runtime.userStore.startSession(phone.backend.createSession());
  }
  await runtime.userStore.updatePreferences({ hasConsented });
  return runtime;
}

export async function addCompletedAnalysis(
  runtime,
  { title = "Ruiz opening", ...setupOverrides } = {},
) {
  const setup = { ...DEFAULT_ANALYSIS_SETUP, partySide: "plaintiff", ...setupOverrides };
  const result = await generateCannedResult({ setup, personas: BUILT_IN_PERSONAS.slice(0, 5) });
  return createCompletedAnalysis(runtime, result, { ...setup, title });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app with its real routes, and returns the phone. */
export async function launchApp({ services }, initialUrl = "/") {
  renderRouter(ROUTE_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppProvider services={services}>{children}</AppProvider>,
  });
  await advanceTime(100);
  return services;
}

export async function launchJuryBuilder(runtime) {
  return launchApp(runtime, `/analysis/${await createDraft(runtime)}/jury`);
}

export async function launchResults(setupOverrides) {
  const runtime = await preparePhone();
  const { analysis } = await addCompletedAnalysis(runtime, setupOverrides);
  return launchApp(runtime, `/analysis/${analysis.id}/results`);
}

export async function pressControl(name, role = "button") {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
  await advanceTime(100);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function expectText(text) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

export function listJurorCards() {
  return screen.findAllByLabelText(/strength \d of 5/);
}

export function getPlayer() {
  return [...activePlayers].at(-1);
}
