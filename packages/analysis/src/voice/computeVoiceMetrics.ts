import {
  speakerSchema,
  type TranscriptSegment,
  type VoiceMetrics,
  type VoiceSummary,
} from "@empanel/shared";

import { computeSum, estimateStandardDeviation, getQuantile, roundToDecimals } from "../statistics";
import { addSpeakingTimes, computeWordsPerMinute, type PacedSegment } from "../transcript/pace";
import { findPauses } from "./pauses";
import { convertToSemitones, getFrameIndex, type VoiceTrack } from "./voiceTrack";

/** The level of the vowels; lower quantiles fall in the gaps between words. */
const LOUDNESS_QUANTILE = 0.75;
const MIN_VOICED_FRAME_COUNT = 3;

function collectSortedFrames(frames: Float32Array, segments: TranscriptSegment[]): Float32Array {
  const slices = segments.map(({ startSec, endSec }) =>
    frames.subarray(getFrameIndex(startSec), getFrameIndex(endSec) + 1),
  );
  const values = new Float32Array(computeSum(slices.map((slice) => slice.length)));
  let offset = 0;
  for (const slice of slices) {
    values.set(slice, offset);
    offset += slice.length;
  }
  return values.sort();
}

function summarizeVoice(track: VoiceTrack, segments: PacedSegment[]): VoiceSummary {
  const pitchHz = collectSortedFrames(track.pitchHz, segments).filter((value) => value > 0);
  const loudnessDb = collectSortedFrames(track.loudnessDb, segments);
  const hasPitch = pitchHz.length >= MIN_VOICED_FRAME_COUNT;
  return {
    wordsPerMinute: computeWordsPerMinute(segments),
    medianPitchHz: hasPitch ? roundToDecimals(getQuantile(pitchHz, 0.5), 1) : null,
    pitchDeviationSemitones: hasPitch
      ? roundToDecimals(estimateStandardDeviation(pitchHz.map(convertToSemitones)), 1)
      : null,
    loudnessDb: roundToDecimals(getQuantile(loudnessDb, LOUDNESS_QUANTILE), 1),
  };
}

export function computeVoiceMetrics(
  track: VoiceTrack,
  segments: TranscriptSegment[],
): VoiceMetrics {
  const pacedSegments = addSpeakingTimes(segments);
  return {
    ...summarizeVoice(track, pacedSegments),
    pauses: findPauses(track.speechRanges),
    segments: pacedSegments.map((segment) => summarizeVoice(track, [segment])),
    speakers: speakerSchema.options.flatMap((speaker) => {
      const speakerSegments = pacedSegments.filter((segment) => segment.speaker === speaker);
      return speakerSegments.length > 0
        ? [{ speaker, ...summarizeVoice(track, speakerSegments) }]
        : [];
    }),
  };
}
