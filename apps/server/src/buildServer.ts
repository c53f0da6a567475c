import { CodedError } from "@empanel/shared";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import { sql } from "drizzle-orm";
import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";

import { registerAccountRoutes } from "./account/routes";
import { JobStore } from "./analyses/JobStore";
import { registerAnalysisRoutes } from "./analyses/routes";
import { registerAuthRoutes } from "./auth/routes";
import { deleteExpiredRows } from "./db/deleteExpiredRows";
import type { ServerDependencies } from "./dependencies";
import { handleError } from "./handleError";

declare module "fastify" {
  interface FastifyInstance {
    jobStore: JobStore;
  }
}

const CLEANUP_INTERVAL_MS = 10 * 60_000;
/** Closes the socket of a stalled upload, which would otherwise keep its job slot. */
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
const REQUEST_TIMEOUT_MS = 60 * 60_000;

export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { config, database } = dependencies;
  const server = Fastify({
    logger: { level: config.EMPANEL_LOG_LEVEL },
    trustProxy: config.EMPANEL_TRUSTED_PROXIES ?? false,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request) => {
    throw new CodedError("not_found", `no route matches ${request.method} ${request.url}`);
  });
  server.decorate("jobStore", new JobStore(config, server.log));

  await server.register(helmet);
  await server.register(rateLimit, {
    max: config.EMPANEL_REQUESTS_PER_MINUTE_PER_IP,
    timeWindow: "1 minute",
  });
  // Keeps results and tokens out of proxy caches and the phone's HTTP cache.
  server.addHook("onSend", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });

  await server.register(registerAuthRoutes, dependencies);
  await server.register(registerAccountRoutes, dependencies);
  await server.register(registerAnalysisRoutes, dependencies);
  server.get(
    "/health",
    { schema: { response: { 200: z.object({ status: z.literal("ok") }) } } },
    async () => {
      await database.execute(sql`select 1`);
      return { status: "ok" };
    },
  );

  // Without a listener, the loss of an idle connection ends the process.
  database.$client.on("error", (error) =>
    server.log.warn(`idle database connection failed: ${error.message}`),
  );
  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database).catch((error) => server.log.error(error));
  }, CLEANUP_INTERVAL_MS);
  server.addHook("onClose", async () => {
    clearInterval(cleanupTimer);
    await database.$client.end();
  });
  return server;
}
