import {
  type AnalysisRequest,
  analysisSetupSchema,
  CodedError,
  existingResultSchema,
  getFrameTimes,
  type Priority,
} from "@empanel/shared";

import type { LibraryDatabase } from "../database/LibraryDatabase";
import { type AnalysisDetails, findAnalysisDetails } from "../library/analyses";
import type { JobContext } from "./jobContext";

export interface JobInput extends AnalysisDetails {
  recordingUri: string;
  analysisRequest: AnalysisRequest;
}

async function findEarlierPriorities(
  database: LibraryDatabase,
  { analysis, result }: AnalysisDetails,
): Promise<Priority[]> {
  // Add Jurors follows up the same priorities, even when the earlier take has since changed.
  if (result)
    return result.consultantReport.priorityFollowUps.map((followUp) => followUp.earlierPriority);
  if (!analysis.parentAnalysisId) return [];
  const parent = await findAnalysisDetails(database, analysis.parentAnalysisId);
  return parent?.result?.consultantReport.priorities ?? [];
}

/** Reads the job's analysis and samples its frames. Both routes analyze the resulting request. */
export async function loadJobInput({
  services,
  database,
  job,
  signal,
}: JobContext): Promise<JobInput> {
  const details = await findAnalysisDetails(database, job.analysisId);
  if (!details)
    throw new CodedError("recording_missing", `analysisId ${job.analysisId} does not exist`);
  const { analysis, recording, result } = details;

  const recordingUri = await services.recordingStore.resolveUri(recording.localUri);
  const frames =
    recording.kind === "video"
      ? await services.mediaDecoder.sampleFrames(
          recordingUri,
          getFrameTimes(recording.durationSec),
          signal,
        )
      : [];

  // Parsing strips the properties that a request does not carry, such as the title.
  const analysisRequest = {
    jobId: job.id,
    setup: analysisSetupSchema.parse(analysis),
    personas: job.personas,
    frames,
    earlierPriorities: await findEarlierPriorities(database, details),
    existingResult: result && existingResultSchema.parse(result),
  };
  return { ...details, recordingUri, analysisRequest };
}
