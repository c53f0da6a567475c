import { createSyntheticAudio } from "@empanel/dev/samples/syntheticAudio";
import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { Platform } from "react-native";
import { beforeEach, describe, expect, it, vi } from "vitest";

import { contentsByUri } from "../../../test/support/fakeFileSystem";
import { speechRecognizer } from "./speechRecognizer";

const listeners = vi.hoisted(() => new Map());
vi.mock("expo-localization", () => ({ getLocales: vi.fn(() => [{ languageTag: "en-US" }]) }));
vi.mock("expo-speech-recognition", () => ({
  AudioEncodingAndroid: {},
  ExpoSpeechRecognitionModule: {
    start: vi.fn(),
    abort: vi.fn(),
    supportsOnDeviceRecognition: vi.fn(() => true),
    getSupportedLocales: vi.fn(async () => ({ installedLocales: ["en-US", "de-DE"] })),
    requestMicrophonePermissionsAsync: vi.fn(async () => ({ granted: true })),
    addListener(name, listener) {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
  },
}));

const END_EVENT = ["end"];

beforeEach(() => {
  Object.assign(Platform, { OS: "ios", Version: "27.0" });
});

function createResultEvent(transcript, { isFinal = true, startTimeMillis } = {}) {
  const segments = startTimeMillis
    ? [
        {
          segment: transcript,
          startTimeMillis,
          endTimeMillis: startTimeMillis + 1000,
          confidence: 0.9,
        },
      ]
    : [];
  return ["result", { isFinal, results: [{ transcript, segments }] }];
}

/** Transcribes 30 s to 40 s while the recognizer emits `events`. Returns the words or the error. */
async function transcribeWithEvents(events, signal = new AbortController().signal) {
  recognizer.start.mockImplementation(() =>
    events.forEach(([name, payload]) => listeners.get(name)?.(payload)),
  );
  const transcriber = await speechRecognizer.createTranscriber();
  const outcome = transcriber
    .transcribeClip(
      createSyntheticAudio({ durationSec: 40, tones: [] }),
      { startSec: 30, endSec: 40 },
      signal,
    )
    .catch((error) => error);
  await vi.runAllTimersAsync();
  return outcome;
}

describe("a clip", () => {
  it("joins several final results, timed from the start of the recording", async () => {
    const events = [
      createResultEvent("Good", { startTimeMillis: 1000 }),
      createResultEvent("mourning", { isFinal: false }),
      createResultEvent("morning", { startTimeMillis: 4000 }),
      END_EVENT,
    ];

    expect(await transcribeWithEvents(events)).toEqual([
      { text: "Good", startSec: 31, endSec: 32 },
      { text: "morning", startSec: 34, endSec: 35 },
    ]);
  });

  it.each([
    ["no final result", []],
    ["an empty final result", [createResultEvent("")]],
  ])("keeps the last partial result after %s", async (_name, finalEvents) => {
    const partialEvents = ["He", "He knew"].map((text) =>
      createResultEvent(text, { isFinal: false }),
    );

    expect(await transcribeWithEvents([...partialEvents, ...finalEvents, END_EVENT])).toMatchObject(
      [{ text: "He" }, { text: "knew" }],
    );
  });

  it("keeps each finished utterance once when only the last is marked final", async () => {
    const events = [
      createResultEvent("He", { isFinal: false, startTimeMillis: 1000 }),
      createResultEvent("knew", { isFinal: false, startTimeMillis: 4000 }),
      createResultEvent("knew", { startTimeMillis: 4000 }),
      END_EVENT,
    ];

    expect(await transcribeWithEvents(events)).toMatchObject([{ text: "He" }, { text: "knew" }]);
  });

  it("spreads words without times over the clip", async () => {
    expect(
      await transcribeWithEvents([createResultEvent("He"), createResultEvent("knew"), END_EVENT]),
    ).toMatchObject([{ startSec: 30 }, { startSec: 35 }]);
  });

  it.each([
    ["no result", [END_EVENT]],
    ["nomatch", [["nomatch"], END_EVENT]],
    ["no-speech", [["error", { error: "no-speech" }], END_EVENT]],
    ["no-speech without an end event", [["error", { error: "no-speech" }]]],
  ])("is empty after %s", async (_name, events) => {
    expect(await transcribeWithEvents(events)).toEqual([]);
  });

  it.each([
    ["service-not-allowed", "speech_dictation_disabled"],
    ["network", "transcription_failed"],
  ])("reports error %s as %s", async (error, code) => {
    expect(await transcribeWithEvents([["error", { error }]])).toMatchObject({ code });
  });

  it("fails when the end event never comes", async () => {
    expect(await transcribeWithEvents([createResultEvent("He")])).toMatchObject({
      code: "transcription_failed",
    });
  });

  it("rejects with the abort reason on cancellation", async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(new Error("canceled")), 100);

    expect(await transcribeWithEvents([], controller.signal)).toEqual(new Error("canceled"));
  });

  it("requires on-device recognition", async () => {
    await transcribeWithEvents([END_EVENT]);

    expect(recognizer.start).toHaveBeenCalledWith(
      expect.objectContaining({ requiresOnDeviceRecognition: true }),
    );
  });

  it("leaves no file behind", async () => {
    await transcribeWithEvents([["error", { error: "busy" }]]);

    expect(contentsByUri.size).toBe(0);
  });
});

it.each([
  [
    "an iPhone set to German",
    () => getLocales.mockReturnValue([{ languageTag: "de-DE" }]),
    "speech_unsupported",
  ],
  [
    "an unsupported English locale",
    () => getLocales.mockReturnValue([{ languageTag: "en-DE" }]),
    "speech_unsupported",
  ],
  [
    "a phone without a local model",
    () => recognizer.supportsOnDeviceRecognition.mockReturnValue(false),
    "speech_unsupported",
  ],
  [
    "Android 12",
    () => Object.assign(Platform, { OS: "android", Version: 32 }),
    "speech_unsupported",
  ],
  [
    "a denied microphone",
    () => recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false }),
    "microphone_denied",
  ],
])("refuses to transcribe for %s", async (_name, configurePhone, code) => {
  configurePhone();

  await expect(speechRecognizer.createTranscriber()).rejects.toMatchObject({ code });
});

it("reports a missing language on Android 13", async () => {
  Object.assign(Platform, { OS: "android", Version: 33 });
  recognizer.getSupportedLocales.mockResolvedValue({ installedLocales: [] });

  expect(await speechRecognizer.checkSupport()).toBe("speech_language_missing");
});
