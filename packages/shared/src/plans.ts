import { utc } from "@date-fns/utc";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";

import type { Account, Plan } from "./account";
import { CodedError } from "./errors";

export const MONTHLY_ANALYSIS_LIMIT = 40;
const FREE_MAX_DURATION_SEC = 10 * 60;
const PAID_MAX_DURATION_SEC = 45 * 60;
/** A recorder that stops at the limit writes slightly past it. */
export const DURATION_TOLERANCE_SEC = 2;

export function getMaxDurationSec(plan: Plan): number {
  return plan === "free" ? FREE_MAX_DURATION_SEC : PAID_MAX_DURATION_SEC;
}

export class RecordingTooLongError extends CodedError {
  readonly durationSec: number;
  readonly maxDurationSec: number;

  constructor(durationSec: number, maxDurationSec: number) {
    super(
      "recording_too_long",
      `durationSec ${durationSec} exceeds maxDurationSec ${maxDurationSec}`,
    );
    this.durationSec = durationSec;
    this.maxDurationSec = maxDurationSec;
  }
}

export function assertDurationWithinLimit(durationSec: number, maxDurationSec: number): void {
  if (durationSec > maxDurationSec + DURATION_TOLERANCE_SEC) {
    throw new RecordingTooLongError(durationSec, maxDurationSec);
  }
}

export function hasActiveSubscription(account: Account): boolean {
  return account.plan !== "free" && !account.isLapsed;
}

export function getRemainingAnalysisCount(account: Account): number {
  if (account.isLapsed) return 0;
  if (account.plan === "free") return account.freeUsed ? 0 : 1;
  return Math.max(0, MONTHLY_ANALYSIS_LIMIT - account.analysesThisPeriod);
}

export type QuotaErrorCode = "subscription_required" | "subscription_lapsed" | "quota_exhausted";

/** Returns the reason for refusing an `account` that has no analysis remaining. */
export function getQuotaErrorCode(account: Account): QuotaErrorCode {
  if (account.isLapsed) return "subscription_lapsed";
  return account.plan === "free" ? "subscription_required" : "quota_exhausted";
}

export function createQuotaError(account: Account): CodedError {
  return new CodedError(
    getQuotaErrorCode(account),
    `plan ${account.plan} has no analysis remaining`,
  );
}

export interface BillingPeriod {
  start: Date;
  end: Date;
}

/** Offsets from `purchasedAt`, so that a short month does not move the boundaries after it. */
function getPeriodBoundary(purchasedAt: Date, periodIndex: number): Date {
  return new Date(addMonths(purchasedAt, periodIndex, { in: utc }));
}

export function getBillingPeriod(purchasedAt: Date, now: Date): BillingPeriod {
  const monthCount = differenceInCalendarMonths(now, purchasedAt, { in: utc });
  const hasReachedBoundary = getPeriodBoundary(purchasedAt, monthCount) <= now;
  const periodIndex = Math.max(0, hasReachedBoundary ? monthCount : monthCount - 1);
  return {
    start: getPeriodBoundary(purchasedAt, periodIndex),
    end: getPeriodBoundary(purchasedAt, periodIndex + 1),
  };
}
