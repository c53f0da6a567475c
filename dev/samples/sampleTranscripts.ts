import type { TimeRange } from "@empanel/shared";

import transcripts from "./transcripts.json" with { type: "json" };

export interface SampleTranscript {
  durationSec: number;
  lines: (TimeRange & { text: string })[];
}

export type SampleFileName = keyof typeof transcripts;

export const SAMPLE_TRANSCRIPTS: Record<SampleFileName, SampleTranscript> = transcripts;
