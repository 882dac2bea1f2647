import type { ReactNode } from "react";
import { getUserMessage } from "../../api/api-error.ts";
import { Banner } from "../../ui/Banner.tsx";

interface RequestErrorProps {
  error: Error | null;
  /** The message of an error that is not an `ApiError`. */
  fallback?: string;
}

export function RequestError({ error, fallback }: RequestErrorProps): ReactNode {
  return error && <Banner tone="danger" title={getUserMessage(error, fallback)} />;
}
