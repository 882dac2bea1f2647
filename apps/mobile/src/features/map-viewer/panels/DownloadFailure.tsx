import type { UseQueryResult } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { getUserMessage } from "../../../api/api-error.ts";
import { useNetworkStatus } from "../../../services/ServicesContext.ts";
import { StatusMessage } from "./StatusMessage.tsx";

interface DownloadFailureProps {
  /** Has failed at least once, and uses `PRODUCT_FILE_QUERY_OPTIONS`. */
  query: UseQueryResult;
  subject: "map" | "photo";
}

export function DownloadFailure({ query, subject }: DownloadFailureProps): ReactElement {
  const isOffline = useNetworkStatus() === "offline";
  // A query without data clears its error for the duration of each retry.
  const [lastError, setLastError] = useState(query.error);
  if (query.error && query.error !== lastError) setLastError(query.error);

  if (isOffline) {
    return (
      <StatusMessage
        icon={CloudOff}
        tone="warning"
        title="Not saved on this phone"
        message={`This ${subject} appears as soon as you have a signal.`}
      />
    );
  }
  return (
    <StatusMessage
      icon={TriangleAlert}
      tone="warning"
      title={`Couldn't load this ${subject}`}
      message={getUserMessage(lastError)}
    />
  );
}
