import type { ModelClient } from "@empanel/analysis/model/modelClient";
import type { Transcriber } from "@empanel/analysis/transcript/transcriber";
import type { JWTVerifyGetKey } from "jose";

import type { Config } from "./config";
import type { Database } from "./db/openDatabase";

export interface ServerDependencies {
  config: Config;
  /** The server closes it on shutdown. */
  database: Database;
  appleKeySet: JWTVerifyGetKey;
  transcriber: Transcriber;
  modelClient: ModelClient;
}
