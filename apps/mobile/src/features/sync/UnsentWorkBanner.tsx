import type { ReactNode } from "react";
import { formatUnsentWork, hasUnsentWork, type UnsentWork } from "../../sync/unsent-work.ts";
import { Banner } from "../../ui/Banner.tsx";

export function UnsentWorkBanner({
  unsentWork,
}: {
  unsentWork: UnsentWork | undefined;
}): ReactNode {
  if (!unsentWork || !hasUnsentWork(unsentWork)) return null;
  return <Banner tone="warning" title={`Only on this phone: ${formatUnsentWork(unsentWork)}`} />;
}
