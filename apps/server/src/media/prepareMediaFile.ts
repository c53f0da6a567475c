import { join } from "node:path";

import { getDurationSec } from "@empanel/analysis/audio/pcmAudio";
import type { ModelSession } from "@empanel/analysis/model/modelSession";
import { type PreparationOptions, prepareRecording } from "@empanel/analysis/prepareRecording";
import { assertDurationWithinLimit, CodedError, type PreparedRecording } from "@empanel/shared";

import { decodeAudio } from "./decodeAudio";
import { openPcmFile } from "./openPcmFile";

interface MediaFileOptions extends Omit<PreparationOptions, "audio"> {
  mediaPath: string;
  /** Receives the decoded samples. The caller deletes it. */
  workingDirectory: string;
  maxDurationSec: number;
}

export async function prepareMediaFile(
  model: ModelSession,
  { mediaPath, workingDirectory, maxDurationSec, ...options }: MediaFileOptions,
): Promise<PreparedRecording> {
  const outputPath = join(workingDirectory, "samples.pcm");
  await decodeAudio({ inputPath: mediaPath, outputPath, maxDurationSec, signal: model.signal });
  const audio = await openPcmFile(outputPath);
  try {
    if (audio.sampleCount === 0)
      throw new CodedError("unreadable_media", "the file decodes to 0 samples");
    assertDurationWithinLimit(getDurationSec(audio), maxDurationSec);
    return await prepareRecording(model, { ...options, audio });
  } finally {
    await audio.close();
  }
}
