import type { PropsWithChildren, ReactElement } from "react";
import { useExportCleanup } from "../features/exports/useExportCleanup.ts";
import { FlightProvider } from "../features/flight/FlightProvider.tsx";
import { OfflineMapsProvider } from "../features/offline-maps/OfflineMapsProvider.tsx";
import { ElevationDownloader } from "../features/planner/elevation/ElevationDownloader.tsx";
import { SyncNotices } from "../features/sync/SyncNotices.tsx";
import { UploadsProvider } from "../features/uploads/UploadsProvider.tsx";

/** The work that continues for a signed-in account, whichever screen is open. */
export function AccountServices({ children }: PropsWithChildren): ReactElement {
  useExportCleanup();
  return (
    <UploadsProvider>
      <ElevationDownloader>
        <FlightProvider>
          <OfflineMapsProvider>
            <SyncNotices>{children}</SyncNotices>
          </OfflineMapsProvider>
        </FlightProvider>
      </ElevationDownloader>
    </UploadsProvider>
  );
}
