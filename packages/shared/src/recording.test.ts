import { expect, it } from "vitest";

import { getFrameTimes } from "./recording";

it("samples one frame per 3 seconds", () => {
  expect(getFrameTimes(9)).toEqual([1.5, 4.5, 7.5]);
});

it("samples one frame of a 1-second video", () => {
  expect(getFrameTimes(1)).toEqual([0.5]);
});

it("samples 120 frames of a 45-minute video", () => {
  expect(getFrameTimes(2700)).toHaveLength(120);
});
