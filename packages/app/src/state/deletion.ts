import { eq } from "drizzle-orm";

import { recordings } from "./database/schema";
import { listHostedJobIds, listJobs } from "./jobs/jobRows";
import { findAnalysisDetails } from "./library/analyses";
import type { Runtime } from "./runtime";

export async function deleteAnalysis(
  { services, database, jobRunner }: Runtime,
  analysisId: string,
): Promise<void> {
  const details = await findAnalysisDetails(database, analysisId);
  if (!details) return;
  await jobRunner.cancelJob(analysisId);
  // The file goes first, because a file without a row is recovered as a draft at the next launch.
  await services.recordingStore.deleteFile(details.recording.localUri);
  // The deletion cascades to the analysis and its result.
  await database.write((queries) =>
    queries.delete(recordings).where(eq(recordings.id, details.recording.id)),
  );
}

/** Deletes the account on the server and cancels its jobs. The Library stays on the phone. */
export async function deleteAccount({
  services,
  database,
  userStore,
  jobRunner,
}: Runtime): Promise<void> {
  const userId = userStore.getState().account?.id;
  await userStore.withToken((token) => services.backend.deleteAccount(token));
  await userStore.signOut();
  for (const job of await listJobs(database)) {
    if (job.userId === userId) await jobRunner.cancelJob(job.analysisId);
  }
}

/** Returns the phone to a fresh install. Works offline. */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  const { services, database, userStore, jobRunner, queryClient } = runtime;
  jobRunner.abortRuns();
  const hostedJobIds = await listHostedJobIds(database);

  await services.recordingStore.deleteAllFiles();
  await services.keystore.deleteSecret("anthropicApiKey");
  await database.recreateFile();
  await userStore.loadState();
  await userStore.signOut(hostedJobIds);
  queryClient.clear();
}
