import type { Analysis } from "@empanel/shared";
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { LIBRARY_PAGE_SIZE, type LibraryFilter, listAnalyses } from "../state/library/analyses";
import { DATABASE_QUERY_KEY } from "../state/runtime";
import { DATABASE_QUERY_OPTIONS } from "./useDatabaseQuery";
import { useRuntime } from "./useRuntime";

export function useLibraryPages(filter: LibraryFilter): UseInfiniteQueryResult<Analysis[]> {
  const { database } = useRuntime();
  return useInfiniteQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: [DATABASE_QUERY_KEY, "library", filter],
    queryFn: ({ pageParam }) => listAnalyses(database, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === LIBRARY_PAGE_SIZE ? pages.length : null,
    select: (data) => data.pages.flat(),
    placeholderData: keepPreviousData,
  });
}
