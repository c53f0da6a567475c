import { ZERO_TOKEN_USAGE } from "@empanel/analysis/model/modelSession";
import type { JurorResult, PreparedRecording, TimedWord, TokenUsage } from "@empanel/shared";

/** The finished work of a `byok` job, so that a restart or a retry repeats none of it. */
export interface JobCheckpoint {
  /** Keyed by the clip's time range. Emptied once `preparedRecording` is set. */
  wordsByClip: Record<string, TimedWord[]>;
  preparedRecording: PreparedRecording | null;
  jurorResults: JurorResult[];
  tokenUsage: TokenUsage;
}

export const EMPTY_CHECKPOINT: JobCheckpoint = {
  wordsByClip: {},
  preparedRecording: null,
  jurorResults: [],
  tokenUsage: ZERO_TOKEN_USAGE,
};
