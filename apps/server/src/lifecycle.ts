import closeWithGrace from "close-with-grace";
import type { FastifyInstance } from "fastify";

import type { Config } from "./config";

/** The time allowed for closing connections after the jobs have drained. */
const CLOSE_TIMEOUT_MS = 10_000;

export async function listenUntilShutdown(server: FastifyInstance, config: Config): Promise<void> {
  await server.listen({ host: config.EMPANEL_HOST, port: config.EMPANEL_PORT });

  const drainTimeoutMs = config.EMPANEL_SHUTDOWN_TIMEOUT_SEC * 1000;
  closeWithGrace(
    { delay: drainTimeoutMs + CLOSE_TIMEOUT_MS, logger: server.log },
    async ({ err }) => {
      if (err) server.log.error({ err }, "shutting down after an uncaught error");
      // The port stays open while jobs drain, so that phones can fetch their results.
      await server.jobStore.drainJobs(drainTimeoutMs);
      await server.close();
    },
  );
}

/** Ends an entry point with the cause and no stack trace. */
export function exitWithError(error: Error): never {
  console.error(error.message || error);
  process.exit(1);
}
