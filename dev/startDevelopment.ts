import { exitWithError } from "@empanel/server/lifecycle";
import { assertFfmpegInstalled } from "@empanel/server/media/decodeAudio";
import { execa } from "execa";

import { VALID_TEST_API_KEY } from "./model/apiErrors";
import { PORTS } from "./ports";
import { runExpo } from "./runExpo";
import { createDatabaseIfMissing, DEVELOPMENT_DATABASE_URL } from "./server/databases";
import { isEngineCanned } from "./server/developmentEngine";
import { SERVER_ENTRY_PATHS } from "./server/startServerProcess";

async function main(): Promise<void> {
  const isCanned = isEngineCanned();
  await assertFfmpegInstalled();
  await createDatabaseIfMissing(DEVELOPMENT_DATABASE_URL);

  console.log(`
Empanel
  Browser preview   http://localhost:${PORTS.metro}
  Phone             open a development build and scan Metro's QR code
  API               http://localhost:${PORTS.api}
  Sign-in           any email address; the code is printed here
  Recordings        dev/samples/
  Test API key      ${VALID_TEST_API_KEY} (preview only)
  Analysis          ${isCanned ? "canned words and reactions" : "the real speech model and Anthropic"}
`);

  // The API listens on every interface, as Metro does, so that a phone can reach it.
  const server = execa(process.execPath, ["--import", "tsx", SERVER_ENTRY_PATHS.development], {
    env: { EMPANEL_HOST: process.env.EMPANEL_HOST || "0.0.0.0" },
    stdio: ["ignore", "inherit", "inherit"],
    reject: false,
  });
  const metro = runExpo(["start", "--dev-client", "--port", String(PORTS.metro)], {
    isEngineCanned: isCanned,
  });
  // execa ends the remaining process when this one exits.
  const { exitCode } = await Promise.race([server, metro]);
  process.exit(exitCode);
}

main().catch(exitWithError);
