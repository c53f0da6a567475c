// Synthesizes the sample recordings and `transcripts.json`. Requires espeak-ng and ffmpeg.
import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { BYTES_PER_SAMPLE } from "@empanel/analysis/audio/pcmAudio";
import { roundToDecimals } from "@empanel/analysis/statistics";
import { SAMPLE_RATE_HZ, type Speaker } from "@empanel/shared";
import { execa } from "execa";

import type { SampleTranscript } from "./sampleTranscripts";
import { type ScriptLine, SCRIPTS_BY_FILE_NAME } from "./scripts";

const DEFAULT_PAUSE_SEC = 1;
const PCM_ARGUMENTS = ["-f", "s16le", "-ac", "1", "-ar", String(SAMPLE_RATE_HZ)];
/** The attorney is quiet, as one who stands far from the microphone. */
const VOICE_ARGUMENTS: Record<Speaker, string[]> = {
  presenter: ["-v", "en-us", "-s", "150"],
  attorney: ["-v", "en-us+m3", "-s", "150", "-a", "35"],
  witness: ["-v", "en-us+f3", "-s", "135"],
};

async function synthesizeLine({ speaker, text }: ScriptLine): Promise<Uint8Array> {
  const speech = await execa("espeak-ng", [...VOICE_ARGUMENTS[speaker], "-z", "--stdout", text], {
    encoding: "buffer",
  });
  const resampled = await execa("ffmpeg", ["-i", "-", ...PCM_ARGUMENTS, "-"], {
    input: speech.stdout,
    encoding: "buffer",
    stripFinalNewline: false,
  });
  return resampled.stdout;
}

function createSilence(durationSec: number): Uint8Array {
  return new Uint8Array(Math.round(durationSec * SAMPLE_RATE_HZ) * BYTES_PER_SAMPLE);
}

function getPcmDurationSec(pcm: Uint8Array): number {
  return roundToDecimals(pcm.length / BYTES_PER_SAMPLE / SAMPLE_RATE_HZ, 2);
}

async function encodeSample(fileName: string, pcm: Uint8Array): Promise<void> {
  const videoArguments = [
    "-loop",
    "1",
    "-framerate",
    "2",
    "-i",
    "witness.svg",
    "-pix_fmt",
    "yuv420p",
    "-g",
    "20",
  ];
  const ffmpegArguments = [
    ["-y", ...PCM_ARGUMENTS, "-i", "-"],
    fileName.endsWith(".mp4") ? videoArguments : [],
    ["-t", String(getPcmDurationSec(pcm)), "-b:a", "20k", "-movflags", "faststart", fileName],
  ].flat();
  await execa("ffmpeg", ffmpegArguments, { input: pcm, cwd: import.meta.dirname });
}

async function generateSample(fileName: string, script: ScriptLine[]): Promise<SampleTranscript> {
  let pcm = Buffer.alloc(0);
  const lines: SampleTranscript["lines"] = [];
  for (const line of script) {
    const pauseSec = line.startSec
      ? line.startSec - getPcmDurationSec(pcm)
      : (line.pauseSec ?? DEFAULT_PAUSE_SEC);
    pcm = Buffer.concat([pcm, createSilence(pauseSec)]);
    const startSec = getPcmDurationSec(pcm);
    pcm = Buffer.concat([pcm, await synthesizeLine(line)]);
    lines.push({ startSec, endSec: getPcmDurationSec(pcm), text: line.text });
  }
  pcm = Buffer.concat([pcm, createSilence(DEFAULT_PAUSE_SEC)]);
  await encodeSample(fileName, pcm);
  return { durationSec: getPcmDurationSec(pcm), lines };
}

const transcripts: Record<string, SampleTranscript> = {};
for (const [fileName, script] of Object.entries(SCRIPTS_BY_FILE_NAME)) {
  transcripts[fileName] = await generateSample(fileName, script);
}
await writeFile(
  join(import.meta.dirname, "transcripts.json"),
  `${JSON.stringify(transcripts, null, 2)}\n`,
);
