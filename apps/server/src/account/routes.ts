import { accountSchema } from "@empanel/shared";
import { eq } from "drizzle-orm";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { requireSession } from "../auth/sessions";
import { users } from "../db/schema";
import type { ServerDependencies } from "../dependencies";
import { buildAccount } from "./users";

export const registerAccountRoutes: FastifyPluginAsyncZod<ServerDependencies> = async (
  server,
  { database },
) => {
  requireSession(server, database);

  server.get("/me", { schema: { response: { 200: accountSchema } } }, ({ user }) =>
    buildAccount(user),
  );

  server.delete("/me", async ({ user }, reply) => {
    await database.delete(users).where(eq(users.id, user.id));
    await server.jobStore.deleteJobs(server.jobStore.listUserJobs(user.id));
    return reply.code(204).send();
  });
};
