import { accountSchema } from "@empanel/shared";
import { eq } from "drizzle-orm";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { requireSession } from "../auth/sessions";
import { users } from "../db/schema";
import type { ServerDependencies } from "../dependencies";
import { saveFreeUsage } from "./usedFreeTrials";
import { buildAccount } from "./users";

export const registerAccountRoutes: FastifyPluginAsyncZod<ServerDependencies> = async (
  server,
  dependencies,
) => {
  const { database } = dependencies;
  requireSession(server, database);

  server.get("/me", { schema: { response: { 200: accountSchema } } }, ({ user }) =>
    buildAccount(user),
  );

  server.delete("/me", async ({ user }, reply) => {
    await saveFreeUsage(dependencies, user);
    await database.delete(users).where(eq(users.id, user.id));
    await server.jobStore.deleteJobs(server.jobStore.listUserJobs(user.id));
    return reply.code(204).send();
  });
};
