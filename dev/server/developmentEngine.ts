import { createModelClient } from "@empanel/analysis/model/modelClient";
import type { AnalysisEngine } from "@empanel/server/analyses/runAnalysis";
import { configSchema, parseEnvironment } from "@empanel/server/config";
import { createSherpaTranscriber } from "@empanel/server/media/sherpaTranscriber";

import { VALID_TEST_API_KEY } from "../model/apiErrors";
import { fakeTranscriber } from "../samples/fakeTranscriber";

const engineConfigSchema = configSchema
  .pick({
    EMPANEL_ANTHROPIC_API_KEY: true,
    EMPANEL_SPEECH_MODEL_DIRECTORY: true,
    EMPANEL_ANTHROPIC_BASE_URL: true,
    EMPANEL_MODEL_ID: true,
  })
  .partial({ EMPANEL_ANTHROPIC_API_KEY: true, EMPANEL_SPEECH_MODEL_DIRECTORY: true })
  .refine(
    (config) =>
      Boolean(config.EMPANEL_ANTHROPIC_API_KEY) === Boolean(config.EMPANEL_SPEECH_MODEL_DIRECTORY),
    "set both EMPANEL_ANTHROPIC_API_KEY and EMPANEL_SPEECH_MODEL_DIRECTORY, or neither",
  );

export function isEngineCanned(): boolean {
  return !parseEnvironment(engineConfigSchema, process.env).EMPANEL_ANTHROPIC_API_KEY;
}

/** Uses the real model and recognizer when both are configured, and otherwise the fakes. */
export async function createDevelopmentEngine(fakeModelUrl: string): Promise<AnalysisEngine> {
  const {
    EMPANEL_ANTHROPIC_API_KEY: apiKey,
    EMPANEL_ANTHROPIC_BASE_URL: baseURL,
    EMPANEL_SPEECH_MODEL_DIRECTORY: modelDirectory,
    EMPANEL_MODEL_ID: modelId,
  } = parseEnvironment(engineConfigSchema, process.env);
  if (apiKey && modelDirectory) {
    return {
      modelId,
      transcriber: await createSherpaTranscriber(modelDirectory),
      modelClient: createModelClient({ apiKey, baseURL }),
    };
  }
  return {
    modelId,
    transcriber: fakeTranscriber,
    modelClient: createModelClient({ apiKey: VALID_TEST_API_KEY, baseURL: fakeModelUrl }),
  };
}
