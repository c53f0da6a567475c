import { type Account, CodedError, type SubscriptionPlan } from "@empanel/shared";

import type { Backend } from "./backend";
import type { Keystore } from "./storage";

export type BillingStatus = Pick<Account, "plan" | "periodStart" | "expiresAt">;

/** A rejection leaves the plan unchanged. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** Resolves with null when the user cancels. */
  purchase(plan: SubscriptionPlan): Promise<BillingStatus | null>;
  restore(): Promise<BillingStatus>;
}

export class StoreUnavailableError extends CodedError {
  readonly contactEmail: string;

  constructor(plan: SubscriptionPlan, contactEmail: string) {
    super("store_unavailable", `no store is connected to sell plan ${plan}`);
    this.contactEmail = contactEmail;
  }
}

/** Billing without a store: the operator sets the plan on the server, and the app reads it. */
export function createInvoiceBilling(
  backend: Backend,
  keystore: Keystore,
  contactEmail: string,
): Billing {
  async function getStatus(): Promise<BillingStatus> {
    const token = await keystore.getSecret("sessionToken");
    if (!token) throw new CodedError("unauthorized", "sessionToken is not in the keystore");
    return backend.getAccount(token);
  }
  return {
    getStatus,
    restore: getStatus,
    purchase: (plan) => Promise.reject(new StoreUnavailableError(plan, contactEmail)),
  };
}
