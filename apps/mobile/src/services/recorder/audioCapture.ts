import { clampValue } from "@empanel/analysis/statistics";
import {
  type CaptureDevice,
  RECORDING_BITS_PER_SEC,
  type TakeOptions,
} from "@empanel/app/services/recorder";
import { CodedError } from "@empanel/shared";
import {
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
} from "expo-audio";
import { File } from "expo-file-system";
import { AppState } from "react-native";

const STATUS_INTERVAL_MS = 100;
/** The metering value that the level meter shows as silence. */
const METER_FLOOR_DB = -50;

export const AUDIO_RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: RECORDING_BITS_PER_SEC.audio,
  isMeteringEnabled: true,
  directory: "document",
};

export function createAudioCapture(recorder: AudioRecorder): CaptureDevice {
  let isStopRequested = false;

  /**
   * An interruption ends the take. The library would pause it instead, and a paused file is
   * unplayable if the system then terminates the app.
   */
  function waitForEndOfTake({ maxDurationSec, onStatus }: TakeOptions): Promise<void> {
    return new Promise((resolve) => {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "background") endTake();
      });
      const timer = setInterval(() => {
        const { isRecording, durationMillis, metering = METER_FLOOR_DB } = recorder.getStatus();
        const elapsedSec = durationMillis / 1000;
        onStatus({ elapsedSec, level: clampValue(1 - metering / METER_FLOOR_DB, 0, 1) });
        if (isStopRequested || !isRecording || elapsedSec >= maxDurationSec) endTake();
      }, STATUS_INTERVAL_MS);

      function endTake(): void {
        subscription.remove();
        clearInterval(timer);
        resolve();
      }
    });
  }

  return {
    async recordTake(options) {
      isStopRequested = false;
      try {
        await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
        // Without options, iOS would overwrite the previous file.
        await recorder.prepareToRecordAsync(AUDIO_RECORDING_OPTIONS);
        recorder.record();
        await waitForEndOfTake(options);
        await recorder.stop();
        if (!recorder.uri) throw new Error("recorder.uri is null after stop");
        return new File(recorder.uri);
      } catch (cause) {
        throw new CodedError("recording_failed", "the audio recorder wrote no file", { cause });
      } finally {
        // A call in progress can refuse the change, which must not discard the take.
        await Promise.allSettled([setAudioModeAsync({ allowsRecording: false })]);
      }
    },
    stopTake() {
      isStopRequested = true;
    },
  };
}
