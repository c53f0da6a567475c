import { access } from "node:fs/promises";
import { join } from "node:path";

import { readTimeRange } from "@empanel/analysis/audio/pcmAudio";
import type { Transcriber } from "@empanel/analysis/transcript/transcriber";
import { SAMPLE_RATE_HZ } from "@empanel/shared";
import { Piscina } from "piscina";
import type { RecognitionResult } from "sherpa-onnx-node";

import { joinTokensIntoWords } from "./joinTokensIntoWords";
import type { SpeechModelPaths } from "./sherpaWorker";

/** Each worker loads its own copy of the model. */
const WORKER_COUNT = 2;
/** A shorter clip holds no word, and has too few feature frames for the model's subsampling. */
const MIN_CLIP_SEC = 0.2;

/** Recognizes in worker threads, because the binding extracts features synchronously. */
export async function createSherpaTranscriber(modelDirectory: string): Promise<Transcriber> {
  const paths: SpeechModelPaths = {
    model: join(modelDirectory, "model.int8.onnx"),
    tokens: join(modelDirectory, "tokens.txt"),
  };
  // The binding's own error does not name the missing file.
  await Promise.all([access(paths.model), access(paths.tokens)]);

  const pool = new Piscina<Int16Array, RecognitionResult>({
    filename: new URL("sherpaWorkerEntry.js", import.meta.url).href,
    workerData: paths,
    minThreads: WORKER_COUNT,
    maxThreads: WORKER_COUNT,
  });
  // One second of silence makes an unusable model fail at startup instead of in a job.
  await pool.run(new Int16Array(SAMPLE_RATE_HZ));

  return {
    async transcribeClip(audio, timeRange) {
      if (timeRange.endSec - timeRange.startSec < MIN_CLIP_SEC) return [];
      return joinTokensIntoWords(await pool.run(await readTimeRange(audio, timeRange)), timeRange);
    },
  };
}
