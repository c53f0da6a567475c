import { VALID_TEST_API_KEY } from "@empanel/dev/model/apiErrors";
import { FakeMessagesApi } from "@empanel/dev/model/FakeMessagesApi";
import { startModelServer } from "@empanel/dev/model/startModelServer";
import { getSamplePath } from "@empanel/dev/samples/getSamplePath";
import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { TEST_PORTS } from "./support/ports";

test("an imported opening gets five jurors whose quotes seek the player", async ({
  server,
  app,
}) => {
  await app.signIn(server);
  await app.pressControl("New Analysis");
  await app.importFile(getSamplePath("opening-take-1.m4a"));
  await app.submitFirstAnalysis();
  await app.expectJurorCount(5);

  await app.pressControl(/Walt Brennan/);
  await app.pressControl(/02:15.*Put yourself in her shoes/);

  await expect.poll(() => app.getPlayerTimeSec()).toBeGreaterThan(135);
});

test("a recording outlasts a lost connection, a server crash and an app restart", async ({
  server,
  app,
  page,
  context,
}) => {
  await app.signIn(server);
  await app.pressControl("New Analysis");
  await app.pressControl("Record");
  await app.pressControl("Start Recording");
  await app.pressControl("Stop Recording");
  await app.pressControl("Keep and Choose Jury");

  await context.setOffline(true);
  await app.submitFirstAnalysis();
  await expect(app.findText("Waiting for connection")).toBeVisible();
  await context.setOffline(false);

  await expect(app.findText(/of 5 finished/)).toBeVisible();
  await server.killAndRestart();
  await page.reload();

  await app.expectJurorCount(5);
});

test("testimony leads through Add Jurors and Try Again to Compare", async ({ server, app }) => {
  await app.signIn(server);
  await app.pressControl("New Analysis");
  await app.pressControl("Witness Testimony", "tab");
  await app.pressControl(/witness has agreed/, "checkbox");
  await app.importFile(getSamplePath("examination.mp4"));
  await app.submitFirstAnalysis();
  await app.pressControl("Questioning", "tab");
  await expect(app.findText("Your questioning")).toBeVisible();

  await app.pressControl("Add Jurors");
  await app.pressControl(/Ray Kowalski/, "checkbox");
  await app.pressControl("Send to the Jury");
  await app.pressControl("Start Monthly Plan");
  await app.pressControl("Send to the Jury");
  await app.expectJurorCount(6);

  await app.pressControl("Try Again");
  await app.pressControl(/witness has agreed/, "checkbox");
  await app.importFile(getSamplePath("examination.mp4"));
  await app.pressControl("Send to the Jury");

  await expect(app.findText("0 of 6 jurors moved")).toBeVisible();
});

test("a key-holder completes an analysis signed out, with no Empanel server", async ({
  app,
  page,
}) => {
  const modelServer = await startModelServer(new FakeMessagesApi(), TEST_PORTS.fakeModel);
  const requestUrls = [];
  page.on("request", (request) => requestUrls.push(request.url()));

  await app.pressControl("Use My Own API Key");
  await app.fillField("Anthropic API key", VALID_TEST_API_KEY);
  await app.pressControl("Test and Save");
  await app.pressControl("New Analysis");
  await app.importFile(getSamplePath("opening-take-2.m4a"));
  await app.submitFirstAnalysis();

  await app.expectJurorCount(5).finally(modelServer.close);
  expect(requestUrls.filter((url) => url.includes(`:${TEST_PORTS.api}/`))).toEqual([]);
});
