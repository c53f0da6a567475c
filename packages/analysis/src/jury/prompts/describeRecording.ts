import type { PreparedRecording, VoiceMetrics, VoiceSummary } from "@empanel/shared";

import { listSegmentGaps } from "../../delivery/findSilences";
import { classifyPitchDeviation, PACE_GUIDE } from "../../delivery/guides";
import { wrapInTag } from "../../model/wrapInTag";

const MIN_MARKED_PAUSE_SEC = 1;
const MIN_MARKED_LOUDNESS_CHANGE_DB = 4;
/** Pace and pitch deviation are unreliable for shorter segments. */
const MIN_MEASURED_WORD_COUNT = 5;

function describeSegmentVoice(voice: VoiceSummary, speakerVoice: VoiceSummary): string {
  const descriptions = [`${voice.wordsPerMinute} wpm`];
  if (voice.pitchDeviationSemitones !== null) {
    descriptions.push(classifyPitchDeviation(voice.pitchDeviationSemitones));
  }
  const loudnessChangeDb = voice.loudnessDb - speakerVoice.loudnessDb;
  if (Math.abs(loudnessChangeDb) >= MIN_MARKED_LOUDNESS_CHANGE_DB) {
    descriptions.push(loudnessChangeDb > 0 ? "louder" : "softer");
  }
  return ` (${descriptions.join(", ")})`;
}

function formatTranscript(recording: PreparedRecording): string {
  const { transcript, voiceMetrics } = recording;
  const gaps = listSegmentGaps(recording);
  const lines = transcript.segments.flatMap((segment, index) => {
    const voice = voiceMetrics.segments[index];
    const speakerVoice = voiceMetrics.speakers.find(({ speaker }) => speaker === segment.speaker);
    const isMeasured = voice && speakerVoice && segment.words.length >= MIN_MEASURED_WORD_COUNT;
    const delivery = isMeasured ? describeSegmentVoice(voice, speakerVoice) : "";
    const line = `[${segment.startSec.toFixed(1)}] ${segment.speaker}${delivery}: ${segment.text}`;

    const pauseSec = gaps[index]?.durationSec ?? 0;
    return pauseSec >= MIN_MARKED_PAUSE_SEC
      ? [line, `(silence, ${pauseSec.toFixed(1)} s)`]
      : [line];
  });
  return lines.join("\n");
}

function describeSpeakerVoice({
  speaker,
  wordsPerMinute,
  pitchDeviationSemitones,
}: VoiceMetrics["speakers"][number]): string {
  const tone =
    pitchDeviationSemitones === null
      ? "not measurable"
      : classifyPitchDeviation(pitchDeviationSemitones);
  return `${speaker}: ${wordsPerMinute} words per minute overall, tone ${tone}`;
}

export function describeRecording(recording: PreparedRecording): string {
  return `The recording lasts ${Math.round(recording.durationSec)} seconds. Each transcript line begins with its time in seconds. The parentheses give how the line sounded, as measured from the audio: words per minute (${PACE_GUIDE.min} to ${PACE_GUIDE.max} is easy to follow), tone (flat, conversational or animated), and whether it was louder or softer than is usual for that speaker. A silence of 1 to 3 seconds between sentences is ordinarily heard as emphasis.

The transcript is machine-made. An odd word, a misspelled name or strange punctuation is the recognizer's error and not the speaker's. The recognizer also drops most "um" and "uh", so their absence means nothing.

${wrapInTag("voice", recording.voiceMetrics.speakers.map(describeSpeakerVoice).join("\n"))}

${wrapInTag("transcript", formatTranscript(recording))}`;
}
