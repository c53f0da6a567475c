// The development entry of the server: the real server, with fakes for its outside services.
import { buildServer } from "@empanel/server/buildServer";
import { configSchema, parseEnvironment } from "@empanel/server/config";
import { openDatabase } from "@empanel/server/db/openDatabase";
import { exitWithError, listenUntilShutdown } from "@empanel/server/lifecycle";
import cors from "@fastify/cors";

import { FakeMessagesApi } from "../model/FakeMessagesApi";
import { startModelServer } from "../model/startModelServer";
import { PORTS } from "../ports";
import { createDatabaseIfMissing, DEVELOPMENT_DATABASE_URL } from "./databases";
import { createDevelopmentEngine } from "./developmentEngine";
import { registerDevelopmentRoutes } from "./developmentRoutes";
import { DEVELOPMENT_SETTINGS } from "./developmentSettings";
import { createFakeApple } from "./fakeApple";
import { startMailServer } from "./startMailServer";

/** Calls last from one to three times this, so that jurors visibly finish one by one. */
const MIN_CALL_DURATION_MS = 1000;

async function main(): Promise<void> {
  const messagesApi = new FakeMessagesApi();
  messagesApi.planResponse = () => ({ durationMs: MIN_CALL_DURATION_MS * (1 + 2 * Math.random()) });
  const modelServer = await startModelServer(messagesApi, PORTS.fakeModel);
  const mailServer = await startMailServer((email, code) =>
    console.log(`Sign-in code for ${email}: ${code}`),
  );
  const apple = await createFakeApple();
  const { transcriber, modelClient } = await createDevelopmentEngine(modelServer.url);

  const config = parseEnvironment(configSchema, {
    ...DEVELOPMENT_SETTINGS,
    ...process.env,
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    EMPANEL_SMTP_URL: mailServer.url,
  });
  await createDatabaseIfMissing(config.DATABASE_URL);
  const database = await openDatabase(config.DATABASE_URL);

  const server = await buildServer({
    config,
    database,
    appleKeySet: apple.keySet,
    transcriber,
    modelClient,
  });
  // The browser preview is served from another origin.
  await server.register(cors, {
    methods: ["GET", "POST", "DELETE"],
    exposedHeaders: "retry-after",
  });
  await server.register(registerDevelopmentRoutes, { database, apple });
  await listenUntilShutdown(server, config);
}

main().catch(exitWithError);
