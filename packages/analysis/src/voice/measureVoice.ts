import { throwIfAborted } from "@empanel/shared";

import { getDurationSec, type PcmAudio } from "../audio/pcmAudio";
import { measureLoudness } from "./loudness";
import { findSpeechRanges } from "./pauses";
import { measurePitch, PITCH_WINDOW_SAMPLE_COUNT } from "./pitch";
import { FRAME_SAMPLE_COUNT, FRAMES_PER_SEC, type VoiceTrack } from "./voiceTrack";

/** Bounds the time for which the event loop, or the phone's JavaScript thread, is blocked. */
const CHUNK_FRAME_COUNT = 5 * FRAMES_PER_SEC;

export interface ProgressOptions {
  signal: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress: (fraction: number) => void;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export async function measureVoice(
  audio: PcmAudio,
  { signal, onProgress }: ProgressOptions,
): Promise<VoiceTrack> {
  const totalFrameCount = Math.floor(audio.sampleCount / FRAME_SAMPLE_COUNT);
  const loudnessDb = new Float32Array(totalFrameCount);
  const pitchHz = new Float32Array(totalFrameCount);

  for (let frameIndex = 0; frameIndex < totalFrameCount; frameIndex += CHUNK_FRAME_COUNT) {
    throwIfAborted(signal);
    const frameCount = Math.min(CHUNK_FRAME_COUNT, totalFrameCount - frameIndex);
    const samples = await audio.readSamples(
      frameIndex * FRAME_SAMPLE_COUNT,
      frameCount * FRAME_SAMPLE_COUNT + PITCH_WINDOW_SAMPLE_COUNT,
    );
    loudnessDb.set(measureLoudness(samples, frameCount), frameIndex);
    pitchHz.set(measurePitch(samples, frameCount), frameIndex);
    onProgress((frameIndex + frameCount) / totalFrameCount);
    await yieldToEventLoop();
  }

  return {
    durationSec: getDurationSec(audio),
    loudnessDb,
    pitchHz,
    speechRanges: findSpeechRanges(loudnessDb),
  };
}
