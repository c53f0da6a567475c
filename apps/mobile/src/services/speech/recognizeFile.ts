import { CodedError, type ErrorCode, SAMPLE_RATE_HZ, throwIfAborted } from "@empanel/shared";
import {
  AudioEncodingAndroid,
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResult,
} from "expo-speech-recognition";

/** Three times the longest clip. */
const END_TIMEOUT_MS = 90_000;
/** One iOS error path emits no `end` event. */
const END_AFTER_ERROR_TIMEOUT_MS = 2000;

const EMPTY_CLIP_ERRORS: ExpoSpeechRecognitionErrorCode[] = ["no-speech", "speech-timeout"];
const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, ErrorCode>> = {
  "not-allowed": "microphone_denied",
  "service-not-allowed": "speech_dictation_disabled",
  "language-not-supported": "speech_language_missing",
};

function createRecognitionOptions(uri: string, locale: string): ExpoSpeechRecognitionOptions {
  return {
    lang: locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    // Masked words would alter quotes.
    androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
    audioSource: {
      uri,
      audioChannels: 1,
      sampleRate: SAMPLE_RATE_HZ,
      audioEncoding: AudioEncodingAndroid.ENCODING_PCM_16BIT,
    },
  };
}

/** Whether both results are versions of one utterance. */
function hasSameStart(
  { segments: [first] }: ExpoSpeechRecognitionResult,
  { segments: [second] }: ExpoSpeechRecognitionResult,
): boolean {
  return (
    first !== undefined &&
    first.endTimeMillis > 0 &&
    first.startTimeMillis === second?.startTimeMillis
  );
}

/**
 * Returns the final results, followed by any partial result that was never finalized. Events carry
 * no recognition id, so calls must not overlap.
 */
export async function recognizeFile(
  uri: string,
  locale: string,
  signal: AbortSignal,
): Promise<ExpoSpeechRecognitionResult[]> {
  throwIfAborted(signal);
  let finalResults: ExpoSpeechRecognitionResult[] = [];
  let partialResults: ExpoSpeechRecognitionResult[] = [];
  let failure: CodedError | null = null;

  await new Promise<void>((resolve) => {
    let timer = setTimeout(() => {
      failure = new CodedError("transcription_failed", `no end event within ${END_TIMEOUT_MS} ms`);
      abortRecognition();
    }, END_TIMEOUT_MS);

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener("result", ({ isFinal, results: [result] }) => {
        if (!result?.transcript.trim()) return;
        // Before iOS 18, a finished utterance is marked only by its words' nonzero confidence.
        const isFinished = isFinal || result.segments.some((segment) => segment.confidence > 0);
        if (isFinished)
          finalResults = [
            ...finalResults.filter((earlier) => !hasSameStart(earlier, result)),
            result,
          ];
        // The word times of a partial result are placeholders.
        partialResults = isFinished ? [] : [{ ...result, segments: [] }];
      }),
      ExpoSpeechRecognitionModule.addListener("error", ({ error }) => {
        if (!EMPTY_CLIP_ERRORS.includes(error)) {
          failure ??= new CodedError(
            ERROR_CODES[error] ?? "transcription_failed",
            `recognition failed with error ${error}`,
          );
        }
        shortenEndTimeout();
      }),
      ExpoSpeechRecognitionModule.addListener("end", finishRecognition),
    ];

    function shortenEndTimeout(): void {
      clearTimeout(timer);
      timer = setTimeout(finishRecognition, END_AFTER_ERROR_TIMEOUT_MS);
    }
    /** Still waits for `end`, which the next clip would otherwise take for its own. */
    function abortRecognition(): void {
      shortenEndTimeout();
      ExpoSpeechRecognitionModule.abort();
    }
    function finishRecognition(): void {
      clearTimeout(timer);
      for (const subscription of subscriptions) subscription.remove();
      signal.removeEventListener("abort", abortRecognition);
      resolve();
    }

    signal.addEventListener("abort", abortRecognition);
    ExpoSpeechRecognitionModule.start(createRecognitionOptions(uri, locale));
  });

  throwIfAborted(signal);
  if (failure) throw failure;
  return [...finalResults, ...partialResults];
}
