import type { ElevationGrid } from "@cropmap/contracts/elevation";
import { isInBounds, type LatLng } from "@cropmap/geo";
import Mountain from "lucide-react-native/icons/mountain";
import type { ReactNode } from "react";
import { Banner } from "../../../ui/Banner.tsx";

interface TerrainWarningProps {
  elevationGrid: ElevationGrid | null;
  homePoint: LatLng | null;
}

/** Renders nothing when the elevations of the field and the home point are known. */
export function TerrainWarning({ elevationGrid, homePoint }: TerrainWarningProps): ReactNode {
  if (!elevationGrid) {
    return (
      <Banner
        tone="warning"
        icon={Mountain}
        title="This plan assumes level ground"
        message="The field's elevation hasn't downloaded yet. On rolling land, take off from the highest spot."
      />
    );
  }
  if (!homePoint || isInBounds(homePoint, elevationGrid.bounds)) return null;
  return (
    <Banner
      tone="warning"
      icon={Mountain}
      title="The ground height at home is unknown"
      message="Altitude may be off. Move home closer."
    />
  );
}
