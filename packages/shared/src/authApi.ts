import { z } from "zod";

import { accountSchema } from "./account";

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "That address is too long.")
  .pipe(z.email("Enter an email address, like you@firm.com."));

export const emailStartRequestSchema = z.object({ email: emailSchema });

export const emailVerifyRequestSchema = emailStartRequestSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.replaceAll(/[\s-]/g, ""))
    .regex(/^\d{6}$/, "Enter the 6 digits from the email."),
});
export type EmailVerifyRequest = z.infer<typeof emailVerifyRequestSchema>;

export const appleSignInRequestSchema = z.object({
  identityToken: z.string().min(1).max(4096),
  /** The raw nonce. The token's `nonce` claim is its SHA-256 digest in hexadecimal. */
  nonce: z.string().min(16).max(128),
});
export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;
