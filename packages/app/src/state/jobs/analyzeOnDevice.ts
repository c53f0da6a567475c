import { generateAnalysisResult } from "@empanel/analysis/generateAnalysisResult";
import { DEFAULT_MODEL_ID, verifyModelAccess } from "@empanel/analysis/model/modelClient";
import type { ModelSession } from "@empanel/analysis/model/modelSession";
import { prepareRecording } from "@empanel/analysis/prepareRecording";
import type { Transcriber } from "@empanel/analysis/transcript/transcriber";
import type { AnalysisResult, PreparedRecording } from "@empanel/shared";

import { createStoredKeyClient } from "../apiKey";
import { extractJobAudio } from "./extractJobAudio";
import { EMPTY_CHECKPOINT, type JobCheckpoint } from "./jobCheckpoint";
import type { JobContext, StepOutcome } from "./jobContext";
import { findJob, saveJobCheckpoint } from "./jobRows";
import { type JobInput, loadJobInput } from "./loadJobInput";

/** New Anthropic accounts have low rate limits, and every call uploads the frames again. */
const MAX_CONCURRENT_CALL_COUNT = 3;

interface DeviceRun extends JobContext {
  input: JobInput;
  model: ModelSession;
  checkpoint: JobCheckpoint;
}

function updateCheckpoint(run: DeviceRun, changes: Partial<JobCheckpoint>): Promise<void> {
  run.checkpoint = { ...run.checkpoint, ...changes, tokenUsage: run.model.tokenUsage };
  return saveJobCheckpoint(run.database, run.job.id, run.checkpoint);
}

function createResumableTranscriber(run: DeviceRun, transcriber: Transcriber): Transcriber {
  return {
    async transcribeClip(audio, clip, signal) {
      const clipKey = `${clip.startSec}-${clip.endSec}`;
      const savedWords = run.checkpoint.wordsByClip[clipKey];
      if (savedWords) return savedWords;
      const words = await transcriber.transcribeClip(audio, clip, signal);
      // An empty clip is not saved, so that Retry after `no_speech` transcribes it again.
      if (words.length > 0)
        await updateCheckpoint(run, {
          wordsByClip: { ...run.checkpoint.wordsByClip, [clipKey]: words },
        });
      return words;
    },
  };
}

async function prepareOnDevice(run: DeviceRun): Promise<PreparedRecording> {
  const { services, input, model, reportProgress } = run;
  const transcriber = createResumableTranscriber(
    run,
    await services.speechRecognizer.createTranscriber(),
  );
  const audio = await extractJobAudio(run, input);
  try {
    const preparedRecording = await prepareRecording(model, {
      audio,
      transcriber,
      mode: input.analysis.mode,
      onProgress: (preparedFraction) => reportProgress({ preparedFraction }),
    });
    await updateCheckpoint(run, { preparedRecording, wordsByClip: {} });
    return preparedRecording;
  } finally {
    audio.deleteFile();
  }
}

function listFinishedPersonaIds({ checkpoint }: DeviceRun): string[] {
  return checkpoint.jurorResults.map((result) => result.personaId);
}

async function generateResult(run: DeviceRun): Promise<AnalysisResult> {
  const { setup, frames, personas, earlierPriorities, existingResult } = run.input.analysisRequest;
  const recording =
    existingResult ?? run.checkpoint.preparedRecording ?? (await prepareOnDevice(run));

  run.reportProgress({ stage: "jurors", finishedPersonaIds: listFinishedPersonaIds(run) });
  return generateAnalysisResult(run.model, {
    rehearsal: { setup, frames, recording },
    personas: personas.filter((persona) => !listFinishedPersonaIds(run).includes(persona.id)),
    existingJurorResults: [...(existingResult?.jurorResults ?? []), ...run.checkpoint.jurorResults],
    earlierPriorities,
    async onJurorResult(jurorResult) {
      await updateCheckpoint(run, { jurorResults: [...run.checkpoint.jurorResults, jurorResult] });
      run.reportProgress({ finishedPersonaIds: listFinishedPersonaIds(run) });
    },
    onConsultantStart: () => run.reportProgress({ stage: "consultant" }),
  });
}

/** Costs one output token, and keeps an offline job from decoding its recording on every attempt. */
export async function checkModelConnection({ services }: JobContext): Promise<StepOutcome> {
  await verifyModelAccess(await createStoredKeyClient(services), DEFAULT_MODEL_ID);
  return { type: "resumed" };
}

/** The `byok` route: the server's pipeline, run on the phone from the job's last checkpoint. */
export async function analyzeOnDevice(context: JobContext): Promise<StepOutcome> {
  const { services, database, job, signal } = context;
  const checkpoint = (await findJob(database, job.analysisId))?.checkpoint ?? EMPTY_CHECKPOINT;
  const model: ModelSession = {
    client: await createStoredKeyClient(services),
    modelId: DEFAULT_MODEL_ID,
    maxConcurrentCallCount: MAX_CONCURRENT_CALL_COUNT,
    signal,
    tokenUsage: checkpoint.tokenUsage,
  };
  const run = { ...context, model, checkpoint, input: await loadJobInput(context) };

  // The tokens of calls that failed are billed too.
  const result = await generateResult(run).finally(() => updateCheckpoint(run, {}));
  return { type: "resultReceived", result };
}
