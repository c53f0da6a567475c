import { FREE_ACCOUNT, SUBSCRIBED_ACCOUNT } from "@empanel/dev/fixtures/accounts";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { assertDurationWithinLimit, getBillingPeriod, getRemainingAnalysisCount } from "./plans";

describe("getBillingPeriod", () => {
  it.each([
    ["2027-01-29", "2027-03-01", "2027-02-28", "2027-03-29"],
    ["2027-01-30", "2027-03-01", "2027-02-28", "2027-03-30"],
    ["2027-01-31", "2027-02-27", "2027-01-31", "2027-02-28"],
    ["2027-01-31", "2027-02-28", "2027-02-28", "2027-03-31"],
    ["2027-01-31", "2027-04-30", "2027-04-30", "2027-05-31"],
    ["2028-01-31", "2028-02-28", "2028-01-31", "2028-02-29"],
    ["2028-02-29", "2029-03-01", "2029-02-28", "2029-03-29"],
  ])("for a purchase on %s, on %s runs from %s to %s", (purchasedAt, now, start, end) => {
    expect(getBillingPeriod(new Date(purchasedAt), new Date(now))).toEqual({
      start: new Date(start),
      end: new Date(end),
    });
  });

  it("contains every instant after the purchase", () => {
    const purchaseDates = fc.date({
      min: new Date("2027-01-01"),
      max: new Date("2033-01-01"),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(purchaseDates, fc.nat(1e8), (purchasedAt, elapsedSec) => {
        const now = new Date(purchasedAt.getTime() + elapsedSec * 1000);
        const { start, end } = getBillingPeriod(purchasedAt, now);
        expect(start <= now && now < end).toBe(true);
      }),
    );
  });
});

describe("getRemainingAnalysisCount", () => {
  it.each([
    ["an unused free plan", FREE_ACCOUNT, 1],
    ["a used free plan", { ...FREE_ACCOUNT, freeUsed: true }, 0],
    ["a subscription with 3 used", { ...SUBSCRIBED_ACCOUNT, analysesThisPeriod: 3 }, 37],
    ["a lapsed subscription", { ...SUBSCRIBED_ACCOUNT, isLapsed: true }, 0],
  ])("counts %s", (_name, account, expectedCount) => {
    expect(getRemainingAnalysisCount(account)).toBe(expectedCount);
  });
});

describe("assertDurationWithinLimit", () => {
  it("tolerates 2 seconds past the limit", () => {
    expect(() => assertDurationWithinLimit(602, 600)).not.toThrow();
  });

  it("names the duration and the limit", () => {
    expect(() => assertDurationWithinLimit(3012, 2700)).toThrow(
      "durationSec 3012 exceeds maxDurationSec 2700",
    );
  });
});
