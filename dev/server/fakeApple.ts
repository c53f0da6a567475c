import { APPLE_ISSUER, hashNonce } from "@empanel/server/auth/appleToken";
import type { AppleSignInRequest } from "@empanel/shared";
import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  type JWTPayload,
  type JWTVerifyGetKey,
  SignJWT,
} from "jose";

export const DEVELOPMENT_BUNDLE_ID = "app.empanel.development";
const TOKEN_LIFETIME_SEC = 600;

export interface FakeApple {
  keySet: JWTVerifyGetKey;
  createCredential(claims?: JWTPayload): Promise<AppleSignInRequest>;
}

/** Signs identity tokens with a key pair that exists only in this process. */
export async function createFakeApple(): Promise<FakeApple> {
  const { publicKey, privateKey } = await generateKeyPair("RS256");
  return {
    keySet: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),
    async createCredential(claims) {
      const nonce = crypto.randomUUID();
      const identityToken = await new SignJWT({
        iss: APPLE_ISSUER,
        aud: DEVELOPMENT_BUNDLE_ID,
        sub: "test-apple-user",
        exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SEC,
        nonce: hashNonce(nonce),
        ...claims,
      })
        .setProtectedHeader({ alg: "RS256" })
        .sign(privateKey);
      return { identityToken, nonce };
    },
  };
}
