// `npm run --silent analyze -- FILE`: the server's pipeline on one file's sound, without a database.
import { access, mkdtemp } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";

import { runAnalysis } from "@empanel/server/analyses/runAnalysis";
import { assertFfmpegInstalled } from "@empanel/server/media/decodeAudio";
import {
  analysisModeSchema,
  BUILT_IN_PERSONAS,
  CodedError,
  DEFAULT_ANALYSIS_SETUP,
  getErrorCode,
  getMaxDurationSec,
  MAX_PANEL_SIZE,
  MIN_PANEL_SIZE,
} from "@empanel/shared";
import { z } from "zod";

import { createAnalysisRequest } from "./fixtures/analysisRequest";
import { FakeMessagesApi } from "./model/FakeMessagesApi";
import { startModelServer } from "./model/startModelServer";
import { createDevelopmentEngine, isEngineCanned } from "./server/developmentEngine";

const USAGE = "Usage: npm run --silent analyze -- FILE [--mode testimony] [--jurors N]";

const argumentsSchema = z.object({
  file: z.string("is required"),
  mode: analysisModeSchema.default("presentation"),
  jurors: z.coerce.number().int().min(MIN_PANEL_SIZE).max(MAX_PANEL_SIZE).default(5),
});

function parseArguments(): z.infer<typeof argumentsSchema> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { mode: { type: "string" }, jurors: { type: "string" } },
  });
  const { data, error } = argumentsSchema.safeParse({ ...values, file: positionals[0] });
  if (error) throw new CodedError("invalid_request", `${USAGE}\n${z.prettifyError(error)}`);
  return data;
}

async function main(): Promise<void> {
  const { file, mode, jurors } = parseArguments();
  // npm runs scripts in the repository root, and INIT_CWD is where it was invoked.
  const audioPath = resolve(process.env.INIT_CWD ?? ".", file);
  await access(audioPath).catch(() => {
    throw new CodedError("recording_missing", `file ${audioPath} does not exist`);
  });
  await assertFfmpegInstalled();

  const modelServer = await startModelServer(new FakeMessagesApi());
  try {
    const analysisRequest = createAnalysisRequest({
      setup: { ...DEFAULT_ANALYSIS_SETUP, mode },
      personas: BUILT_IN_PERSONAS.slice(0, jurors),
    });
    const result = await runAnalysis(await createDevelopmentEngine(modelServer.url), {
      upload: {
        analysisRequest,
        audioPath,
        directory: await mkdtemp(join(tmpdir(), "empanel-analyze-")),
      },
      maxDurationSec: getMaxDurationSec("monthly"),
      signal: new AbortController().signal,
      onProgress: () => {},
    });
    if (isEngineCanned())
      console.error("Voice metrics are measured; words and reactions are canned.");
    console.log(JSON.stringify(result, null, 2));
  } finally {
    await modelServer.close();
  }
}

main().catch((error: Error) => {
  console.error(`${getErrorCode(error)}: ${error.message}`);
  process.exitCode = 1;
});
