import type { RecordingKind } from "@empanel/shared";
import type { ComponentType } from "react";

import type { IncomingFile } from "./storage";

export const RECORDING_BITS_PER_SEC: Record<RecordingKind, number> = {
  video: 2_000_000,
  audio: 64_000,
};

export type RecorderPermission = "camera" | "microphone";
export type CameraFacing = "front" | "back";

export interface TakeStatus {
  elapsedSec: number;
  /** The microphone level from 0 to 1. Always 0 for video. */
  level: number;
}

export interface TakeOptions {
  maxDurationSec: number;
  onStatus: (status: TakeStatus) => void;
}

export interface CaptureDevice {
  /** Resolves when the take ends: by `stopTake`, at `maxDurationSec`, or by an interruption. */
  recordTake(options: TakeOptions): Promise<IncomingFile>;
  stopTake(): void;
}

export interface CaptureViewProps {
  kind: RecordingKind;
  facing: CameraFacing;
  onReady: (device: CaptureDevice) => void;
}

/** The permission methods resolve with the first permission that is missing, or null. */
export interface Recorder {
  checkPermissions(kind: RecordingKind): Promise<RecorderPermission | null>;
  requestPermissions(kind: RecordingKind): Promise<RecorderPermission | null>;
  /** Fills its parent with the camera preview for video, and draws nothing for audio. */
  CaptureView: ComponentType<CaptureViewProps>;
}
