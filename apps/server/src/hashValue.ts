import { createHmac } from "node:crypto";

import type { Config } from "./config";

/** Keyed, because an unkeyed hash of six digits or of an address can be reversed by enumeration. */
export function hashValue(config: Config, value: string): string {
  return createHmac("sha256", config.EMPANEL_HASH_SECRET).update(value).digest("hex");
}
