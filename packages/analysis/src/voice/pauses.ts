import type { TimeRange } from "@empanel/shared";

import { clampValue, getQuantile } from "../statistics";
import { FRAMES_PER_SEC } from "./voiceTrack";

const MIN_PAUSE_SEC = 0.25;
/** An isolated sound shorter than this is a click, not speech. */
const MIN_SPEECH_SEC = 0.09;
const NOISE_FLOOR_QUANTILE = 0.08;
const SPEECH_LEVEL_QUANTILE = 0.97;
/** Keeps digital silence from lowering the noise floor below that of any real room. */
const MAX_DYNAMIC_RANGE_DB = 55;
const MIN_MARGIN_DB = 4;
const MAX_MARGIN_DB = 12;
/** Applies when pauses are so rare that `NOISE_FLOOR_QUANTILE` falls within speech. */
const MIN_DISTANCE_FROM_SPEECH_DB = 10;
const MIN_THRESHOLD_DB = -85;

/** Stays near the noise floor, so that an attorney far from the microphone counts as speech. */
function computeSilenceThresholdDb(loudnessDb: Float32Array): number {
  const sortedDb = loudnessDb.slice().sort();
  const speechLevelDb = getQuantile(sortedDb, SPEECH_LEVEL_QUANTILE);
  const noiseFloorDb = Math.max(
    getQuantile(sortedDb, NOISE_FLOOR_QUANTILE),
    speechLevelDb - MAX_DYNAMIC_RANGE_DB,
  );
  const marginDb = clampValue((speechLevelDb - noiseFloorDb) / 4, MIN_MARGIN_DB, MAX_MARGIN_DB);
  const thresholdDb = Math.min(
    noiseFloorDb + marginDb,
    speechLevelDb - MIN_DISTANCE_FROM_SPEECH_DB,
  );
  return Math.max(thresholdDb, MIN_THRESHOLD_DB);
}

export function findSpeechRanges(loudnessDb: Float32Array): TimeRange[] {
  const thresholdDb = computeSilenceThresholdDb(loudnessDb);
  const ranges: TimeRange[] = [];
  loudnessDb.forEach((frameDb, frameIndex) => {
    if (frameDb < thresholdDb) return;
    const startSec = frameIndex / FRAMES_PER_SEC;
    const endSec = (frameIndex + 1) / FRAMES_PER_SEC;
    const lastRange = ranges.at(-1);
    if (lastRange && startSec - lastRange.endSec < MIN_PAUSE_SEC) lastRange.endSec = endSec;
    else ranges.push({ startSec, endSec });
  });
  return ranges.filter((range) => range.endSec - range.startSec >= MIN_SPEECH_SEC);
}

/** Silence before the first and after the last speech is not a pause. */
export function findPauses(speechRanges: TimeRange[]): TimeRange[] {
  return speechRanges.flatMap((range, index) => {
    const nextRange = speechRanges[index + 1];
    return nextRange ? [{ startSec: range.endSec, endSec: nextRange.startSec }] : [];
  });
}
