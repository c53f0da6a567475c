import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";

import { useDatabaseQuery } from "../hooks/useDatabaseQuery";
import { NotFoundScreen } from "../screens/FailureScreen";
import {
  type AnalysisDetails,
  type CompletedAnalysis,
  findAnalysisDetails,
  isCompleted,
} from "../state/library/analyses";
import { QueryContent } from "../ui/QueryContent";

function RouteAnalysis({
  children,
}: {
  children: (details: AnalysisDetails | null) => ReactNode;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDatabaseQuery(["analysis", id], (database) => findAnalysisDetails(database, id));
  return <QueryContent query={query}>{children}</QueryContent>;
}

/** Renders `Content` with the analysis that the route's `id` names. */
export function AnalysisLoader({
  Content,
}: {
  Content: ComponentType<AnalysisDetails>;
}): ReactNode {
  return (
    <RouteAnalysis>
      {(details) => (details ? <Content {...details} /> : <NotFoundScreen />)}
    </RouteAnalysis>
  );
}

/** Like `AnalysisLoader`, for a screen that needs the result. */
export function ResultLoader({
  Content,
}: {
  Content: ComponentType<CompletedAnalysis>;
}): ReactNode {
  return (
    <RouteAnalysis>
      {(details) => (isCompleted(details) ? <Content {...details} /> : <NotFoundScreen />)}
    </RouteAnalysis>
  );
}
