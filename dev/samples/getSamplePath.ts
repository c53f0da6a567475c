import { fileURLToPath } from "node:url";

import type { SampleFileName } from "./sampleTranscripts";

export function getSamplePath(fileName: SampleFileName): string {
  return fileURLToPath(new URL(fileName, import.meta.url));
}
