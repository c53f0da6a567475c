import { AudioStreamError, streamAudioData } from "@siteed/audio-studio";
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { describe, expect, it, vi } from "vitest";

import { contentsByUri } from "../../../test/support/fakeFileSystem";
import { extractAudio } from "./extractAudio";
import { probeMedia } from "./probeMedia";
import { sampleFrames } from "./sampleFrames";

vi.mock("@siteed/audio-studio", () => ({
  streamAudioData: vi.fn(async () => ({})),
  AudioStreamError: class extends Error {},
}));
vi.mock("expo-video", () => ({ createVideoPlayer: vi.fn() }));
vi.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: vi.fn() },
  SaveFormat: {},
}));

const { signal } = new AbortController();
const VIDEO_SOURCE = { duration: 61.5, availableVideoTracks: [{ mimeType: "video/hevc" }] };

function mockChunks(chunks, result = { cancelled: false }) {
  streamAudioData.mockImplementation(async (_options, { onChunk }) => {
    for (const { samples, ...chunk } of chunks)
      onChunk({ sampleRate: 16_000, channels: 2, samples: Float32Array.from(samples), ...chunk });
    return result;
  });
}

function mockPlayer(events, methods = {}) {
  const listeners = {};
  const player = {
    addListener: (name, listener) => (listeners[name] = listener),
    replaceAsync: async () => events.forEach(([name, payload]) => listeners[name](payload)),
    release: vi.fn(),
    ...methods,
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

describe("extractAudio", () => {
  it("downmixes stereo chunks and accepts an empty last chunk", async () => {
    mockChunks([{ samples: [0.5, 0, -1, -1] }, { samples: [1, 1] }, { samples: [] }]);

    const audio = await extractAudio("take.mov", signal);

    expect([...(await audio.readSamples(0, 10))]).toEqual([8192, -32_768, 32_767]);
  });

  it("writes the final data size into the WAV header", async () => {
    mockChunks([{ samples: [0, 0, 0, 0, 0, 0] }]);

    const { uri } = await extractAudio("take.mov", signal);

    expect(contentsByUri.get(uri).readUInt32LE(40)).toBe(6);
  });

  it("refuses a chunk at another sample rate", async () => {
    mockChunks([{ samples: [0, 0], sampleRate: 44_100 }]);

    await expect(extractAudio("take.mov", signal)).rejects.toMatchObject({
      code: "unreadable_media",
    });
  });

  it("deletes the partial file when a canceled stream resolves", async () => {
    mockChunks([{ samples: [0, 0] }], { cancelled: true });

    await expect(
      extractAudio("take.mov", AbortSignal.abort(new Error("canceled"))),
    ).rejects.toThrow("canceled");
    expect(contentsByUri.size).toBe(0);
  });
});

describe("probeMedia", () => {
  it("skips the sourceLoad event of a cleared source", async () => {
    mockPlayer([
      ["sourceLoad", { duration: NaN, availableVideoTracks: [] }],
      ["sourceLoad", VIDEO_SOURCE],
    ]);

    expect(await probeMedia("take.mov")).toEqual({ kind: "video", durationSec: 61.5 });
  });

  it.each([
    ["no video track", []],
    ["cover art", [{ mimeType: "video/jpeg" }]],
  ])("treats a file with %s as audio", async (_name, availableVideoTracks) => {
    mockPlayer([["sourceLoad", { duration: 5, availableVideoTracks }]]);

    expect((await probeMedia("take.mp4")).kind).toBe("audio");
  });

  it("reports a video without sound", async () => {
    mockPlayer([["sourceLoad", VIDEO_SOURCE]]);
    streamAudioData.mockRejectedValue(
      Object.assign(new AudioStreamError(), { code: "ERR_AUDIO_STREAM_UNSUPPORTED_FORMAT" }),
    );

    await expect(probeMedia("take.mp4")).rejects.toMatchObject({ code: "no_audio_track" });
  });

  it("reports a file that the player cannot load", async () => {
    mockPlayer([["statusChange", { status: "error" }]]);

    await expect(probeMedia("take.mp4")).rejects.toMatchObject({ code: "unreadable_media" });
  });

  it("releases a player that never loads", async () => {
    const player = mockPlayer([]);

    await Promise.allSettled([probeMedia("take.mp4"), vi.advanceTimersByTimeAsync(20_000)]);

    expect(player.release).toHaveBeenCalledOnce();
  });
});

it("sampleFrames skips a frame that cannot be decoded", async () => {
  const generateThumbnailsAsync = vi
    .fn(async () => [{ release: vi.fn() }])
    .mockRejectedValueOnce(new Error("bad frame"));
  mockPlayer([["sourceLoad", VIDEO_SOURCE]], { generateThumbnailsAsync });
  new File("frame.jpg").write("jpeg");
  const image = { saveAsync: async () => ({ uri: "frame.jpg" }), release: vi.fn() };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release: vi.fn() });

  expect(await sampleFrames("take.mov", [1.5, 4.5], signal)).toEqual([
    { timeSec: 4.5, jpegBase64: "anBlZw==" },
  ]);
});
