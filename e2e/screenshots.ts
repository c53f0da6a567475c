// `npm run screenshots` walks through every screen and saves pictures under test-results/.
import { getSamplePath } from "@empanel/dev/samples/getSamplePath";
import { expect } from "@playwright/test";

import { test } from "./support/fixtures";

const ANIMATION_DURATION_MS = 700;

const VARIANTS = {
  light: { colorScheme: "light" },
  dark: { colorScheme: "dark" },
  small: { viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 834, height: 1112 } },
};

let screenshotCount = 0;

async function saveScreenshot({ page }, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const fileName = `${String(++screenshotCount).padStart(2, "0")}-${name}.png`;
  await page.screenshot({ path: test.info().outputPath(fileName) });
}

async function scrollToText(app, text) {
  await app.findText(text).evaluate((element) => element.scrollIntoView({ block: "start" }));
}

async function visitScreen(app, controlName, name) {
  await app.pressControl(controlName);
  await saveScreenshot(app, name);
  await app.pressControl(/back/i, "link");
}

async function visitSheet(app, controlName, name) {
  await app.pressControl(controlName);
  await saveScreenshot(app, name);
  await app.pressControl("Close");
  await expect(app.page.getByRole("dialog")).toHaveCount(0);
}

async function walkThroughFirstAnalysis(app, server) {
  await saveScreenshot(app, "onboarding");
  await visitScreen(app, "Use My Own API Key", "api-key");
  await app.requestCode();
  await saveScreenshot(app, "sign-in");
  await app.enterCode(server);
  await saveScreenshot(app, "library-empty");
  await app.pressControl("New Analysis");
  await app.fillField("Title", "Ruiz v. Northgate: opening");
  await app.pressControl("Plaintiff", "radio");
  await app.pressControl("Opening", "radio");
  await saveScreenshot(app, "new-analysis");
  await app.importFile(getSamplePath("opening-take-1.m4a"));
  await expect(app.findText("5 selected")).toBeVisible();
  await saveScreenshot(app, "jury-builder");
  await visitSheet(app, "About Walt Brennan", "persona");
  await visitScreen(app, "Create Custom Juror", "custom-juror");
  await visitSheet(app, "Send to the Jury", "consent");
  await app.submitFirstAnalysis();
  await expect(app.findText(/of 5 finished/)).toBeVisible();
  await saveScreenshot(app, "processing");
  await app.expectJurorCount(5);
}

async function walkThroughResults(app) {
  await saveScreenshot(app, "results");
  await visitSheet(app, /^Credibility score/, "score");
  await visitSheet(app, "Export", "export");
  await scrollToText(app, "Try instead");
  await saveScreenshot(app, "results-jurors");
  await app.pressControl(/Walt Brennan/);
  await scrollToText(app, "Walt Brennan");
  await saveScreenshot(app, "juror");
  await app.pressControl("Consultant", "tab");
  await scrollToText(app, "Summary");
  await saveScreenshot(app, "consultant");
  for (const label of ["Transcript", "Delivery", "Takeaways", "Objections", "Client View"]) {
    await visitScreen(app, label, label.toLowerCase().replace(" ", "-"));
  }
  await app.pressControl("Leave Client View");
}

async function walkThroughRetake(app) {
  await app.pressControl("Try Again");
  await saveScreenshot(app, "try-again");
  await app.importFile(getSamplePath("opening-take-2.m4a"));
  await app.pressControl("Send to the Jury");
  await saveScreenshot(app, "subscribe");
  await app.pressControl("Start Monthly Plan");
  await app.pressControl("Send to the Jury");
  await expect(app.findText(/jurors moved/)).toBeVisible();
  await saveScreenshot(app, "compare");
  await scrollToText(app, "Last take’s priorities");
  await saveScreenshot(app, "follow-ups");
  await app.pressControl(/back/i, "link");
}

async function walkThroughTestimony(app) {
  await app.pressControl("New");
  await app.pressControl("Witness Testimony", "tab");
  await app.pressControl("Record");
  await saveScreenshot(app, "witness-consent");
  await app.pressControl(/witness has agreed/, "checkbox");
  await app.fillField("Title", "Elena Ruiz, direct");
  await app.pressControl("Plaintiff", "radio");
  await app.pressControl("Record");
  await app.pressControl("Audio Only", "tab");
  await saveScreenshot(app, "recorder-audio");
  await app.pressControl("Video", "tab");
  await saveScreenshot(app, "recorder");
  await app.pressControl("Start Recording");
  await app.pressControl("Stop Recording");
  await expect(app.findText("Retake")).toBeVisible();
  await saveScreenshot(app, "review");
  await app.pressControl("Keep and Choose Jury");
  await app.page.context().setOffline(true);
  await app.pressControl("Send to the Jury");
  await saveScreenshot(app, "offline");
  await app.page.context().setOffline(false);
  await app.expectJurorCount(5);
  await saveScreenshot(app, "results-testimony");
  await app.pressControl("Questioning", "tab");
  await scrollToText(app, "Your questioning");
  await saveScreenshot(app, "questioning");
  await app.pressControl(/back/i, "link");
}

async function walkThroughTabs(app) {
  await saveScreenshot(app, "library");
  await app.pressControl("Select two to compare");
  await app.pressControl(/Elena Ruiz/, "checkbox");
  await saveScreenshot(app, "library-selection");
  await app.pressControl(/Progress/, "tab");
  await saveScreenshot(app, "progress");
  await app.pressControl(/Settings/, "tab");
  await saveScreenshot(app, "settings");
  await visitScreen(app, /^Plan/, "plan");
  await visitScreen(app, "User Guide", "guide");
  await visitScreen(app, "Where Your Data Goes", "privacy");
  await visitSheet(app, /^Sign Out/, "sign-out");
  await app.pressControl("Delete All Data");
  await app.fillField("Type DELETE to confirm", "DELETE");
  await saveScreenshot(app, "delete-data");
  await app.pressControl("Delete Everything");
  await expect(app.findText("Continue with Email")).toBeVisible();
}

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(() => {
    test.use(options);

    test(variant, async ({ server, app, page }) => {
      screenshotCount = 0;
      await page.addStyleTag({ content: "[data-testid=development-bar] { display: none }" });
      await walkThroughFirstAnalysis(app, server);
      await walkThroughResults(app);
      await walkThroughRetake(app);
      await walkThroughTestimony(app);
      await walkThroughTabs(app);
    });
  });
}
