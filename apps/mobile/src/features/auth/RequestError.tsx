import type { ReactNode } from "react";
import { getUserMessage } from "../../api/api-error.ts";
import { Banner } from "../../ui/Banner.tsx";

export function RequestError({ error }: { error: Error | null }): ReactNode {
  return error && <Banner tone="danger" title={getUserMessage(error)} />;
}
