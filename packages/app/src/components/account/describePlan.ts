import { type Account, getRemainingAnalysisCount, MONTHLY_ANALYSIS_LIMIT } from "@empanel/shared";

export const PLAN_LABELS: Record<Account["plan"], string> = {
  free: "Free trial",
  monthly: "Monthly",
  annual: "Annual",
};

export function describeRemainingQuota(account: Account): string {
  if (account.isLapsed) return "Subscription ended";
  if (account.plan === "free")
    return account.freeUsed ? "Free analysis used" : "1 free analysis left";
  return `${getRemainingAnalysisCount(account)} of ${MONTHLY_ANALYSIS_LIMIT} left this month`;
}
