import { createWriteStream } from "node:fs";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";

import {
  type AnalysisRequest,
  CodedError,
  MAX_ANALYSIS_REQUEST_BYTES,
  MAX_AUDIO_BYTES,
} from "@empanel/shared";
import type { MultipartFile } from "@fastify/multipart";
import type { FastifyRequest } from "fastify";

import { parseAnalysisRequest } from "./parseAnalysisRequest";

const MULTIPART_LIMITS = {
  files: 1,
  fields: 1,
  fileSize: MAX_AUDIO_BYTES,
  fieldSize: MAX_ANALYSIS_REQUEST_BYTES,
};

export interface Upload {
  analysisRequest: AnalysisRequest;
  /** Holds every file of this job. */
  directory: string;
  /** No file exists there when `analysisRequest.existingResult` is set. */
  audioPath: string;
}

export function deleteDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true, maxRetries: 2 });
}

/** The port distinguishes instances on one host and is stable across their restarts. */
export function getUploadRoot(port: number): string {
  return join(tmpdir(), `empanel-uploads-${port}`);
}

/** Deletes the media that a killed process left in `uploadRoot`. */
export async function resetUploadRoot(uploadRoot: string): Promise<void> {
  await deleteDirectory(uploadRoot);
  await mkdir(uploadRoot, { mode: 0o700 });
}

async function saveAudioPart({ file }: MultipartFile, audioPath: string): Promise<void> {
  // By default the parser discards the excess and reports it only at the end of the body.
  file.on("limit", () => {
    file.destroy(new CodedError("payload_too_large", `audio exceeds ${MAX_AUDIO_BYTES} bytes`));
  });
  await pipeline(file, createWriteStream(audioPath));
}

async function readParts(request: FastifyRequest, audioPath: string): Promise<AnalysisRequest> {
  let analysisRequest: AnalysisRequest | null = null;
  let hasAudio = false;
  for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
    if (part.type === "field" && part.fieldname === "analysisRequest") {
      analysisRequest = parseAnalysisRequest(part);
    } else if (part.type === "file" && part.fieldname === "audio") {
      await saveAudioPart(part, audioPath);
      hasAudio = true;
    } else {
      throw new CodedError(
        "invalid_request",
        "expected only the field analysisRequest and the file audio",
      );
    }
  }
  if (!analysisRequest)
    throw new CodedError("invalid_request", "the field analysisRequest is missing");
  if (hasAudio === (analysisRequest.existingResult !== null)) {
    throw new CodedError(
      "invalid_request",
      "expected exactly one of audio and analysisRequest.existingResult",
    );
  }
  return analysisRequest;
}

/** Streams the body into a new directory under `uploadRoot`, which is deleted on failure. */
export async function receiveUpload(request: FastifyRequest, uploadRoot: string): Promise<Upload> {
  const directory = await mkdtemp(join(uploadRoot, "job-"));
  const audioPath = join(directory, "audio");
  try {
    // The parser waits forever for a body whose connection closed before parsing began.
    if (request.raw.destroyed)
      throw new CodedError("invalid_request", "the connection closed before the body was read");
    return { analysisRequest: await readParts(request, audioPath), directory, audioPath };
  } catch (error) {
    await deleteDirectory(directory);
    throw error;
  }
}
