import { type PcmAudio, readTimeRange } from "@empanel/analysis/audio/pcmAudio";
import { createWavHeader } from "@empanel/analysis/audio/wavHeader";
import type { SpeechRecognizer, SpeechSupport } from "@empanel/app/services/media";
import { CodedError, type TimedWord, type TimeRange } from "@empanel/shared";
import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import pLimit from "p-limit";
import { Platform } from "react-native";

import { retryAfterBackground } from "../retryAfterBackground";
import { allocateScratchFile, deleteFileIfPresent } from "../storage/directories";
import { convertResultsToWords } from "./convertResultsToWords";
import { recognizeFile } from "./recognizeFile";

/** Android 13. */
const MIN_ANDROID_API_LEVEL = 33;
const ANDROID_LOCALE = "en-US";

/** The phone has one recognizer, which concurrent jobs share. */
const runExclusively = pLimit(1);

/** iOS sends audio to Apple when a locale has no local model, and reports only on the device's own. */
function getRecognitionLocale(): string {
  return Platform.OS === "ios" ? getLocales()[0].languageTag : ANDROID_LOCALE;
}

function canRecognizeOnDevice(): boolean {
  if (Platform.OS === "android" && Platform.Version < MIN_ANDROID_API_LEVEL) return false;
  return (
    getRecognitionLocale().startsWith("en-") &&
    ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()
  );
}

async function checkSupport(): Promise<SpeechSupport> {
  if (!canRecognizeOnDevice()) return "speech_unsupported";
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  if (installedLocales.includes(getRecognitionLocale())) return "available";
  return Platform.OS === "android" ? "speech_language_missing" : "speech_unsupported";
}

async function transcribeClip(
  audio: PcmAudio,
  clip: TimeRange,
  signal: AbortSignal,
): Promise<TimedWord[]> {
  // The user can change the phone's language in the middle of a job.
  if (!canRecognizeOnDevice()) {
    throw new CodedError(
      "speech_unsupported",
      `locale ${getRecognitionLocale()} has no on-device model`,
    );
  }
  const samples = await readTimeRange(audio, clip);
  const file = allocateScratchFile("wav");
  try {
    file.write(createWavHeader(samples.length));
    file.write(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength), {
      append: true,
    });
    return convertResultsToWords(
      await recognizeFile(file.uri, getRecognitionLocale(), signal),
      clip,
    );
  } finally {
    deleteFileIfPresent(file);
  }
}

export const speechRecognizer: SpeechRecognizer = {
  checkSupport,
  async installLanguage() {
    await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({
      locale: ANDROID_LOCALE,
    });
  },
  async createTranscriber() {
    const support = await checkSupport();
    if (support !== "available")
      throw new CodedError(
        support,
        `locale ${getRecognitionLocale()} cannot be recognized offline`,
      );
    // File input needs this permission too.
    const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
    if (!granted)
      throw new CodedError("microphone_denied", "the microphone permission is not granted");
    return {
      transcribeClip: (audio, clip, signal) =>
        runExclusively(() => retryAfterBackground(() => transcribeClip(audio, clip, signal))),
    };
  },
};
