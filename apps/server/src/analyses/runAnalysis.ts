import { setMaxListeners } from "node:events";

import { generateAnalysisResult } from "@empanel/analysis/generateAnalysisResult";
import type { ModelClient } from "@empanel/analysis/model/modelClient";
import { type ModelSession, ZERO_TOKEN_USAGE } from "@empanel/analysis/model/modelSession";
import type { Transcriber } from "@empanel/analysis/transcript/transcriber";
import {
  type AnalysisProgress,
  type AnalysisResult,
  assertDurationWithinLimit,
  MAX_PANEL_SIZE,
  type PreparedRecording,
} from "@empanel/shared";

import { prepareMediaFile } from "../media/prepareMediaFile";
import { deleteDirectory, type Upload } from "./uploads";

export interface AnalysisEngine {
  transcriber: Transcriber;
  modelClient: ModelClient;
  modelId: string;
}

export interface AnalysisControls {
  signal: AbortSignal;
  onProgress: (change: Partial<AnalysisProgress>) => void;
}

interface RunOptions extends AnalysisControls {
  upload: Upload;
  maxDurationSec: number;
}

async function loadRecording(
  model: ModelSession,
  transcriber: Transcriber,
  { upload, maxDurationSec, onProgress }: RunOptions,
): Promise<PreparedRecording> {
  const { setup, existingResult } = upload.analysisRequest;
  if (existingResult) {
    assertDurationWithinLimit(existingResult.durationSec, maxDurationSec);
    return existingResult;
  }
  return prepareMediaFile(model, {
    mediaPath: upload.audioPath,
    workingDirectory: upload.directory,
    maxDurationSec,
    transcriber,
    mode: setup.mode,
    onProgress: (preparedFraction) => onProgress({ preparedFraction }),
  });
}

/** Runs the pipeline. `upload.directory` is deleted on every outcome, before any juror is called. */
export async function runAnalysis(
  { transcriber, modelClient, modelId }: AnalysisEngine,
  options: RunOptions,
): Promise<AnalysisResult> {
  const { upload, signal, onProgress } = options;
  const { setup, frames, personas, earlierPriorities, existingResult } = upload.analysisRequest;
  // Each concurrent model call adds an abort listener, and Node.js warns above 10.
  setMaxListeners(2 * MAX_PANEL_SIZE, signal);
  const model: ModelSession = {
    client: modelClient,
    modelId,
    maxConcurrentCallCount: MAX_PANEL_SIZE,
    signal,
    tokenUsage: ZERO_TOKEN_USAGE,
  };

  const recording = await loadRecording(model, transcriber, options).finally(() =>
    deleteDirectory(upload.directory),
  );

  const finishedPersonaIds: string[] = [];
  onProgress({ stage: "jurors", preparedFraction: 1 });
  return generateAnalysisResult(model, {
    rehearsal: { setup, recording, frames },
    personas,
    existingJurorResults: existingResult?.jurorResults ?? [],
    earlierPriorities,
    onJurorResult: ({ personaId }) => {
      finishedPersonaIds.push(personaId);
      onProgress({ finishedPersonaIds });
    },
    onConsultantStart: () => onProgress({ stage: "consultant" }),
  });
}
