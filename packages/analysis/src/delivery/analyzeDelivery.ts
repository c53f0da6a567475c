import type { PreparedRecording, Speaker, VoiceSummary } from "@empanel/shared";

import { roundToDecimals } from "../statistics";
import { addSpeakingTimes, sumSpeakingTimeSec } from "../transcript/pace";
import type { DeliveryFinding } from "./deliveryFinding";
import { computeDeliveryPoints, type DeliveryPoint, findPaceDeviations } from "./deliveryWindows";
import { findPhrases } from "./findPhrases";
import {
  computeMedianAnswerDelaySec,
  findLongPauses,
  findSlowAnswers,
  listSegmentGaps,
} from "./findSilences";

export interface SpeakerDelivery {
  speaker: Speaker;
  voice: VoiceSummary;
  points: DeliveryPoint[];
  findings: DeliveryFinding[];
  /** A lower bound, because recognizers drop most fillers. */
  fillersPerMinute: number;
  /** Null except for a witness. */
  medianAnswerDelaySec: number | null;
}

export function analyzeDelivery(recording: PreparedRecording): SpeakerDelivery[] {
  const { transcript, voiceMetrics } = recording;
  const measuredSegments = addSpeakingTimes(transcript.segments).flatMap((segment, index) => {
    const voice = voiceMetrics.segments[index];
    return voice ? [{ ...segment, voice }] : [];
  });
  const gaps = listSegmentGaps(recording);
  const silences = [...findLongPauses(gaps), ...findSlowAnswers(gaps)];

  return voiceMetrics.speakers.map(({ speaker, ...voice }) => {
    const segments = measuredSegments.filter((segment) => segment.speaker === speaker);
    const fillers = findPhrases(segments, "filler");
    const speakingTimeSec = Math.max(1, sumSpeakingTimeSec(segments));
    return {
      speaker,
      voice,
      points: computeDeliveryPoints(segments),
      findings: [
        ...findPaceDeviations(segments),
        ...silences.filter((finding) => finding.speaker === speaker),
        ...fillers,
        ...findPhrases(segments, "hedge"),
      ],
      fillersPerMinute: roundToDecimals((fillers.length / speakingTimeSec) * 60, 1),
      medianAnswerDelaySec: speaker === "witness" ? computeMedianAnswerDelaySec(gaps) : null,
    };
  });
}
