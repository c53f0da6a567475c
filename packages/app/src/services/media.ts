import type { PcmAudio } from "@empanel/analysis/audio/pcmAudio";
import type { Transcriber } from "@empanel/analysis/transcript/transcriber";
import type { RecordingKind, SampledFrame } from "@empanel/shared";

import type { IncomingFile } from "./storage";

/** Both methods resolve with null when the user cancels. */
export interface MediaPicker {
  pickFromFiles(): Promise<IncomingFile | null>;
  pickFromPhotos(): Promise<IncomingFile | null>;
}

export interface MediaProperties {
  kind: RecordingKind;
  durationSec: number;
}

/** A temporary 16 kHz mono WAV file. */
export interface ExtractedAudio extends PcmAudio {
  uri: string;
  deleteFile(): void;
}

export interface MediaDecoder {
  /** Rejects with `unreadable_media` or `no_audio_track` for a file that cannot be analyzed. */
  probeMedia(uri: string): Promise<MediaProperties>;
  extractAudio(uri: string, signal: AbortSignal): Promise<ExtractedAudio>;
  /** Omits frames that cannot be decoded. */
  sampleFrames(uri: string, timesSec: number[], signal: AbortSignal): Promise<SampledFrame[]>;
}

export type SpeechSupport = "available" | "speech_unsupported" | "speech_language_missing";

/** On-device speech recognition, for the `byok` route. */
export interface SpeechRecognizer {
  checkSupport(): Promise<SpeechSupport>;
  /** Starts the download that resolves `speech_language_missing`. */
  installLanguage(): Promise<void>;
  /** Rejects with a `CodedError` unless the phone can transcribe offline. Call it once per job. */
  createTranscriber(): Promise<Transcriber>;
}
