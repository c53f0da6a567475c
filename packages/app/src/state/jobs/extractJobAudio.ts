import { getDurationSec } from "@empanel/analysis/audio/pcmAudio";
import { CodedError } from "@empanel/shared";

import type { ExtractedAudio } from "../../services/media";
import type { JobContext } from "./jobContext";
import type { JobInput } from "./loadJobInput";

/** The audio track may end this much before the video track. */
const MAX_MISSING_AUDIO_SEC = 15;

/** Refuses a truncated video, whose header declares more than the decoder can read. */
export async function extractJobAudio(
  { services, signal }: JobContext,
  { recording, recordingUri }: JobInput,
): Promise<ExtractedAudio> {
  const audio = await services.mediaDecoder.extractAudio(recordingUri, signal);
  const decodedSec = getDurationSec(audio);
  if (recording.kind === "video" && recording.durationSec - decodedSec > MAX_MISSING_AUDIO_SEC) {
    audio.deleteFile();
    throw new CodedError(
      "unreadable_media",
      `decodedSec ${decodedSec} is less than durationSec ${recording.durationSec}`,
    );
  }
  return audio;
}
