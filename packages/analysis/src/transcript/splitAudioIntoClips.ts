import type { TimeRange } from "@empanel/shared";

import { FRAMES_PER_SEC, type VoiceTrack } from "../voice/voiceTrack";
import { MAX_CLIP_SEC } from "./transcriber";

const MAX_CLIP_FRAME_COUNT = MAX_CLIP_SEC * FRAMES_PER_SEC;
const MIN_CLIP_FRAME_COUNT = MAX_CLIP_FRAME_COUNT / 2;
const MIN_LAST_CLIP_FRAME_COUNT = FRAMES_PER_SEC;
/** A cut is judged by 160 ms on each side, so that the closure of a consonant does not qualify. */
const CUT_RADIUS_FRAME_COUNT = 8;

function findQuietestFrameIndex(
  loudnessDb: Float32Array,
  firstIndex: number,
  lastIndex: number,
): number {
  let quietestIndex = firstIndex;
  let minSumDb = Infinity;
  for (let index = firstIndex; index <= lastIndex; index++) {
    let sumDb = 0;
    for (let offset = -CUT_RADIUS_FRAME_COUNT; offset < CUT_RADIUS_FRAME_COUNT; offset++) {
      sumDb += loudnessDb[index + offset] ?? 0;
    }
    if (sumDb <= minSumDb) {
      minSumDb = sumDb;
      quietestIndex = index;
    }
  }
  return quietestIndex;
}

/** The clips tile the whole recording, so that a wrong silence threshold cannot drop words. */
export function splitAudioIntoClips({
  durationSec,
  loudnessDb,
}: Pick<VoiceTrack, "durationSec" | "loudnessDb">): TimeRange[] {
  const clips: TimeRange[] = [];
  let startIndex = 0;
  while (durationSec - startIndex / FRAMES_PER_SEC > MAX_CLIP_SEC) {
    const cutIndex = findQuietestFrameIndex(
      loudnessDb,
      startIndex + MIN_CLIP_FRAME_COUNT,
      Math.min(
        startIndex + MAX_CLIP_FRAME_COUNT - 1,
        loudnessDb.length - MIN_LAST_CLIP_FRAME_COUNT,
      ),
    );
    clips.push({ startSec: startIndex / FRAMES_PER_SEC, endSec: cutIndex / FRAMES_PER_SEC });
    startIndex = cutIndex;
  }
  return [...clips, { startSec: startIndex / FRAMES_PER_SEC, endSec: durationSec }];
}
