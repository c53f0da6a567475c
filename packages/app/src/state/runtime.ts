import { QueryClient } from "@tanstack/react-query";

import type { Services } from "../services/services";
import { LibraryDatabase } from "./database/LibraryDatabase";
import generated from "./database/migrations/migrations";
import type { JobDependencies } from "./jobs/jobContext";
import { JobRunner } from "./jobs/JobRunner";
import { collectOrphanedFiles, recoverOrphanedFiles } from "./library/recovery";
import { UserStore } from "./UserStore";

/** The first element of the key of every query that reads the database. */
export const DATABASE_QUERY_KEY = "database";

/** The app's long-lived objects, which exist outside the component tree. */
export interface Runtime extends JobDependencies {
  jobRunner: JobRunner;
  queryClient: QueryClient;
}

async function refetchDatabaseQueries(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [DATABASE_QUERY_KEY] };
  // Invalidation alone does not restart a query's first fetch, which may predate the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Opens the library and resumes unfinished work. It waits for no network request. */
export async function startRuntime(services: Services): Promise<Runtime> {
  // Local reads and writes must also run while the phone is offline.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  const database = await LibraryDatabase.open({
    file: services.databaseFile,
    migrations: Object.values(generated.migrations),
    onChange: () => refetchDatabaseQueries(queryClient),
  });
  const userStore = new UserStore(services, database);
  await userStore.loadState();
  const dependencies = { services, database, userStore };

  // Orphans are listed before any screen can start a take; probing them need not delay the launch.
  await services.recordingStore.deleteTemporaryFiles();
  const orphanedUris = await collectOrphanedFiles(dependencies);
  recoverOrphanedFiles(dependencies, orphanedUris).catch(console.error);

  const jobRunner = new JobRunner(dependencies);
  await jobRunner.resumeJobs();
  return { ...dependencies, jobRunner, queryClient };
}

export function stopRuntime({ jobRunner, queryClient }: Runtime): void {
  jobRunner.abortRuns();
  queryClient.clear();
}
