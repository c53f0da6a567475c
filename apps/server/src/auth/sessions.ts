import { createHash, randomBytes } from "node:crypto";

import { CodedError, type Session } from "@empanel/shared";
import { addDays } from "date-fns";
import { and, eq, gt } from "drizzle-orm";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { buildAccount } from "../account/users";
import type { Database } from "../db/openDatabase";
import { sessions, type User, users } from "../db/schema";

declare module "fastify" {
  interface FastifyRequest {
    /** Set for the routes of a plugin that calls `requireSession`. */
    user: User;
  }
}

const SESSION_LIFETIME_DAYS = 90;
const TOKEN_BYTES = 32;

function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? "";
}

export async function createSession(database: Database, user: User): Promise<Session> {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  await database.insert(sessions).values({
    tokenHash: hashToken(token),
    userId: user.id,
    expiresAt: addDays(new Date(), SESSION_LIFETIME_DAYS),
  });
  return { token, account: buildAccount(user) };
}

export async function deleteSession(database: Database, request: FastifyRequest): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(getBearerToken(request))));
}

/** Makes every route of the plugin `server` answer 401 without a valid bearer token. */
export function requireSession(server: FastifyInstance, database: Database): void {
  server.decorateRequest("user");
  // `preParsing` follows the rate limiter's `onRequest` hook, which then counts invalid tokens too.
  server.addHook("preParsing", async (request) => {
    const tokenHash = hashToken(getBearerToken(request));
    const [row] = await database
      .select({ user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, new Date())));
    if (!row) throw new CodedError("unauthorized", "bearer token is missing, unknown or expired");
    request.user = row.user;
  });
}
