import type { Billing, BillingStatus } from "@empanel/app/services/billing";
import type { Subscription } from "@empanel/server/account/setSubscription";
import { CodedError, type SubscriptionPlan } from "@empanel/shared";
import { addMonths, subDays } from "date-fns";

const NEXT_OUTCOMES = {
  success: "cancel",
  cancel: "failure",
  failure: "lapse",
  lapse: "success",
} as const;
type PurchaseOutcome = keyof typeof NEXT_OUTCOMES;

const TERM_MONTHS: Record<SubscriptionPlan, number> = { monthly: 1, annual: 12 };

/** A store whose next purchase has the chosen `outcome`. `lapse` sells an already expired term. */
export class FakeBilling implements Billing {
  outcome: PurchaseOutcome = "success";
  private readonly backendBilling: Billing;
  private readonly setSubscription: (subscription: Subscription) => Promise<void>;

  constructor(
    backendBilling: Billing,
    setSubscription: (subscription: Subscription) => Promise<void>,
  ) {
    this.backendBilling = backendBilling;
    this.setSubscription = setSubscription;
  }

  selectNextOutcome(): PurchaseOutcome {
    this.outcome = NEXT_OUTCOMES[this.outcome];
    return this.outcome;
  }

  getStatus(): Promise<BillingStatus> {
    return this.backendBilling.getStatus();
  }

  async purchase(plan: SubscriptionPlan): Promise<BillingStatus | null> {
    if (this.outcome === "cancel") return null;
    if (this.outcome === "failure")
      throw new CodedError("purchase_failed", `the fake store refused plan ${plan}`);
    const expiresAt =
      this.outcome === "lapse" ? subDays(new Date(), 1) : addMonths(new Date(), TERM_MONTHS[plan]);
    await this.setSubscription({ plan, expiresAt });
    return this.getStatus();
  }

  async restore(): Promise<BillingStatus> {
    if (this.outcome === "failure")
      throw new CodedError("store_unavailable", "the fake store is unreachable");
    return this.getStatus();
  }
}
