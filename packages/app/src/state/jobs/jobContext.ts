import type { AnalysisProgress, AnalysisResult } from "@empanel/shared";

import type { Services } from "../../services/services";
import type { LibraryDatabase } from "../database/LibraryDatabase";
import type { Job } from "../database/schema";
import type { UserStore } from "../UserStore";
import type { JobEvent } from "./jobState";

export interface JobDependencies {
  services: Services;
  database: LibraryDatabase;
  userStore: UserStore;
}

/** What the Processing screen shows of a running job. It is not stored. */
export interface JobProgress extends AnalysisProgress {
  /** From 0 to 1; null until the upload starts. */
  uploadedFraction: number | null;
}

export interface JobContext extends JobDependencies {
  job: Job;
  signal: AbortSignal;
  reportProgress: (change: Partial<JobProgress>) => void;
}

export type StepOutcome = JobEvent | { type: "resultReceived"; result: AnalysisResult };
