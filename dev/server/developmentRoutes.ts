import { setSubscription } from "@empanel/server/account/setSubscription";
import { requireSession } from "@empanel/server/auth/sessions";
import type { Database } from "@empanel/server/db/openDatabase";
import { subscriptionPlanSchema } from "@empanel/shared";
import type { FastifyPluginAsync } from "fastify";
import { z } from "zod";

import type { FakeApple } from "./fakeApple";

const subscriptionSchema = z.object({ plan: subscriptionPlanSchema, expiresAt: z.coerce.date() });

/** The server side of the fake store and of the fake Apple button. */
export const registerDevelopmentRoutes: FastifyPluginAsync<{
  database: Database;
  apple: FakeApple;
}> = async (server, { database, apple }) => {
  server.post("/dev/apple-credential", () => apple.createCredential());

  await server.register(async (authenticatedScope) => {
    requireSession(authenticatedScope, database);
    authenticatedScope.post("/dev/subscription", ({ user, body }) =>
      setSubscription(database, user, subscriptionSchema.parse(body)),
    );
  });
};
