import { open } from "node:fs/promises";

import { BYTES_PER_SAMPLE, type PcmAudio } from "@empanel/analysis/audio/pcmAudio";

export interface PcmFile extends PcmAudio {
  close(): Promise<void>;
}

/** Opens the output of `decodeAudio`. */
export async function openPcmFile(path: string): Promise<PcmFile> {
  const file = await open(path);
  const { size } = await file.stat();
  return {
    sampleCount: Math.floor(size / BYTES_PER_SAMPLE),
    async readSamples(startIndex, sampleCount) {
      const samples = new Int16Array(sampleCount);
      const { bytesRead } = await file.read(
        samples,
        0,
        samples.byteLength,
        startIndex * BYTES_PER_SAMPLE,
      );
      return samples.subarray(0, bytesRead / BYTES_PER_SAMPLE);
    },
    close: () => file.close(),
  };
}
