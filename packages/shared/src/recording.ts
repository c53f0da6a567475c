import { z } from "zod";

import { CodedError } from "./errors";

const IMPORT_EXTENSIONS = ["mp4", "mov", "m4a", "mp3", "wav"];

/** The rate of all audio that the pipeline reads: mono, 16-bit. */
export const SAMPLE_RATE_HZ = 16_000;

export const MAX_FRAME_COUNT = 120;
const MIN_FRAME_INTERVAL_SEC = 3;
export const FRAME_LONG_SIDE_PX = 640;
export const FRAME_JPEG_QUALITY = 0.5;
const MAX_FRAME_BASE64_LENGTH = 1_000_000;

export const recordingKindSchema = z.enum(["video", "audio"]);
export type RecordingKind = z.infer<typeof recordingKindSchema>;

export const recordingSchema = z.object({
  id: z.uuid(),
  /** Relative to the app's data directory, whose absolute path changes with each iOS update. */
  localUri: z.string(),
  kind: recordingKindSchema,
  durationSec: z.int().positive(),
  sizeBytes: z.int().positive(),
  source: z.enum(["recorded", "imported"]),
  createdAt: z.iso.datetime(),
});
export type Recording = z.infer<typeof recordingSchema>;

export const sampledFrameSchema = z.object({
  timeSec: z.number().nonnegative(),
  jpegBase64: z.base64().min(1).max(MAX_FRAME_BASE64_LENGTH),
});
export type SampledFrame = z.infer<typeof sampledFrameSchema>;

export function getFileExtension(fileName: string): string {
  return (
    fileName
      .trim()
      .match(/\.([^./]+)$/)?.[1]
      ?.toLowerCase() ?? ""
  );
}

export function assertImportableFileName(fileName: string): void {
  const extension = getFileExtension(fileName);
  if (!IMPORT_EXTENSIONS.includes(extension)) {
    throw new CodedError(
      "unsupported_file_type",
      `extension "${extension}" is not one of ${IMPORT_EXTENSIONS.join(", ")}`,
    );
  }
}

/** Returns the midpoints of equal intervals, because a decoder has no frame at the very end. */
export function getFrameTimes(durationSec: number): number[] {
  const intervalCount = Math.floor(durationSec / MIN_FRAME_INTERVAL_SEC);
  const frameCount = Math.min(MAX_FRAME_COUNT, Math.max(1, intervalCount));
  const intervalSec = durationSec / frameCount;
  return Array.from({ length: frameCount }, (_, index) => (index + 0.5) * intervalSec);
}
