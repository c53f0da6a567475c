import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { getSamplePath } from "@empanel/dev/samples/getSamplePath";
import { execa } from "execa";
import { afterAll, beforeEach, expect, it } from "vitest";

import { SILENT_WAV, startTestServer } from "./support/testServer";

const directory = await mkdtemp(join(tmpdir(), "empanel-formats-"));
afterAll(() => rm(directory, { recursive: true }));

let server;
beforeEach(async () => {
  server = await startTestServer();
});

async function runFfmpeg(inputArguments, outputOptions) {
  const outputPath = join(directory, "output");
  await execa("ffmpeg", ["-y", ...inputArguments, ...outputOptions.split(" "), outputPath]);
  return readFile(outputPath);
}

function transcodeSample(outputOptions) {
  return runFfmpeg(["-t", "8", "-i", getSamplePath("examination.mp4")], outputOptions);
}

function generateSilence(durationSec, outputOptions) {
  return runFfmpeg(
    ["-f", "lavfi", "-t", String(durationSec), "-i", "anullsrc=r=8000:cl=mono"],
    outputOptions,
  );
}

async function analyzeBytes(bytes, plan = "free") {
  return (await server.createUser(plan)).runAnalysis(new Blob([bytes]));
}

it.each([
  ["a mov video", "-f mov"],
  ["an audio-only mp4", "-vn -f mp4"],
  ["a fragmented mp4", "-movflags frag_keyframe+empty_moov -f mp4"],
  ["an mp3 with cover art", "-c:v mjpeg -f mp3"],
  ["a stereo 48 kHz wav", "-ac 2 -ar 48000 -f wav"],
  ["an 8 kHz wav", "-ar 8000 -f wav"],
  ["a 24-bit wav", "-c:a pcm_s24le -f wav"],
  ["a wav without a declared size", "-seekable 0 -f wav"],
])("decodes %s, whatever its file name", async (_name, outputOptions) => {
  const { result } = await analyzeBytes(await transcodeSample(outputOptions));

  expect(result.durationSec).toBeCloseTo(8, 0);
});

it.each(["-f mp4", "-movflags faststart -f mp4", "-vn -f mp3", "-f wav"])(
  "refuses the first half of a file written with %s",
  async (outputOptions) => {
    const bytes = await transcodeSample(outputOptions);

    expect(await analyzeBytes(bytes.subarray(0, bytes.length / 2))).toMatchObject({
      error: { code: "unreadable_media" },
    });
  },
);

it.each([
  ["an empty file", () => "", "unreadable_media"],
  ["an unsupported container", () => transcodeSample("-vn -f flac"), "unreadable_media"],
  [
    "a playlist",
    () =>
      `#EXTM3U\n#EXT-X-TARGETDURATION:9\n#EXTINF:9,\n${getSamplePath("opening-take-1.m4a")}\n#EXT-X-ENDLIST\n`,
    "unreadable_media",
  ],
  ["a video without sound", () => transcodeSample("-an -f mp4"), "no_audio_track"],
  ["silence", () => SILENT_WAV, "no_speech"],
])("refuses %s", async (_name, createBytes, code) => {
  expect(await analyzeBytes(await createBytes())).toMatchObject({ error: { code } });
});

it("refuses 50 minutes on a subscription", async () => {
  const { error } = await analyzeBytes(
    await generateSilence(3000, "-c:a pcm_u8 -f wav"),
    "monthly",
  );

  expect(error).toEqual({
    code: "recording_too_long",
    message: expect.stringContaining("maxDurationSec 2700"),
  });
});

it("stops decoding just past the limit when the header understates the duration", async () => {
  const bytes = await generateSilence(900, "-f mp3");
  // The frame count follows the tag and the flags of the Xing header.
  bytes.writeUInt32BE(100, bytes.indexOf("Info") + 8);

  expect((await analyzeBytes(bytes)).error.message).toMatch(
    /^durationSec 60[3-9]\S* exceeds maxDurationSec 600$/,
  );
});
