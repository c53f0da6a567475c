import {
  CodedError,
  FRAME_JPEG_QUALITY,
  FRAME_LONG_SIDE_PX,
  type SampledFrame,
  throwIfAborted,
} from "@empanel/shared";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { VideoPlayer, VideoThumbnail } from "expo-video";

import { retryAfterBackground } from "../retryAfterBackground";
import { withLoadedPlayer } from "./withLoadedPlayer";

async function encodeThumbnail(thumbnail: VideoThumbnail): Promise<string> {
  const context = ImageManipulator.manipulate(thumbnail);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: FRAME_JPEG_QUALITY })
    .finally(() => image.release());
  const file = new File(uri);
  return file.base64().finally(() => file.delete());
}

/** Requests one time per call, because one bad frame rejects a whole batch. */
async function sampleFrame(player: VideoPlayer, timeSec: number): Promise<SampledFrame> {
  const [thumbnail] = await player.generateThumbnailsAsync([timeSec], {
    maxWidth: FRAME_LONG_SIDE_PX,
    maxHeight: FRAME_LONG_SIDE_PX,
  });
  if (!thumbnail) throw new Error(`no thumbnail at timeSec ${timeSec}`);
  return {
    timeSec,
    jpegBase64: await encodeThumbnail(thumbnail).finally(() => thumbnail.release()),
  };
}

export function sampleFrames(
  uri: string,
  timesSec: number[],
  signal: AbortSignal,
): Promise<SampledFrame[]> {
  return withLoadedPlayer(uri, async (_source, player) => {
    const frames: SampledFrame[] = [];
    for (const timeSec of timesSec) {
      throwIfAborted(signal);
      const frame = await retryAfterBackground(() => sampleFrame(player, timeSec)).catch(
        () => null,
      );
      if (frame) frames.push(frame);
    }
    // Without any frame, the video would be analyzed as audio only.
    if (frames.length === 0)
      throw new CodedError("unreadable_media", `no frame of uri ${uri} could be decoded`);
    return frames;
  });
}
