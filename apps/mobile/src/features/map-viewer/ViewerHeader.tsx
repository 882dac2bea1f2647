import { formatDistance } from "@cropmap/contracts/formatting";
import type { ReactElement } from "react";
import { useSnapshot } from "valtio";
import { useSettings } from "../../account/AccountContext.ts";
import { MapHeader } from "../../map/MapHeader.tsx";
import { formatLongDate } from "../../ui/dates.ts";
import { useIsLandscape } from "../../ui/useIsLandscape.ts";
import { ExportButton } from "../exports/ExportButton.tsx";
import { listTargets } from "./layers/layer-data.ts";
import { calculateDistanceToBoundsM, isNearField } from "./location/guidance.ts";
import { LocationPermissionBanner } from "./location/LocationPermissionBanner.tsx";
import type { Viewer } from "./useViewer.ts";

function useSubtitle({ flight, bounds, location }: Viewer): string {
  const { units } = useSettings();
  const isLandscape = useIsLandscape();
  const { fix } = useSnapshot(location);
  const date = flight ? formatLongDate(flight.flownAt) : "Satellite view";
  // Beside the side panel, the title is too narrow for the distance.
  if (isLandscape || !fix || isNearField(fix, bounds)) return date;
  return `${date} · ${formatDistance(calculateDistanceToBoundsM(fix, bounds), units)} away`;
}

export function ViewerHeader({ viewer }: { viewer: Viewer }): ReactElement {
  const { field, flight, layerQueries, actions } = viewer;
  const subtitle = useSubtitle(viewer);
  const lowZoneCount = listTargets(layerQueries.ndvi?.data).length;
  return (
    <>
      <MapHeader
        title={field.name}
        subtitle={subtitle}
        onTitlePress={flight && (() => actions.openSheet("flights"))}
        action={<ExportButton field={field} flight={flight ?? null} lowZoneCount={lowZoneCount} />}
      />
      <LocationPermissionBanner />
    </>
  );
}
