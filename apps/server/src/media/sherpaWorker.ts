// A worker thread of `createSherpaTranscriber`. Its `workerData` is a `SpeechModelPaths`.
import { FULL_SCALE } from "@empanel/analysis/audio/pcmAudio";
import { SAMPLE_RATE_HZ } from "@empanel/shared";
import { workerData } from "piscina";
import sherpaOnnx, { type RecognitionResult } from "sherpa-onnx-node";

const FEATURE_COUNT = 80;
const THREADS_PER_CLIP = 2;

export interface SpeechModelPaths {
  model: string;
  tokens: string;
}

const { model, tokens }: SpeechModelPaths = workerData;
const recognizer = await sherpaOnnx.OfflineRecognizer.createAsync({
  featConfig: { sampleRate: SAMPLE_RATE_HZ, featureDim: FEATURE_COUNT },
  modelConfig: { nemoCtc: { model }, tokens, numThreads: THREADS_PER_CLIP },
});

export default function recognizeSamples(pcmSamples: Int16Array): Promise<RecognitionResult> {
  const samples = new Float32Array(pcmSamples).map((sample) => sample / FULL_SCALE);
  const stream = recognizer.createStream();
  stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE_HZ });
  return recognizer.decodeAsync(stream);
}
