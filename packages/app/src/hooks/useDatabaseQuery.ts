import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { LibraryDatabase } from "../state/database/LibraryDatabase";
import { DATABASE_QUERY_KEY } from "../state/runtime";
import { useRuntime } from "./useRuntime";

/** Every write invalidates these queries. None outlives its screen, so none opens with stale rows. */
export const DATABASE_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0 };

export function useDatabaseQuery<Data>(
  key: unknown[],
  readData: (database: LibraryDatabase) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useRuntime();
  return useQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => readData(database),
  });
}
