import type { RecordingKind } from "@empanel/shared";

import { RECORDING_BITS_PER_SEC } from "../../services/recorder";

/** Covers the decoded audio, the upload body, and the reserved space that Android reports as free. */
const RESERVED_BYTES = 400_000_000;
/** Covers a video's audio track and an encoder that exceeds its target bit rate. */
const SIZE_MARGIN = 1.2;

/** Returns the longest take, in whole minutes' worth of seconds, that the plan and the storage allow. */
export function computeRecordingLimitSec(
  kind: RecordingKind,
  freeBytes: number,
  planLimitSec: number,
): number {
  const bytesPerMinute = (RECORDING_BITS_PER_SEC[kind] / 8) * 60 * SIZE_MARGIN;
  const storableMinutes = Math.floor(Math.max(0, freeBytes - RESERVED_BYTES) / bytesPerMinute);
  return Math.min(planLimitSec, storableMinutes * 60);
}
