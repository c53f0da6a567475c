import type { ModelClient } from "@empanel/analysis/model/modelClient";
import { CodedError } from "@empanel/shared";
import { z } from "zod";

import type { Services } from "../services/services";

export const apiKeyFormSchema = z.object({
  apiKey: z
    .string()
    // A key copied from an email can contain spaces, line breaks and zero-width characters.
    .overwrite((text) => text.replaceAll(/[\s\u200b-\u200f]/g, ""))
    .regex(/^sk-ant-[\w-]+$/, "Paste the whole key. It starts with sk-ant-."),
});

export async function createStoredKeyClient(services: Services): Promise<ModelClient> {
  const apiKey = await services.keystore.getSecret("anthropicApiKey");
  if (!apiKey) throw new CodedError("model_auth_failed", "anthropicApiKey is not in the keystore");
  return services.createModelClient(apiKey);
}
