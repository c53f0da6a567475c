import { expect, it } from "vitest";

import { computeTouchInterval, scaleValue } from "./scales";

it("scales onto an inverted range", () => {
  expect(scaleValue(25, [0, 100], [200, 0])).toBe(150);
});

it("centers a domain of one value", () => {
  expect(scaleValue(0, [0, 0], [200, 0])).toBe(100);
});

it("gives a marker 22 pt on each side, or half the distance to a nearer neighbor", () => {
  expect(computeTouchInterval(100, [20, 100, 110])).toEqual([78, 105]);
});
