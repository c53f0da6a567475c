import type { CaptureDevice } from "@empanel/app/services/recorder";
import { CodedError } from "@empanel/shared";
import type { CameraView } from "expo-camera";
import { File } from "expo-file-system";

import { CAMERA_DIRECTORY, listEntries } from "../storage/directories";

const STATUS_INTERVAL_MS = 250;

export function createCameraCapture(camera: CameraView): CaptureDevice {
  return {
    async recordTake({ maxDurationSec, onStatus }) {
      const earlierUris = listEntries(CAMERA_DIRECTORY).map((entry) => entry.uri);
      // The camera emits no progress events.
      const startMs = performance.now();
      const timer = setInterval(
        () => onStatus({ elapsedSec: (performance.now() - startMs) / 1000, level: 0 }),
        STATUS_INTERVAL_MS,
      );
      try {
        // iOS applies `videoBitrate` only when a codec is named.
        const video = await camera.recordAsync({ maxDuration: maxDurationSec, codec: "avc1" });
        if (!video) throw new Error("recordAsync resolved without a file");
        return new File(video.uri);
      } catch (cause) {
        // After an interruption iOS can reject although it wrote the take.
        const partialFile = listEntries(CAMERA_DIRECTORY).find(
          (entry) => !earlierUris.includes(entry.uri),
        );
        if (partialFile) return partialFile;
        throw new CodedError("recording_failed", "the camera wrote no file", { cause });
      } finally {
        clearInterval(timer);
      }
    },
    stopTake: () => camera.stopRecording(),
  };
}
