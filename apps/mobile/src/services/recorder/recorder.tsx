import {
  type CaptureViewProps,
  type Recorder,
  RECORDING_BITS_PER_SEC,
} from "@empanel/app/services/recorder";
import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from "expo-audio";
import { Camera, CameraView } from "expo-camera";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import { AUDIO_RECORDING_OPTIONS, createAudioCapture } from "./audioCapture";
import { createCameraCapture } from "./cameraCapture";

function VideoCaptureView({ facing, onReady }: CaptureViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      mode="video"
      facing={facing}
      responsiveOrientationWhenOrientationLocked
      videoQuality="720p"
      videoBitrate={RECORDING_BITS_PER_SEC.video}
      onCameraReady={() => cameraRef.current && onReady(createCameraCapture(cameraRef.current))}
    />
  );
}

function AudioCaptureView({ onReady }: CaptureViewProps): ReactNode {
  const audioRecorder = useAudioRecorder(AUDIO_RECORDING_OPTIONS);
  useEffect(() => onReady(createAudioCapture(audioRecorder)), [audioRecorder, onReady]);
  return null;
}

export const recorder: Recorder = {
  async checkPermissions(kind) {
    if (kind === "video" && !(await Camera.getCameraPermissionsAsync()).granted) return "camera";
    return (await getRecordingPermissionsAsync()).granted ? null : "microphone";
  },
  async requestPermissions(kind) {
    if (kind === "video" && !(await Camera.requestCameraPermissionsAsync()).granted)
      return "camera";
    return (await requestRecordingPermissionsAsync()).granted ? null : "microphone";
  },
  CaptureView: (props) =>
    props.kind === "video" ? <VideoCaptureView {...props} /> : <AudioCaptureView {...props} />,
};
