import { createHash } from "node:crypto";

import { type AppleSignInRequest, CodedError } from "@empanel/shared";
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";

import type { ServerDependencies } from "../dependencies";

export const APPLE_ISSUER = "https://appleid.apple.com";

export function createAppleKeySet(): JWTVerifyGetKey {
  return createRemoteJWKSet(new URL("/auth/keys", APPLE_ISSUER));
}

export function hashNonce(nonce: string): string {
  return createHash("sha256").update(nonce).digest("hex");
}

/** Returns the token's `sub` claim, Apple's stable identifier of the user. */
export async function verifyAppleToken(
  { config, appleKeySet }: ServerDependencies,
  { identityToken, nonce }: AppleSignInRequest,
): Promise<string> {
  const { payload } = await jwtVerify(identityToken, appleKeySet, {
    algorithms: ["RS256"],
    issuer: APPLE_ISSUER,
    audience: config.EMPANEL_APPLE_BUNDLE_ID,
    requiredClaims: ["exp"],
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError
      ? new CodedError("invalid_apple_token", `identityToken is invalid: ${error.message}`)
      : error;
  });
  if (!payload.sub || payload.nonce !== hashNonce(nonce)) {
    throw new CodedError("invalid_apple_token", "identityToken lacks sub or does not match nonce");
  }
  return payload.sub;
}
