import { access } from "node:fs/promises";
import { join } from "node:path";

import { FULL_SCALE, readTimeRange } from "@empanel/analysis/audio/pcmAudio";
import type { Transcriber } from "@empanel/analysis/transcript/transcriber";
import { SAMPLE_RATE_HZ } from "@empanel/shared";
import pLimit from "p-limit";
import sherpaOnnx from "sherpa-onnx-node";

import { joinTokensIntoWords } from "./joinTokensIntoWords";

const FEATURE_COUNT = 80;
const THREADS_PER_CLIP = 2;
/** Each clip occupies one of libuv's four pool threads; the others remain free for file I/O. */
const MAX_CONCURRENT_CLIP_COUNT = 2;
/** A shorter clip holds no word, and has too few feature frames for the model's subsampling. */
const MIN_CLIP_SEC = 0.2;

export async function createSherpaTranscriber(modelDirectory: string): Promise<Transcriber> {
  const model = join(modelDirectory, "model.int8.onnx");
  const tokens = join(modelDirectory, "tokens.txt");
  // The binding's own error does not name the missing file.
  await Promise.all([access(model), access(tokens)]);

  const recognizer = await sherpaOnnx.OfflineRecognizer.createAsync({
    featConfig: { sampleRate: SAMPLE_RATE_HZ, featureDim: FEATURE_COUNT },
    modelConfig: { nemoCtc: { model }, tokens, numThreads: THREADS_PER_CLIP },
  });
  const limit = pLimit(MAX_CONCURRENT_CLIP_COUNT);

  return {
    transcribeClip: (audio, timeRange, signal) =>
      limit(async () => {
        signal.throwIfAborted();
        if (timeRange.endSec - timeRange.startSec < MIN_CLIP_SEC) return [];
        const pcmSamples = await readTimeRange(audio, timeRange);
        const samples = new Float32Array(pcmSamples).map((sample) => sample / FULL_SCALE);
        const stream = recognizer.createStream();
        stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE_HZ });
        return joinTokensIntoWords(await recognizer.decodeAsync(stream), timeRange);
      }),
  };
}
