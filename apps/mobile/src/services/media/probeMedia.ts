import type { MediaProperties } from "@empanel/app/services/media";
import { CodedError } from "@empanel/shared";
import { AudioStreamError, streamAudioData } from "@siteed/audio-studio";

import { withLoadedPlayer } from "./withLoadedPlayer";

const AUDIO_PROBE_MS = 1000;
const COVER_ART_MIME_PATTERN = /jpeg|png/;

export async function probeMedia(uri: string): Promise<MediaProperties> {
  const { duration, availableVideoTracks } = await withLoadedPlayer(uri, (source) => source);
  const hasVideo = availableVideoTracks.some(
    (track) => !COVER_ART_MIME_PATTERN.test(track.mimeType ?? ""),
  );

  // `availableAudioTracks` omits ordinary tracks, so only decoding shows that there is sound.
  await streamAudioData({ fileUri: uri, endTimeMs: AUDIO_PROBE_MS }, { onChunk: () => {} }).catch(
    (cause: unknown) => {
      if (
        !(cause instanceof AudioStreamError) ||
        cause.code !== "ERR_AUDIO_STREAM_UNSUPPORTED_FORMAT"
      ) {
        throw new CodedError("import_failed", `decoding failed for uri ${uri}`, { cause });
      }
      throw new CodedError(
        hasVideo ? "no_audio_track" : "unreadable_media",
        `uri ${uri} has no decodable audio track`,
        { cause },
      );
    },
  );
  return { kind: hasVideo ? "video" : "audio", durationSec: duration };
}
