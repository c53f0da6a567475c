import {
  speakerSchema,
  type TranscriptSegment,
  type VoiceMetrics,
  type VoiceSummary,
} from "@empanel/shared";

import { computeSum, getQuantile, roundToDecimals } from "../statistics";
import { addSpeakingTimes, computeWordsPerMinute, type PacedSegment } from "../transcript/pace";
import { findPauses } from "./pauses";
import { getFrameIndex, type VoiceTrack } from "./voiceTrack";

/** The interquartile range of a normal distribution, in standard deviations. */
const NORMAL_INTERQUARTILE_RANGE = 1.349;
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

/** Estimates the standard deviation from the quartiles, which octave errors do not move. */
function computePitchDeviationSemitones(sortedPitchHz: Float32Array): number {
  const rangeSemitones =
    12 * Math.log2(getQuantile(sortedPitchHz, 0.75) / getQuantile(sortedPitchHz, 0.25));
  return roundToDecimals(rangeSemitones / NORMAL_INTERQUARTILE_RANGE, 1);
}

function summarizeVoice(track: VoiceTrack, segments: PacedSegment[]): VoiceSummary {
  const pitchHz = collectSortedFrames(track.pitchHz, segments).filter((value) => value > 0);
  const loudnessDb = collectSortedFrames(track.loudnessDb, segments);
  const hasPitch = pitchHz.length >= MIN_VOICED_FRAME_COUNT;
  return {
    wordsPerMinute: computeWordsPerMinute(segments),
    medianPitchHz: hasPitch ? roundToDecimals(getQuantile(pitchHz, 0.5), 1) : null,
    pitchDeviationSemitones: hasPitch ? computePitchDeviationSemitones(pitchHz) : null,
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
