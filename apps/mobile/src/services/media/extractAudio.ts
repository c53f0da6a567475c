import { BYTES_PER_SAMPLE, downmixToPcm } from "@empanel/analysis/audio/pcmAudio";
import { createWavHeader, WAV_HEADER_BYTES } from "@empanel/analysis/audio/wavHeader";
import type { ExtractedAudio } from "@empanel/app/services/media";
import { CodedError, SAMPLE_RATE_HZ, throwIfAborted } from "@empanel/shared";
import { streamAudioData } from "@siteed/audio-studio";
import { type File, type FileHandle, FileMode, Paths } from "expo-file-system";

import { allocateScratchFile, deleteFileIfPresent } from "../storage/directories";

/** With less free space than this, a failed extraction is attributed to storage. */
const LOW_STORAGE_BYTES = 200_000_000;

/** Returns the number of samples written. */
async function writeWav(
  sourceUri: string,
  handle: FileHandle,
  signal: AbortSignal,
): Promise<number> {
  let sampleCount = 0;
  handle.writeBytes(createWavHeader(0));
  const { cancelled } = await streamAudioData(
    { fileUri: sourceUri, targetSampleRate: SAMPLE_RATE_HZ, channels: 1, signal },
    {
      onChunk({ samples, channels, sampleRate }) {
        if (samples.length === 0) return;
        if (sampleRate !== SAMPLE_RATE_HZ)
          throw new Error(`chunk sampleRate ${sampleRate} is not ${SAMPLE_RATE_HZ}`);
        // iOS ignores the `channels` option.
        const monoSamples = downmixToPcm(samples, channels);
        handle.writeBytes(new Uint8Array(monoSamples.buffer));
        sampleCount += monoSamples.length;
      },
    },
  );
  // A canceled stream resolves instead of rejecting.
  if (cancelled) throw new Error("streamAudioData was canceled");
  handle.offset = 0;
  handle.writeBytes(createWavHeader(sampleCount));
  return sampleCount;
}

function readWavSamples(file: File, startIndex: number, sampleCount: number): Int16Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = WAV_HEADER_BYTES + startIndex * BYTES_PER_SAMPLE;
    return new Int16Array(handle.readBytes(sampleCount * BYTES_PER_SAMPLE).buffer);
  } finally {
    handle.close();
  }
}

export async function extractAudio(uri: string, signal: AbortSignal): Promise<ExtractedAudio> {
  const file = allocateScratchFile("wav");
  file.create();
  const handle = file.open(FileMode.ReadWrite);
  try {
    const totalSampleCount = await writeWav(uri, handle, signal).finally(() => handle.close());
    return {
      uri: file.uri,
      sampleCount: totalSampleCount,
      readSamples: async (startIndex, sampleCount) =>
        readWavSamples(file, startIndex, Math.min(sampleCount, totalSampleCount - startIndex)),
      deleteFile: () => deleteFileIfPresent(file),
    };
  } catch (cause) {
    const code = Paths.availableDiskSpace < LOW_STORAGE_BYTES ? "storage_full" : "unreadable_media";
    deleteFileIfPresent(file);
    throwIfAborted(signal);
    throw new CodedError(code, `audio extraction failed for uri ${uri}`, { cause });
  }
}
