import { setAudioModeAsync } from "expo-audio";
import { File, Paths } from "expo-file-system";
import { AppState } from "react-native";
import { beforeEach, describe, expect, it, vi } from "vitest";

import { createAudioCapture } from "./audioCapture";
import { createCameraCapture } from "./cameraCapture";

vi.mock("expo-audio", () => ({ RecordingPresets: {}, setAudioModeAsync: vi.fn() }));

const TAKE_OPTIONS = { maxDurationSec: 600, onStatus: () => {} };

describe("the camera", () => {
  it("keeps the partial file of an interrupted take that rejects", async () => {
    async function recordAsync() {
      new File(Paths.cache, "Camera/partial.mov").write("video");
      throw new Error("session interrupted");
    }

    expect(await createCameraCapture({ recordAsync }).recordTake(TAKE_OPTIONS)).toMatchObject({
      name: "partial.mov",
    });
  });

  it("does not return an earlier file for a take that wrote none", async () => {
    new File(Paths.cache, "Camera/earlier.mov").write("video");
    const capture = createCameraCapture({
      recordAsync: () => Promise.reject(new Error("camera busy")),
    });

    await expect(capture.recordTake(TAKE_OPTIONS)).rejects.toMatchObject({
      code: "recording_failed",
    });
  });
});

describe("the audio recorder", () => {
  let status, recorder, capture, outcome;
  beforeEach(async () => {
    status = { isRecording: true, durationMillis: 5000 };
    recorder = {
      uri: "take.m4a",
      prepareToRecordAsync: vi.fn(),
      record: vi.fn(),
      stop: vi.fn(),
      getStatus: () => status,
    };
    capture = createAudioCapture(recorder);
    outcome = capture.recordTake(TAKE_OPTIONS).catch((error) => error);
    await vi.advanceTimersByTimeAsync(1000);
  });

  it("continues until the take is ended", () => {
    expect(recorder.stop).not.toHaveBeenCalled();
  });

  it.each([
    ["the user stops it", () => capture.stopTake()],
    ["it reaches the limit", () => (status.durationMillis = 600_000)],
    ["a call pauses the recorder", () => (status.isRecording = false)],
    [
      "the app enters the background",
      () => AppState.addEventListener.mock.lastCall[1]("background"),
    ],
  ])("returns the take when %s", async (_name, endTake) => {
    endTake();
    await vi.advanceTimersByTimeAsync(100);

    expect(await outcome).toMatchObject({ uri: "take.m4a" });
  });

  it("leaves the recording audio mode only after stopping", async () => {
    capture.stopTake();
    await vi.advanceTimersByTimeAsync(100);

    expect(setAudioModeAsync.mock.invocationCallOrder[1]).toBeGreaterThan(
      recorder.stop.mock.invocationCallOrder[0],
    );
  });

  it("fails a take without a file", async () => {
    recorder.uri = null;
    capture.stopTake();
    await vi.advanceTimersByTimeAsync(100);

    expect(await outcome).toMatchObject({ code: "recording_failed" });
  });
});
