import {
  type BatteryRoute,
  createKmz,
  type ExportRequest,
  formatKmzFileName,
  generateExportRoutes,
} from "@cropmap/flight-planning";
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";
import { delay } from "es-toolkit";
import { useAccount } from "../../../account/AccountContext.ts";
import { getRecordDirectory } from "../../../database/account-storage.ts";
import { useServices } from "../../../services/ServicesContext.ts";
import { useToast } from "../../../ui/Toast.tsx";
import type { MissionExport } from "./mission-export.ts";

/** A mission can have thousands of flights, so they are prepared on demand. */
const FLIGHTS_PER_PAGE = 30;
const KMZ_MIME_TYPE = "application/vnd.google-earth.kmz";

export interface ExportFlight {
  fileName: string;
  route: BatteryRoute;
}

/** Lets touches and rendering run between the steps of a long computation. */
function yieldToEventLoop(): Promise<void> {
  return delay(0);
}

async function planPage(request: ExportRequest, firstPhotoIndex: number): Promise<BatteryRoute[]> {
  const routes: BatteryRoute[] = [];
  for (const route of generateExportRoutes(request, firstPhotoIndex)) {
    routes.push(route);
    if (routes.length === FLIGHTS_PER_PAGE) break;
    await yieldToEventLoop();
  }
  return routes;
}

export function useExportFlights(
  missionExport: MissionExport,
): UseInfiniteQueryResult<ExportFlight[]> {
  const { missionId, fieldName, plan, obstacleHeightM, elevationGrid } = missionExport;
  const { lines, ...planSummary } = plan;
  return useInfiniteQuery({
    queryKey: ["export-flights", missionId, planSummary, obstacleHeightM, elevationGrid?.bounds],
    queryFn: ({ pageParam }) => planPage(missionExport, pageParam),
    initialPageParam: 0,
    getNextPageParam(routes, _pages, firstPhotoIndex) {
      const nextIndex = routes.reduce((index, route) => index + route.photoCount, firstPhotoIndex);
      return nextIndex < plan.estPhotos ? nextIndex : null;
    },
    select: ({ pages }) =>
      pages
        .flat()
        .map((route, index) => ({ route, fileName: formatKmzFileName(fieldName, index) })),
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}

/** Writes the flights' KMZ files and opens the share sheet. */
export function useFlightSharing({
  missionId,
  plan,
}: MissionExport): UseMutationResult<void, Error, ExportFlight[]> {
  const account = useAccount();
  const { fileSystem, sharing } = useServices();
  const showToast = useToast();
  return useMutation({
    async mutationFn(flights) {
      const paths: string[] = [];
      for (const { fileName, route } of flights) {
        await yieldToEventLoop();
        const path = `${getRecordDirectory(account, "mission", missionId)}/export/${fileName}`;
        await fileSystem.writeBytes(path, createKmz({ plan, route }));
        paths.push(path);
      }
      await sharing.shareFiles(paths, KMZ_MIME_TYPE);
    },
    onError: () =>
      showToast({
        tone: "danger",
        title: "Couldn't share the files",
        message: "Free some space on this phone and try again.",
      }),
  });
}
