import cors from "@fastify/cors";
import Fastify from "fastify";

import type { FakeMessagesApi } from "./FakeMessagesApi";

const MAX_BODY_BYTES = 128 * 1024 * 1024;

export interface LoopbackServer {
  url: string;
  close(): Promise<void>;
}

/** Serves `messagesApi` on the loopback interface. Port 0 selects a free port. */
export async function startModelServer(
  messagesApi: FakeMessagesApi,
  port = 0,
): Promise<LoopbackServer> {
  const server = Fastify({ bodyLimit: MAX_BODY_BYTES, forceCloseConnections: true });
  await server.register(cors, { exposedHeaders: "*" });
  server.post("/v1/messages", (request, reply) => {
    const controller = new AbortController();
    reply.raw.on("close", () => controller.abort());
    return messagesApi.handleRequest({
      headers: { authorization: request.headers.authorization ?? "" },
      body: JSON.stringify(request.body),
      signal: controller.signal,
    });
  });
  return { url: await server.listen({ host: "127.0.0.1", port }), close: () => server.close() };
}
