import { expect, it } from "vitest";

import { BUILT_IN_PERSONAS } from "./builtInPersonas";
import { personaSchema, presetSchema } from "./persona";
import { PRESETS } from "./presets";

const personaIds = BUILT_IN_PERSONAS.map((persona) => persona.id);

it("has 14 distinct ids", () => {
  expect(new Set(personaIds).size).toBe(14);
});

it("satisfies the API's persona schema", () => {
  expect(personaSchema.array().parse(BUILT_IN_PERSONAS)).toEqual(BUILT_IN_PERSONAS);
});

it.each(PRESETS)("forms a valid panel with preset $id", (preset) => {
  expect(personaIds).toEqual(expect.arrayContaining(presetSchema.parse(preset).personaIds));
});
