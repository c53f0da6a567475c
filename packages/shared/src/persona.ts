import { z } from "zod";

export const MIN_PANEL_SIZE = 3;
export const MAX_PANEL_SIZE = 12;
/** The limit on one analysis, over its first panel and every addition. */
export const MAX_TOTAL_JUROR_COUNT = 24;
const MAX_PERSONA_NAME_LENGTH = 60;
export const MAX_PERSONA_TEXT_LENGTH = 1000;

function createPersonaTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength.toLocaleString("en-US")} characters or fewer.`);
}

export const customPersonaInputSchema = z.object({
  name: createPersonaTextSchema(MAX_PERSONA_NAME_LENGTH, "Give this juror a name."),
  background: createPersonaTextSchema(MAX_PERSONA_TEXT_LENGTH, "Describe this juror's background."),
  worldview: createPersonaTextSchema(
    MAX_PERSONA_TEXT_LENGTH,
    "Describe how this juror sees things.",
  ),
});
export type CustomPersonaInput = z.infer<typeof customPersonaInputSchema>;

export const personaIdSchema = z.string().min(1).max(64);

export const personaSchema = customPersonaInputSchema.extend({
  id: personaIdSchema,
  builtIn: z.boolean(),
  /** The short label under the name, such as "The Skeptic". */
  archetype: z.string().max(MAX_PERSONA_NAME_LENGTH),
  /** Empty for a custom juror. */
  bias: z.string().max(MAX_PERSONA_TEXT_LENGTH),
  createdAt: z.iso.datetime(),
});
export type Persona = z.infer<typeof personaSchema>;

export const presetSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  personaIds: z.array(personaIdSchema).min(MIN_PANEL_SIZE).max(MAX_PANEL_SIZE),
});
export type Preset = z.infer<typeof presetSchema>;
