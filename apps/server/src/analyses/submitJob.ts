import {
  type Account,
  createQuotaError,
  getMaxDurationSec,
  getRemainingAnalysisCount,
} from "@empanel/shared";
import { secondsInDay } from "date-fns/constants";

import { buildAccount, getUser } from "../account/users";
import { enforceRateLimit } from "../db/enforceRateLimit";
import type { ServerDependencies } from "../dependencies";
import type { Job } from "./Job";
import type { JobStore } from "./JobStore";
import { runAnalysis } from "./runAnalysis";
import { deleteDirectory, type Upload } from "./uploads";

interface Submission {
  jobStore: JobStore;
  userId: string;
  upload: Upload;
}

/** Failed and canceled jobs cost no quota, so these counters bound the model bill. */
async function enforceDailyLimits(
  { config, database }: ServerDependencies,
  account: Account,
): Promise<void> {
  const dailyLimit = { windowSec: secondsInDay, errorCode: "daily_limit_reached" } as const;
  await enforceRateLimit(database, {
    ...dailyLimit,
    key: `submissions:user:${account.id}`,
    maxCount: config.EMPANEL_DAILY_SUBMISSIONS_PER_USER,
  });
  if (account.plan === "free") {
    await enforceRateLimit(database, {
      ...dailyLimit,
      key: "submissions:free",
      maxCount: config.EMPANEL_DAILY_FREE_SUBMISSIONS,
    });
  }
}

async function authorizeSubmission(
  dependencies: ServerDependencies,
  { jobStore, userId }: Submission,
): Promise<Account> {
  const pendingJobCount = jobStore.listUserJobs(userId).filter((job) => job.isPending).length;
  // The account is read again, because it may have changed during the upload.
  const account = buildAccount(await getUser(dependencies.database, userId));
  if (getRemainingAnalysisCount(account) <= pendingJobCount) throw createQuotaError(account);
  await enforceDailyLimits(dependencies, account);
  return account;
}

/**
 * Returns the job with the upload's id, and starts it unless it exists. Takes ownership of the
 * upload's files. Calls must not overlap, or two could claim the same remaining analysis.
 */
export async function submitJob(
  dependencies: ServerDependencies,
  submission: Submission,
): Promise<Job> {
  const { config, transcriber, modelClient } = dependencies;
  const { jobStore, userId, upload } = submission;
  const { jobId } = upload.analysisRequest;

  const existingJob = jobStore.findJob(userId, jobId);
  if (existingJob) {
    await deleteDirectory(upload.directory);
    return existingJob;
  }

  const account = await authorizeSubmission(dependencies, submission).catch(
    async (error: unknown) => {
      await deleteDirectory(upload.directory);
      throw error;
    },
  );
  const engine = { transcriber, modelClient, modelId: config.EMPANEL_MODEL_ID };
  const maxDurationSec = getMaxDurationSec(account.plan);
  return jobStore.startJob({
    userId,
    jobId,
    runTask: (controls) => runAnalysis(engine, { ...controls, upload, maxDurationSec }),
  });
}
