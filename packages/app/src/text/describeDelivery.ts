import type { SpeakerDelivery } from "@empanel/analysis/delivery/analyzeDelivery";
import type { DeliveryFinding } from "@empanel/analysis/delivery/deliveryFinding";
import {
  ANSWER_DELAY_GUIDE,
  classifyPitchDeviation,
  FILLER_GUIDE,
  PACE_GUIDE,
  PAUSE_GUIDE,
  type PitchClass,
} from "@empanel/analysis/delivery/guides";

import { formatCount } from "./labels";

/** A change of about this size is plainly audible. */
const NOTICEABLE_LOUDNESS_RANGE_DB = 6;

const PITCH_MEANINGS: Record<PitchClass, string> = {
  flat: "The voice stays close to one note, so key points sound like the rest. Conversation moves 2 to 4 semitones.",
  conversational:
    "The voice rises and falls as it does in conversation, within the guide of 2 to 4 semitones.",
  animated:
    "The voice moves more than the 2 to 4 semitones of conversation. That sounds lively, and can sound theatrical.",
};

export interface DeliveryMeasure {
  id: "pace" | "pitch" | "loudness" | "answerDelay" | "pauses" | "fillers" | "hedges";
  title: string;
  value: string;
  meaning: string;
  findings: DeliveryFinding[];
}

export function describeFinding(finding: DeliveryFinding): string {
  switch (finding.kind) {
    case "fastPace":
      return `Rushed, ${finding.wordsPerMinute} words a minute`;
    case "slowPace":
      return `Slow, ${finding.wordsPerMinute} words a minute`;
    case "longPause":
      return `${finding.durationSec} s of silence follows`;
    case "slowAnswer":
      return `Answered after ${finding.durationSec} s`;
    case "filler":
    case "hedge":
      return `“${finding.phrase}”`;
  }
}

function describePace(wordsPerMinute: number): string {
  const guide = `the ${PACE_GUIDE.min} to ${PACE_GUIDE.max} words a minute that listeners follow most easily`;
  if (wordsPerMinute < PACE_GUIDE.min) return `Slower than ${guide}. Attention may drift.`;
  return wordsPerMinute > PACE_GUIDE.max
    ? `Faster than ${guide}. Details may be missed.`
    : `Within ${guide}.`;
}

function describeFillers(fillerCount: number, fillersPerMinute: number): string {
  const caveat = "Transcription drops many “um”s and “uh”s";
  if (fillerCount === 0) return `${caveat}, so listen back to be sure.`;
  const rate = `At least ${fillersPerMinute} a minute`;
  if (fillersPerMinute >= FILLER_GUIDE.priorityPerMinute)
    return `${rate}, which is enough to distract. Try a silent pause instead.`;
  return `${rate}; listeners start to notice above ${FILLER_GUIDE.harmlessPerMinute}. ${caveat}.`;
}

/** Words each measurement for an attorney. The Delivery screen and the exports both show these. */
export function describeDelivery({
  voice,
  points,
  findings,
  fillersPerMinute,
  medianAnswerDelaySec,
}: SpeakerDelivery): DeliveryMeasure[] {
  function selectFindings(...kinds: DeliveryFinding["kind"][]): DeliveryFinding[] {
    return findings.filter((finding) => kinds.includes(finding.kind));
  }
  const pauses = selectFindings("longPause");
  const fillers = selectFindings("filler");
  const hedges = selectFindings("hedge");
  const semitones = voice.pitchDeviationSemitones;
  const levelsDb = points.map((point) => point.loudnessDb);
  const loudnessRangeDb = Math.round(Math.max(...levelsDb) - Math.min(...levelsDb));

  const measures: DeliveryMeasure[] = [
    {
      id: "pace",
      title: "Pace",
      value: `${voice.wordsPerMinute} words/min`,
      meaning: describePace(voice.wordsPerMinute),
      findings: selectFindings("fastPace", "slowPace"),
    },
    {
      id: "pitch",
      title: "Pitch variation",
      value: semitones === null ? "Not measured" : formatCount(semitones, "semitone"),
      meaning:
        semitones === null
          ? "There was too little clear voice to measure."
          : PITCH_MEANINGS[classifyPitchDeviation(semitones)],
      findings: [],
    },
    {
      id: "loudness",
      title: "Loudness",
      value: `${loudnessRangeDb} dB range`,
      meaning:
        loudnessRangeDb < NOTICEABLE_LOUDNESS_RANGE_DB
          ? "Volume holds steady from passage to passage."
          : "Some passages are plainly softer than others. Check that the quiet ones are meant to be.",
      findings: [],
    },
    {
      id: "pauses",
      title: "Long pauses",
      value: `${pauses.length} found`,
      meaning: `A short pause adds weight. Over ${PAUSE_GUIDE.maxInsideSentenceSec} seconds inside a sentence, or ${PAUSE_GUIDE.maxSec} anywhere, can sound like a lost place.`,
      findings: pauses,
    },
    {
      id: "fillers",
      title: "Fillers",
      value: fillers.length > 0 ? `${fillers.length} or more` : "None transcribed",
      meaning: describeFillers(fillers.length, fillersPerMinute),
      findings: fillers,
    },
    {
      id: "hedges",
      title: "Hedges",
      value: `${hedges.length} found`,
      meaning:
        "Words like “I think” and “sort of” signal doubt. Keep them only where the doubt is real.",
      findings: hedges,
    },
  ];
  if (medianAnswerDelaySec !== null) {
    measures.push({
      id: "answerDelay",
      title: "Delay before answers",
      value: `${medianAnswerDelaySec} s typical`,
      meaning: `A steady beat before answering is good practice. A wait over ${ANSWER_DELAY_GUIDE.maxSec} seconds, and twice the usual, stands out.`,
      findings: selectFindings("slowAnswer"),
    });
  }
  return measures;
}
