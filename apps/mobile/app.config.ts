import type { ConfigContext, ExpoConfig } from "expo/config";
import { z } from "zod";

const environmentSchema = z.object({
  EMPANEL_API_URL: z.url({ protocol: /^https$/, error: "must be the server's https:// URL" }),
  EMPANEL_CONTACT_EMAIL: z.email("must be the address that takes subscription requests"),
});

/** Adds the deployment's settings to app.json. A build without them fails here, not on a phone. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { data, error } = environmentSchema.safeParse(process.env);
  if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  return {
    ...config,
    extra: { settings: { apiUrl: data.EMPANEL_API_URL, contactEmail: data.EMPANEL_CONTACT_EMAIL } },
  };
}
