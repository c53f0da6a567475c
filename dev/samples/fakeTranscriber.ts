import { getDurationSec, type PcmAudio, readTimeRange } from "@empanel/analysis/audio/pcmAudio";
import { distributeWords, type Transcriber } from "@empanel/analysis/transcript/transcriber";
import { measureLoudness } from "@empanel/analysis/voice/loudness";
import { findSpeechRanges } from "@empanel/analysis/voice/pauses";
import { FRAME_SAMPLE_COUNT } from "@empanel/analysis/voice/voiceTrack";
import type { TimedWord, TimeRange } from "@empanel/shared";

import { SAMPLE_TRANSCRIPTS, type SampleTranscript } from "./sampleTranscripts";
import { FIRST_OPENING_SCRIPT } from "./scripts";

/** Decoders differ in how much encoder padding they keep. */
const DURATION_MATCH_TOLERANCE_SEC = 0.15;
const WORDS_PER_SEC = 3;
const SCRIPT_WORDS = FIRST_OPENING_SCRIPT.flatMap((line) => line.text.split(" "));

const nextWordIndexByAudio = new WeakMap<PcmAudio, number>();

function findSampleTranscript(audio: PcmAudio): SampleTranscript | undefined {
  return Object.values(SAMPLE_TRANSCRIPTS).find(
    ({ durationSec }) =>
      Math.abs(durationSec - getDurationSec(audio)) <= DURATION_MATCH_TOLERANCE_SEC,
  );
}

function takeScriptText(audio: PcmAudio, wordCount: number): string {
  const startIndex = nextWordIndexByAudio.get(audio) ?? 0;
  nextWordIndexByAudio.set(audio, startIndex + wordCount);
  return Array.from(
    { length: wordCount },
    (_, index) => SCRIPT_WORDS[(startIndex + index) % SCRIPT_WORDS.length],
  ).join(" ");
}

async function alignScriptToSpeech(audio: PcmAudio, clip: TimeRange): Promise<TimedWord[]> {
  const samples = await readTimeRange(audio, clip);
  const loudnessDb = measureLoudness(samples, Math.floor(samples.length / FRAME_SAMPLE_COUNT));
  return findSpeechRanges(loudnessDb).flatMap(({ startSec, endSec }) => {
    const text = takeScriptText(audio, Math.ceil((endSec - startSec) * WORDS_PER_SEC));
    return distributeWords(text, {
      startSec: clip.startSec + startSec,
      endSec: clip.startSec + endSec,
    });
  });
}

/** Returns a sample's own words. Any other recording gets a sample script, timed to its speech. */
export const fakeTranscriber: Transcriber = {
  async transcribeClip(audio, clip) {
    const transcript = findSampleTranscript(audio);
    if (!transcript) return alignScriptToSpeech(audio, clip);
    return transcript.lines
      .flatMap((line) => distributeWords(line.text, line))
      .filter((word) => word.startSec >= clip.startSec && word.startSec < clip.endSec);
  },
};
