import type { CaptureViewProps, Recorder } from "@empanel/app/services/recorder";
import type { IncomingFile } from "@empanel/app/services/storage";
import type { RecordingKind } from "@empanel/shared";
import { Asset } from "expo-asset";
import { type ReactNode, useEffect } from "react";

import { createFakeCapture } from "../../fakes/createFakeCapture";

const SAMPLE_FILES: Record<RecordingKind, IncomingFile> = {
  video: { name: "take.mp4", uri: Asset.fromModule(require("../../samples/examination.mp4")).uri },
  audio: {
    name: "take.m4a",
    uri: Asset.fromModule(require("../../samples/opening-take-1.m4a")).uri,
  },
};

function SampleCaptureView({ kind, facing, onReady }: CaptureViewProps): ReactNode {
  useEffect(() => onReady(createFakeCapture(() => SAMPLE_FILES[kind])), [kind, onReady]);
  if (kind === "audio") return null;
  const transform = facing === "front" ? "scaleX(-1)" : "none";
  return (
    <video
      src={SAMPLE_FILES.video.uri}
      muted
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover", transform }}
    />
  );
}

/** Uses neither camera nor microphone: every take is a sample recording. */
export const sampleRecorder: Recorder = {
  checkPermissions: async () => null,
  requestPermissions: async () => null,
  CaptureView: SampleCaptureView,
};
