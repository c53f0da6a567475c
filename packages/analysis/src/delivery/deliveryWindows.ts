import type { VoiceSummary } from "@empanel/shared";

import { computeMedian, estimateStandardDeviation, roundToDecimals } from "../statistics";
import { computeWordsPerMinute, type PacedSegment, sumSpeakingTimeSec } from "../transcript/pace";
import { convertToSemitones } from "../voice/voiceTrack";
import type { DeliveryFinding } from "./deliveryFinding";
import { PACE_GUIDE } from "./guides";

/** A chart has about this many points, unless its windows would fall below `MIN_CHART_WINDOW_SEC`. */
const CHART_POINT_COUNT = 40;
const MIN_CHART_WINDOW_SEC = 12;
/** A recording too short for `MIN_CHART_WINDOW_SEC` is still divided into this many windows. */
const MIN_CHART_POINT_COUNT = 5;

export interface MeasuredSegment extends PacedSegment {
  voice: VoiceSummary;
}

export interface DeliveryPoint extends Omit<VoiceSummary, "medianPitchHz"> {
  timeSec: number;
}

type SegmentWindow = [MeasuredSegment, ...MeasuredSegment[]];

/** Groups consecutive `segments` by `windowSec` of speech. A shorter remainder joins the last group. */
function groupIntoWindows(segments: MeasuredSegment[], windowSec: number): SegmentWindow[] {
  const windows: SegmentWindow[] = [];
  let remainingSec = sumSpeakingTimeSec(segments);
  for (const segment of segments) {
    const window = windows.at(-1);
    if (window && Math.min(sumSpeakingTimeSec(window), remainingSec) < windowSec)
      window.push(segment);
    else windows.push([segment]);
    remainingSec -= segment.speakingTimeSec;
  }
  return windows;
}

/** Combines the variation within segments and between them, as the speaker's overall value does. */
function combinePitchDeviations(voices: VoiceSummary[]): number | null {
  const withinSemitones = voices.flatMap((voice) => voice.pitchDeviationSemitones ?? []);
  if (withinSemitones.length === 0) return null;
  const levelsSemitones = voices.flatMap(({ medianPitchHz }) =>
    medianPitchHz ? convertToSemitones(medianPitchHz) : [],
  );
  const betweenSemitones = estimateStandardDeviation(Float32Array.from(levelsSemitones).sort());
  return roundToDecimals(Math.hypot(computeMedian(withinSemitones), betweenSemitones), 1);
}

/** `segments` belong to one speaker. */
export function computeDeliveryPoints(segments: MeasuredSegment[]): DeliveryPoint[] {
  const speakingTimeSec = sumSpeakingTimeSec(segments);
  const minWindowSec = Math.min(MIN_CHART_WINDOW_SEC, speakingTimeSec / MIN_CHART_POINT_COUNT);
  const windowSec = Math.max(minWindowSec, speakingTimeSec / CHART_POINT_COUNT);
  return groupIntoWindows(segments, windowSec).map((window) => ({
    timeSec: window[0].startSec,
    wordsPerMinute: computeWordsPerMinute(window),
    pitchDeviationSemitones: combinePitchDeviations(window.map(({ voice }) => voice)),
    loudnessDb: computeMedian(window.map(({ voice }) => voice.loudnessDb)),
  }));
}

/** `segments` belong to one speaker. */
export function findPaceDeviations(segments: MeasuredSegment[]): DeliveryFinding[] {
  return groupIntoWindows(segments, PACE_GUIDE.windowSec)
    .filter((window) => sumSpeakingTimeSec(window) >= PACE_GUIDE.windowSec)
    .flatMap((window): DeliveryFinding[] => {
      const { speaker, startSec, text } = window[0];
      const wordsPerMinute = computeWordsPerMinute(window);
      const finding = { speaker, timeSec: startSec, quote: text, wordsPerMinute };
      if (wordsPerMinute > PACE_GUIDE.flagAbove) return [{ kind: "fastPace", ...finding }];
      if (wordsPerMinute < PACE_GUIDE.flagBelow) return [{ kind: "slowPace", ...finding }];
      return [];
    });
}
