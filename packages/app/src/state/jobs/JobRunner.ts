import { type AnalysisRoute, CodedError, INITIAL_PROGRESS, type Persona } from "@empanel/shared";
import { observable } from "@legendapp/state";

import type { Job } from "../database/schema";
import { getActiveRoute } from "../UserStore";
import { EMPTY_CHECKPOINT } from "./jobCheckpoint";
import type { JobDependencies, JobProgress } from "./jobContext";
import { deleteJob, findJob, insertJob, listJobs } from "./jobRows";
import { canHaveServerResult, INITIAL_JOB_STATE, isTerminalState } from "./jobState";
import { runJob } from "./runJob";
import { sendJobDeletions } from "./sendJobDeletions";

export const INITIAL_JOB_PROGRESS: JobProgress = { ...INITIAL_PROGRESS, uploadedFraction: null };

interface JobRun {
  controller: AbortController;
  completion: Promise<void>;
}

/** Runs the phone's jobs, independently of any screen. An analysis has at most one job. */
export class JobRunner {
  readonly progressByJobId$ = observable<Record<string, JobProgress>>({});
  private readonly runsByAnalysisId = new Map<string, JobRun>();
  private readonly dependencies: JobDependencies;

  constructor(dependencies: JobDependencies) {
    this.dependencies = dependencies;
  }

  async resumeJobs(): Promise<void> {
    for (const job of await listJobs(this.dependencies.database)) {
      if (!isTerminalState(job.state)) this.startRun(job);
    }
    void Promise.allSettled([sendJobDeletions(this.dependencies)]);
  }

  /** Starts a first panel, or Add Jurors when the analysis is complete. */
  submitJob(analysisId: string, personas: Persona[]): Promise<void> {
    const route = getActiveRoute(this.dependencies.userStore.getState());
    return this.createJob({
      id: this.dependencies.services.device.createId(),
      analysisId,
      personas,
      route,
      checkpoint: EMPTY_CHECKPOINT,
    });
  }

  /** Repeats `job` on the same route and from the same checkpoint. */
  retryJob(job: Job): Promise<void> {
    const id = canHaveServerResult(job.state)
      ? job.id
      : this.dependencies.services.device.createId();
    return this.createJob({ ...job, id });
  }

  async cancelJob(analysisId: string): Promise<void> {
    const { database } = this.dependencies;
    const run = this.runsByAnalysisId.get(analysisId);
    run?.controller.abort();
    const job = await findJob(database, analysisId);
    await deleteJob(database, analysisId);
    if (job?.route !== "hosted") return;
    // An upload that was already sent can still create the job, so the deletion follows the run.
    void Promise.resolve(run?.completion).then(() => this.synchronizeWithServer());
  }

  /** Stops every run and leaves the rows as they are. */
  abortRuns(): void {
    for (const run of this.runsByAnalysisId.values()) run.controller.abort();
  }

  private getUserId(route: AnalysisRoute): string | null {
    if (route === "byok") return null;
    const { account } = this.dependencies.userStore.getState();
    if (!account) throw new CodedError("unauthorized", "route hosted requires an account");
    return account.id;
  }

  private async createJob(fields: Omit<Job, "userId" | "state">): Promise<void> {
    const job = {
      ...fields,
      userId: this.getUserId(fields.route),
      state: INITIAL_JOB_STATE,
    };
    await insertJob(this.dependencies.database, job);
    this.startRun(job);
  }

  private startRun(job: Job): void {
    this.runsByAnalysisId.get(job.analysisId)?.controller.abort();
    const controller = new AbortController();
    const progress$ = this.progressByJobId$[job.id];
    const completion = runJob({
      ...this.dependencies,
      job,
      signal: controller.signal,
      reportProgress: (change) =>
        progress$?.set({ ...INITIAL_JOB_PROGRESS, ...progress$.peek(), ...change }),
    })
      .then(() => {
        if (job.route === "hosted" && !controller.signal.aborted) this.synchronizeWithServer();
      })
      // Only a failed state write rejects. The row is intact, and the next launch resumes it.
      .catch(console.error);
    this.runsByAnalysisId.set(job.analysisId, { controller, completion });
  }

  /** Failures are ignored, because both calls are repeated before the next upload. */
  private synchronizeWithServer(): void {
    void Promise.allSettled([
      sendJobDeletions(this.dependencies),
      this.dependencies.userStore.refreshAccount(),
    ]);
  }
}
