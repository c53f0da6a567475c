import { z } from "zod";

export const subscriptionPlanSchema = z.enum(["monthly", "annual"]);
export type SubscriptionPlan = z.infer<typeof subscriptionPlanSchema>;

/** `byok` is decided on the phone; the server never stores it. */
export type Plan = "free" | SubscriptionPlan | "byok";

/** The response of `GET /me`. */
export const accountSchema = z.object({
  id: z.uuid(),
  /** Null for an Apple account. */
  email: z.string().nullable(),
  /** Remains `monthly` or `annual` after a lapse. */
  plan: z.enum(["free", ...subscriptionPlanSchema.options]),
  isLapsed: z.boolean(),
  freeUsed: z.boolean(),
  analysesThisPeriod: z.int().nonnegative(),
  // The dates are null on the free plan.
  periodStart: z.iso.datetime().nullable(),
  periodEnd: z.iso.datetime().nullable(),
  expiresAt: z.iso.datetime().nullable(),
});
export type Account = z.infer<typeof accountSchema>;
