import { expect, it } from "vitest";

import { getPanelSizeRange } from "./panelRules";

it.each([
  [0, 3, 12],
  [5, 1, 12],
  [20, 1, 4],
])("with %i existing jurors allows %i to %i", (existingJurorCount, min, max) => {
  expect(getPanelSizeRange(existingJurorCount)).toEqual({ min, max });
});
