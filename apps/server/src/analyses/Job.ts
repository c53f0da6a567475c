import {
  type AnalysisProgress,
  type AnalysisResult,
  type ApiError,
  CodedError,
  getErrorCode,
  INITIAL_PROGRESS,
  type JobStatus,
} from "@empanel/shared";
import type { FastifyBaseLogger } from "fastify";

import type { AnalysisControls } from "./runAnalysis";

export interface JobDefinition {
  userId: string;
  jobId: string;
  runTask: (controls: AnalysisControls) => Promise<AnalysisResult>;
}

/** Maps provider errors to `analysis_unavailable`, because they concern the operator's account. */
function describeFailure(error: unknown): ApiError {
  const code = getErrorCode(error);
  const message = error instanceof CodedError ? error.message : "unexpected server error";
  switch (code) {
    case "unreadable_media":
    case "no_audio_track":
    case "recording_too_long":
    case "no_speech":
    case "invalid_model_output":
    case "model_refused":
    case "job_timeout":
    case "internal_error":
      return { code, message };
    default:
      return {
        code: "analysis_unavailable",
        message: "the model provider did not serve the request",
      };
  }
}

/** One analysis, which starts on construction and exists only in memory. */
export class Job {
  readonly userId: string;
  readonly jobId: string;
  /** Resolves when the task has ended and its files are deleted. Never rejects. */
  readonly completion: Promise<void>;
  status: JobStatus = { status: "processing", progress: INITIAL_PROGRESS };
  endedAtMs: number | null = null;
  private isDelivered = false;
  private delivery: Promise<void> | null = null;
  private readonly controller = new AbortController();

  constructor(
    { userId, jobId, runTask }: JobDefinition,
    timeoutSec: number,
    logger: FastifyBaseLogger,
  ) {
    this.userId = userId;
    this.jobId = jobId;
    this.completion = this.executeTask(runTask, timeoutSec, logger.child({ jobId }));
  }

  /** Whether the job may still consume quota. */
  get isPending(): boolean {
    return this.status.status !== "failed" && !this.isDelivered;
  }

  abortTask(): void {
    this.controller.abort();
  }

  /** Runs `consumeQuota` once, however many requests fetch the result, unless it rejects. */
  async recordDelivery(consumeQuota: () => Promise<void>): Promise<void> {
    this.delivery ??= consumeQuota();
    try {
      await this.delivery;
      this.isDelivered = true;
    } catch (error) {
      this.delivery = null;
      throw error;
    }
  }

  private updateProgress(change: Partial<AnalysisProgress>): void {
    if (this.status.status !== "processing") return;
    this.status = { status: "processing", progress: { ...this.status.progress, ...change } };
  }

  private async executeTask(
    runTask: JobDefinition["runTask"],
    timeoutSec: number,
    logger: FastifyBaseLogger,
  ): Promise<void> {
    const timer = setTimeout(() => {
      this.controller.abort(
        new CodedError("job_timeout", `the job exceeded timeoutSec ${timeoutSec}`),
      );
    }, timeoutSec * 1000);
    try {
      const result = await runTask({
        signal: this.controller.signal,
        onProgress: (change) => this.updateProgress(change),
      });
      this.status = { status: "complete", result };
      logger.info({ tokenUsage: result.tokenUsage }, "job completed");
    } catch (error) {
      this.status = { status: "failed", error: describeFailure(error) };
      const isCanceled = this.controller.signal.aborted && getErrorCode(error) !== "job_timeout";
      if (!isCanceled) logger.warn({ err: error }, "job failed");
    } finally {
      clearTimeout(timer);
      this.endedAtMs = Date.now();
    }
  }
}
