import { FREE_ACCOUNT, SUBSCRIBED_ACCOUNT } from "@empanel/dev/fixtures/accounts";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { FakeAppleButton } from "../../../dev/fakes/FakeAppleButton";
import {
  addCompletedAnalysis,
  expectText,
  fillField,
  launchApp,
  launchJuryBuilder,
  listJurorCards,
  preparePhone,
  pressControl,
} from "./support/renderApp";

describe("sign-in", () => {
  async function enterCode(code) {
    await launchApp(await preparePhone({ account: null }));
    await pressControl("Continue with Email");
    await fillField("Email", " Dana@Firm.Example ");
    await pressControl("Send Code");
    await fillField("Code", code);
    await pressControl("Sign In");
  }

  it("accepts a pasted code with spaces", async () => {
    await enterCode(" 123 456 ");

    await expectText(/No rehearsals yet/);
  });

  it("explains an incorrect code", async () => {
    await enterCode("000000");

    await expectText(/That code isn’t right/);
  });

  it("works with Apple", async () => {
    const runtime = await preparePhone({ account: null });
    runtime.services.appleSignIn = {
      Button: FakeAppleButton,
      requestCredential: async () => ({ identityToken: "token", nonce: "nonce" }),
    };
    await launchApp(runtime);

    await pressControl("Continue with Apple");

    await expectText(/No rehearsals yet/);
  });
});

describe("the Library stays readable", () => {
  let runtime;
  beforeEach(async () => {
    runtime = await preparePhone();
    await addCompletedAnalysis(runtime);
  });

  async function expectReadableResults() {
    await pressControl("Ruiz opening");
    expect(await listJurorCards()).toHaveLength(5);
  }

  it("while the backend never answers", async () => {
    runtime.services.backend.getAccount = () => new Promise(() => {});
    await launchApp(runtime);

    await expectReadableResults();
  });

  it("behind the sign-in screen that a 401 opens", async () => {
    runtime.services.backend.tokens.clear();
    await launchApp(runtime);
    await expectText("What’s your email?");

    await act(async () => router.back());

    await expectReadableResults();
  });

  it("after a lapse", async () => {
    runtime.services.backend.account = { ...SUBSCRIBED_ACCOUNT, isLapsed: true };
    await launchApp(runtime);

    await expectReadableResults();
  });
});

describe("the subscribe prompt", () => {
  async function attemptPurchase(outcome) {
    const phone = await launchJuryBuilder(
      await preparePhone({ account: { ...FREE_ACCOUNT, freeUsed: true } }),
    );
    phone.billing.outcome = outcome;
    await pressControl("Send to the Jury");
    await pressControl("Start Monthly Plan");
  }

  it.each([
    ["success", "returns to the draft", /40 of 40 left this month/],
    ["cancel", "stays open", "Keep rehearsing"],
    ["failure", "shows an error", /purchase didn’t go through/],
    ["lapse", "leaves analyses blocked", /Subscription ended/],
  ])("after a store %s %s", async (outcome, _name, expectedText) => {
    await attemptPurchase(outcome);

    await expectText(expectedText);
  });

  it("opens when the server refuses a job that the cached account allowed", async () => {
    const phone = await launchJuryBuilder(await preparePhone());
    await expectText("5 selected");
    phone.backend.account = { ...SUBSCRIBED_ACCOUNT, isLapsed: true };

    await pressControl("Send to the Jury");

    await expectText(/Your subscription has ended.*drafts are saved/);
  });
});

describe("Settings", () => {
  it("shows the analyses used this month", async () => {
    await launchApp(
      await preparePhone({ account: { ...SUBSCRIBED_ACCOUNT, analysesThisPeriod: 7 } }),
      "/settings/plan",
    );

    await expectText("7 of 40 analyses used this month");
  });

  it("restores a subscription that the operator set", async () => {
    const phone = await launchApp(await preparePhone({ account: FREE_ACCOUNT }), "/settings/plan");
    phone.backend.account = SUBSCRIBED_ACCOUNT;

    await pressControl("Restore Purchase");

    await expectText("Your subscription is active.");
  });

  it.each([
    ["Sign Out", "Sign Out and Keep Library"],
    ["Delete Account", "Delete My Account"],
  ])("offers sign-in after %s", async (rowLabel, confirmLabel) => {
    await launchApp(await preparePhone(), "/settings");

    await pressControl(rowLabel);
    await pressControl(confirmLabel);

    await expectText(/Sign in to use your free analysis/);
  });

  it("deletes nothing until DELETE is typed", async () => {
    await launchApp(await preparePhone(), "/delete-data");

    await fillField("Type DELETE to confirm", "DELET");

    expect(screen.getByRole("button", { name: "Delete Everything" })).toBeDisabled();
  });
});

it("sends nothing before the user agrees to the consent statement", async () => {
  const phone = await launchJuryBuilder(await preparePhone({ hasConsented: false }));

  await pressControl("Send to the Jury");
  await expectText("What leaves your phone");

  expect(phone.backend.submissions).toEqual([]);
});
