import type { UseQueryResult } from "@tanstack/react-query";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { Button } from "./Button.tsx";
import { EmptyState, IconIllustration } from "./EmptyState.tsx";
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
    <EmptyState
      illustration={<IconIllustration icon={TriangleAlert} tone="danger" />}
      title={`Couldn't load ${subject}`}
      message="Nothing is lost. Try again, and restart the app if it keeps happening."
    >
      <Button label="Try again" icon={RotateCw} onPress={query.refetch} />
    </EmptyState>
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
