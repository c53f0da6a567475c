import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { getErrorMessage } from "../text/errorMessages";
import { EmptyState } from "./EmptyState";
import { Column, Spacer } from "./layout";
import { Spinner } from "./Spinner";

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "error"> & { refetch: () => void };
  children: (data: Data) => ReactNode;
}

/** Draws the loading and error states of `query`, and `children` once it has data. */
export function QueryContent<Data>({
  query: { data, error, refetch },
  children,
}: QueryContentProps<Data>): ReactNode {
  if (data !== undefined) return children(data);
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="negative"
        title="This didn’t load"
        message={getErrorMessage(error)}
        action={{ label: "Retry", onPress: refetch }}
      />
    );
  }
  return (
    <Column isCentered>
      <Spacer size="xl" />
      <Spinner />
    </Column>
  );
}
