// Exports the browser preview and serves it, for the end-to-end tests.
import { join } from "node:path";

import staticFiles from "@fastify/static";
import Fastify from "fastify";

import { PORTS } from "./ports";
import { runExpo } from "./runExpo";

const { exitCode } = await runExpo(["export", "--platform", "web"], { isEngineCanned: true });
if (exitCode !== 0) throw new Error(`expo export failed with exitCode ${exitCode}`);

const server = Fastify();
await server.register(staticFiles, { root: join(import.meta.dirname, "dist") });
server.setNotFoundHandler((_request, reply) => reply.sendFile("index.html"));
await server.listen({ host: "127.0.0.1", port: PORTS.metro });
