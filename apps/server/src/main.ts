import { createModelClient } from "@empanel/analysis/model/modelClient";

import { createAppleKeySet } from "./auth/appleToken";
import { buildServer } from "./buildServer";
import { configSchema, parseEnvironment } from "./config";
import { openDatabase } from "./db/openDatabase";
import { exitWithError, listenUntilShutdown } from "./lifecycle";
import { createSherpaTranscriber } from "./media/sherpaTranscriber";

async function main(): Promise<void> {
  const config = parseEnvironment(configSchema, process.env);
  const server = await buildServer({
    config,
    database: await openDatabase(config.DATABASE_URL),
    appleKeySet: createAppleKeySet(),
    transcriber: await createSherpaTranscriber(config.EMPANEL_SPEECH_MODEL_DIRECTORY),
    modelClient: createModelClient({
      apiKey: config.EMPANEL_ANTHROPIC_API_KEY,
      baseURL: config.EMPANEL_ANTHROPIC_BASE_URL,
    }),
  });
  await listenUntilShutdown(server, config);
}

main().catch(exitWithError);
