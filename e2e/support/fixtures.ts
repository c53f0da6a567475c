import { createTemporaryDatabase } from "@empanel/dev/server/databases";
import { SERVER_ENTRY_PATHS, startServerProcess } from "@empanel/dev/server/startServerProcess";
import { test as baseTest, expect } from "@playwright/test";

import { AppDriver } from "./AppDriver";
import { TEST_PORTS } from "./ports";

export const test = baseTest.extend({
  /** The development server in its own process, on an empty database. */
  // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  async server({}, runTest) {
    const database = await createTemporaryDatabase();
    const settings = {
      DATABASE_URL: database.url,
      EMPANEL_FAKE_MODEL_PORT: String(TEST_PORTS.fakeModel),
    };
    let serverProcess = await startServerProcess(
      SERVER_ENTRY_PATHS.development,
      TEST_PORTS.api,
      settings,
    );

    await runTest({
      findSignInCode: () => serverProcess.getOutput().match(/: (\d{6})\n$/)?.[1],
      async killAndRestart() {
        await serverProcess.stop("SIGKILL");
        serverProcess = await startServerProcess(
          SERVER_ENTRY_PATHS.development,
          TEST_PORTS.api,
          settings,
        );
      },
    });

    await serverProcess.stop();
    await database.drop();
  },

  async app({ page }, runTest) {
    const uncaughtErrors = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error.message));
    await page.goto("/");

    await runTest(new AppDriver(page));

    expect(uncaughtErrors).toEqual([]);
  },
});
