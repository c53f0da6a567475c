import type { ExtractedAudio, MediaDecoder, MediaProperties } from "@empanel/app/services/media";
import type { IncomingFile, RecordingStore } from "@empanel/app/services/storage";
import { CodedError, type ErrorCode, type SampledFrame } from "@empanel/shared";

import { SAMPLE_TRANSCRIPTS } from "../samples/sampleTranscripts";
import { createSyntheticAudio } from "../samples/syntheticAudio";

const OPENING = SAMPLE_TRANSCRIPTS["opening-take-1.m4a"];

export interface FakeFile extends MediaProperties {
  sizeBytes: number;
  probeErrorCode?: ErrorCode;
}

/** Files that have properties and no content, with the decoder that reads those properties. */
export class FakeMediaStore implements RecordingStore, MediaDecoder {
  readonly files = new Map<string, FakeFile>();
  freeBytes = Infinity;

  /** A `uri` under `recorder/` is an unsaved take. */
  addFile(uri: string, overrides: Partial<FakeFile> = {}): IncomingFile {
    this.files.set(uri, {
      kind: "audio",
      durationSec: OPENING.durationSec,
      sizeBytes: 100_000,
      ...overrides,
    });
    return { uri, name: uri.replace(/^.*\//, "") };
  }

  async saveFile({ uri }: IncomingFile, fileName: string): Promise<string> {
    const localUri = `recordings/${fileName}`;
    this.files.set(localUri, this.getFile(uri));
    this.files.delete(uri);
    return localUri;
  }

  async resolveUri(localUri: string): Promise<string> {
    this.getFile(localUri);
    return localUri;
  }

  async getSizeBytes(localUri: string): Promise<number> {
    return this.getFile(localUri).sizeBytes;
  }

  async deleteFile(localUri: string): Promise<void> {
    this.files.delete(localUri);
  }

  async listLocalUris(): Promise<string[]> {
    return this.listUris("recordings/");
  }

  async listUnsavedTakes(): Promise<IncomingFile[]> {
    return this.listUris("recorder/").map((uri) => ({ uri, name: uri }));
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  async deleteTemporaryFiles(): Promise<void> {
    for (const uri of this.listUris("scratch/")) this.files.delete(uri);
  }

  async deleteAllFiles(): Promise<void> {
    this.files.clear();
  }

  async probeMedia(uri: string): Promise<MediaProperties> {
    const { kind, durationSec, probeErrorCode } = this.getFile(uri);
    if (probeErrorCode) throw new CodedError(probeErrorCode, `probing failed for uri ${uri}`);
    return { kind, durationSec };
  }

  async extractAudio(sourceUri: string): Promise<ExtractedAudio> {
    const audio = createSyntheticAudio({
      durationSec: this.getFile(sourceUri).durationSec,
      tones: OPENING.lines,
    });
    const { uri } = this.addFile(`scratch/${crypto.randomUUID()}.wav`);
    return { ...audio, uri, deleteFile: () => void this.files.delete(uri) };
  }

  async sampleFrames(_uri: string, timesSec: number[]): Promise<SampledFrame[]> {
    return timesSec.map((timeSec) => ({ timeSec, jpegBase64: "AAAA" }));
  }

  private listUris(prefix: string): string[] {
    return [...this.files.keys()].filter((uri) => uri.startsWith(prefix));
  }

  private getFile(uri: string): FakeFile {
    const file = this.files.get(uri);
    if (!file) throw new CodedError("recording_missing", `uri ${uri} does not exist`);
    return file;
  }
}
