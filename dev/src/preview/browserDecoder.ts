import { downmixToPcm } from "@empanel/analysis/audio/pcmAudio";
import type { MediaDecoder } from "@empanel/app/services/media";
import {
  CodedError,
  FRAME_JPEG_QUALITY,
  FRAME_LONG_SIDE_PX,
  SAMPLE_RATE_HZ,
  type SampledFrame,
} from "@empanel/shared";

import { createMemoryAudio, encodeWav } from "../../samples/syntheticAudio";
import { fetchBlob } from "./browserStorage";

/** Resolves with null when the file has no video track that the browser can decode. */
function loadVideo(uri: string): Promise<HTMLVideoElement | null> {
  return new Promise((resolve) => {
    const video = document.createElement("video");
    video.addEventListener("loadedmetadata", () => resolve(video.videoWidth > 0 ? video : null));
    video.addEventListener("error", () => resolve(null));
    video.src = uri;
  });
}

async function decodeAudioTrack(uri: string): Promise<AudioBuffer> {
  const bytes = await (await fetchBlob(uri)).arrayBuffer();
  return new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ).decodeAudioData(bytes);
}

async function renderMono(buffer: AudioBuffer): Promise<Float32Array> {
  const context = new OfflineAudioContext(1, buffer.length, SAMPLE_RATE_HZ);
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  source.start();
  return (await context.startRendering()).getChannelData(0);
}

async function captureFrame(video: HTMLVideoElement, timeSec: number): Promise<SampledFrame> {
  await new Promise((resolve, reject) => {
    video.addEventListener("seeked", resolve, { once: true });
    video.addEventListener("error", () =>
      reject(new CodedError("unreadable_media", `seeking to timeSec ${timeSec} failed`)),
    );
    video.currentTime = timeSec;
  });
  const scale = Math.min(1, FRAME_LONG_SIDE_PX / Math.max(video.videoWidth, video.videoHeight));
  const canvas = document.createElement("canvas");
  canvas.width = video.videoWidth * scale;
  canvas.height = video.videoHeight * scale;
  canvas.getContext("2d")?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return {
    timeSec,
    jpegBase64: canvas.toDataURL("image/jpeg", FRAME_JPEG_QUALITY).replace(/^.*,/, ""),
  };
}

export const browserDecoder: MediaDecoder = {
  async probeMedia(uri) {
    const video = await loadVideo(uri);
    const audio = await decodeAudioTrack(uri).catch((cause: unknown) => {
      throw new CodedError(
        video ? "no_audio_track" : "unreadable_media",
        "decodeAudioData failed",
        { cause },
      );
    });
    return { kind: video ? "video" : "audio", durationSec: (video ?? audio).duration };
  },

  async extractAudio(uri) {
    const audio = createMemoryAudio(downmixToPcm(await renderMono(await decodeAudioTrack(uri)), 1));
    const wavUri = URL.createObjectURL(await encodeWav(audio));
    return { ...audio, uri: wavUri, deleteFile: () => URL.revokeObjectURL(wavUri) };
  },

  async sampleFrames(uri, timesSec, signal) {
    const video = await loadVideo(uri);
    if (!video) throw new CodedError("unreadable_media", `uri ${uri} has no video track`);
    const frames: SampledFrame[] = [];
    for (const timeSec of timesSec) {
      signal.throwIfAborted();
      frames.push(await captureFrame(video, timeSec));
    }
    return frames;
  },
};
