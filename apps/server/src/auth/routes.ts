import {
  appleSignInRequestSchema,
  emailStartRequestSchema,
  emailVerifyRequestSchema,
  sessionSchema,
} from "@empanel/shared";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { restoreFreeUsage } from "../account/usedFreeTrials";
import { upsertAppleUser, upsertEmailUser } from "../account/users";
import type { ServerDependencies } from "../dependencies";
import { verifyAppleToken } from "./appleToken";
import { sendSignInCode } from "./sendSignInCode";
import { createSession, deleteSession } from "./sessions";
import { createSignInCode, redeemSignInCode } from "./signInCodes";

export const registerAuthRoutes: FastifyPluginAsyncZod<ServerDependencies> = async (
  server,
  dependencies,
) => {
  const { config, database } = dependencies;

  server.post(
    "/auth/email/start",
    { schema: { body: emailStartRequestSchema } },
    async ({ body, ip }, reply) => {
      const code = await createSignInCode(dependencies, body.email, ip);
      await sendSignInCode(config, body.email, code);
      return reply.code(204).send();
    },
  );

  server.post(
    "/auth/email/verify",
    { schema: { body: emailVerifyRequestSchema, response: { 200: sessionSchema } } },
    async ({ body }) => {
      await redeemSignInCode(dependencies, body);
      const user = await upsertEmailUser(database, body.email);
      return createSession(database, await restoreFreeUsage(dependencies, user));
    },
  );

  server.post(
    "/auth/apple",
    { schema: { body: appleSignInRequestSchema, response: { 200: sessionSchema } } },
    async ({ body }) => {
      const subject = await verifyAppleToken(dependencies, body);
      const user = await upsertAppleUser(database, subject);
      return createSession(database, await restoreFreeUsage(dependencies, user));
    },
  );

  server.delete("/auth/session", async (request, reply) => {
    await deleteSession(database, request);
    return reply.code(204).send();
  });
};
