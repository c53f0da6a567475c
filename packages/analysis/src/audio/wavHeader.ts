import { SAMPLE_RATE_HZ } from "@empanel/shared";

import { BYTES_PER_SAMPLE } from "./pcmAudio";

export const WAV_HEADER_BYTES = 44;

export function getWavSizeBytes(durationSec: number): number {
  return WAV_HEADER_BYTES + Math.round(durationSec * SAMPLE_RATE_HZ) * BYTES_PER_SAMPLE;
}

/** Creates the RIFF header of a 16-bit mono PCM file at `SAMPLE_RATE_HZ`. */
export function createWavHeader(sampleCount: number): Uint8Array<ArrayBuffer> {
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();
  header.set(encoder.encode("RIFF"), 0);
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  header.set(encoder.encode("WAVEfmt "), 8);
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Format tag: PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true); // Byte rate
  view.setUint16(32, BYTES_PER_SAMPLE, true); // Block alignment
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true); // Bit depth
  header.set(encoder.encode("data"), 36);
  view.setUint32(40, dataBytes, true);
  return header;
}
