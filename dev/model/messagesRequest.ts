import { z } from "zod";

const MAX_IMAGE_COUNT = 600;
const MAX_IMAGE_BASE64_LENGTH = 10 * 1024 * 1024;

const blockSchema = z.discriminatedUnion("type", [
  z.strictObject({
    type: z.literal("text"),
    text: z.string().min(1),
    cache_control: z.strictObject({ type: z.literal("ephemeral") }).optional(),
  }),
  z.strictObject({
    type: z.literal("image"),
    source: z.strictObject({
      type: z.literal("base64"),
      media_type: z.enum(["image/jpeg", "image/png", "image/gif", "image/webp"]),
      data: z.string().min(1).max(MAX_IMAGE_BASE64_LENGTH),
    }),
  }),
]);
export type RequestBlock = z.infer<typeof blockSchema>;

const contentSchema = z.union([
  z.string().transform((text): RequestBlock[] => [{ type: "text", text }]),
  z
    .array(blockSchema)
    .refine((blocks) => blocks.filter((block) => block.type === "image").length <= MAX_IMAGE_COUNT),
]);

/** Strict, so that sampling parameters, `thinking`, `tool_choice`, prefill and audio are refused. */
export const messagesRequestSchema = z.strictObject({
  model: z.string(),
  max_tokens: z.int().positive(),
  stream: z.boolean().optional(),
  system: z.string().optional(),
  messages: z.tuple([z.strictObject({ role: z.literal("user"), content: contentSchema })]),
  output_config: z
    .strictObject({
      effort: z.enum(["low", "medium", "high", "xhigh", "max"]).optional(),
      format: z.strictObject({
        type: z.literal("json_schema"),
        schema: z.looseObject({
          type: z.literal("object"),
          additionalProperties: z.literal(false),
        }),
      }),
    })
    .optional(),
});
export type MessagesRequest = z.infer<typeof messagesRequestSchema>;
