import {
  type AnalysisMode,
  CodedError,
  type PreparedRecording,
  throwIfAborted,
  type TimedWord,
} from "@empanel/shared";

import type { PcmAudio } from "./audio/pcmAudio";
import type { ModelSession } from "./model/modelSession";
import { buildSegments } from "./transcript/buildSegments";
import { labelSpeakers } from "./transcript/labelSpeakers";
import { splitAudioIntoClips } from "./transcript/splitAudioIntoClips";
import type { Transcriber } from "./transcript/transcriber";
import { computeVoiceMetrics } from "./voice/computeVoiceMetrics";
import { measureVoice } from "./voice/measureVoice";
import { findPauses } from "./voice/pauses";

/** The share of the progress range given to `measureVoice`; transcription has the remainder. */
const VOICE_PROGRESS_SHARE = 0.15;

export interface PreparationOptions {
  audio: PcmAudio;
  transcriber: Transcriber;
  mode: AnalysisMode;
  /** Receives values from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Converts sound into the words and voice measurements that jurors receive. */
export async function prepareRecording(
  model: ModelSession,
  { audio, transcriber, mode, onProgress }: PreparationOptions,
): Promise<PreparedRecording> {
  const { signal } = model;
  const track = await measureVoice(audio, {
    signal,
    onProgress: (fraction) => onProgress(fraction * VOICE_PROGRESS_SHARE),
  });
  const { durationSec } = track;

  const words: TimedWord[] = [];
  for (const clip of splitAudioIntoClips(track)) {
    throwIfAborted(signal);
    words.push(...(await transcriber.transcribeClip(audio, clip, signal)));
    onProgress(VOICE_PROGRESS_SHARE + (1 - VOICE_PROGRESS_SHARE) * (clip.endSec / durationSec));
  }
  if (words.length === 0) {
    throw new CodedError("no_speech", `no word was recognized in durationSec ${durationSec}`);
  }

  let segments = buildSegments(words, findPauses(track.speechRanges));
  if (mode === "testimony") {
    segments = await labelSpeakers(model, segments, computeVoiceMetrics(track, segments).segments);
  }
  return {
    durationSec,
    transcript: { segments },
    voiceMetrics: computeVoiceMetrics(track, segments),
  };
}
