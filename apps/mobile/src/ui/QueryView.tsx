import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { ErrorState } from "./ErrorState.tsx";
import { Skeleton } from "./Skeleton.tsx";

interface QueryFallbackProps {
  query: UseQueryResult;
  /** Completes "Couldn't load …". */
  subject: string;
  skeletonHeights: number[];
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({
  query,
  subject,
  skeletonHeights,
}: QueryFallbackProps): ReactElement {
  if (!query.isError) return <Skeleton blockHeights={skeletonHeights} />;
  return (
    <ErrorState
      title={`Couldn't load ${subject}`}
      message="Nothing is lost. Try again, and restart the app if it keeps happening."
      onRetry={query.refetch}
    />
  );
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ children, ...fallbackProps }: QueryViewProps<Data>): ReactNode {
  const { data } = fallbackProps.query;
  return data === undefined ? <QueryFallback {...fallbackProps} /> : children(data);
}
