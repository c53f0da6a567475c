import { setTimeout as delay } from "node:timers/promises";

import { CodedError } from "@empanel/shared";
import type { FastifyBaseLogger } from "fastify";

import type { Config } from "../config";
import { Job, type JobDefinition } from "./Job";

const BUSY_RETRY_AFTER_SEC = 10;
const DRAIN_POLL_INTERVAL_MS = 100;
/** Keeps one account's slow uploads from occupying every slot. */
const MAX_UPLOADS_PER_USER = 3;

function createJobKey(userId: string, jobId: string): string {
  return `${userId}/${jobId}`;
}

/** This instance's jobs and results, and its limit on concurrent work. */
export class JobStore {
  private readonly jobs = new Map<string, Job>();
  private readonly uploadSlots = new Set<{ userId: string }>();
  private readonly config: Config;
  private readonly logger: FastifyBaseLogger;
  private isDraining = false;

  constructor(config: Config, logger: FastifyBaseLogger) {
    this.config = config;
    this.logger = logger;
  }

  findJob(userId: string, jobId: string): Job | undefined {
    return this.jobs.get(createJobKey(userId, jobId));
  }

  listJobs(): Job[] {
    return [...this.jobs.values()];
  }

  listUserJobs(userId: string): Job[] {
    return this.listJobs().filter((job) => job.userId === userId);
  }

  /** Counts `receiveJob` as an active job while it runs, or throws `server_busy`. */
  async withUploadSlot(userId: string, receiveJob: () => Promise<Job>): Promise<Job> {
    const refusalReason = this.findRefusalReason(userId);
    if (refusalReason) {
      throw new CodedError("server_busy", refusalReason, { retryAfterSec: BUSY_RETRY_AFTER_SEC });
    }
    const slot = { userId };
    this.uploadSlots.add(slot);
    try {
      return await receiveJob();
    } finally {
      this.uploadSlots.delete(slot);
    }
  }

  startJob(definition: JobDefinition): Job {
    const job = new Job(definition, this.config.EMPANEL_JOB_TIMEOUT_SEC, this.logger);
    this.jobs.set(createJobKey(job.userId, job.jobId), job);
    return job;
  }

  /** Resolves when the jobs' model calls are aborted and their files deleted. */
  async deleteJobs(jobs: Job[]): Promise<void> {
    for (const job of jobs) {
      this.jobs.delete(createJobKey(job.userId, job.jobId));
      job.abortTask();
    }
    await Promise.all(jobs.map((job) => job.completion));
  }

  deleteExpiredJobs(): Promise<void> {
    const cutoffMs = Date.now() - this.config.EMPANEL_RESULT_LIFETIME_SEC * 1000;
    return this.deleteJobs(
      this.listJobs().filter((job) => job.endedAtMs !== null && job.endedAtMs <= cutoffMs),
    );
  }

  /** Refuses new jobs, and waits up to `timeoutMs` until every accepted job is delivered or failed. */
  async drainJobs(timeoutMs: number): Promise<void> {
    this.isDraining = true;
    const deadlineMs = Date.now() + timeoutMs;
    while (
      Date.now() < deadlineMs &&
      (this.uploadSlots.size > 0 || this.listJobs().some((job) => job.isPending))
    ) {
      await delay(DRAIN_POLL_INTERVAL_MS);
    }
  }

  private findRefusalReason(userId: string): string | null {
    if (this.isDraining) return "the instance is shutting down";
    const runningJobs = this.listJobs().filter((job) => job.status.status === "processing");
    if (runningJobs.length + this.uploadSlots.size >= this.config.EMPANEL_MAX_ACTIVE_JOBS) {
      return `the instance is at its limit of ${this.config.EMPANEL_MAX_ACTIVE_JOBS} active jobs`;
    }
    const userSlots = [...this.uploadSlots].filter((slot) => slot.userId === userId);
    if (userSlots.length >= MAX_UPLOADS_PER_USER) {
      return `the account is at its limit of ${MAX_UPLOADS_PER_USER} concurrent uploads`;
    }
    return null;
  }
}
