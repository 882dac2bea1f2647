import type { Field } from "@cropmap/contracts/field";
import {
  calculateDistanceM,
  expandBounds,
  getOpenRings,
  getPolygonBounds,
  isInBounds,
  type LatLng,
} from "@cropmap/geo";
import { useQuery } from "@tanstack/react-query";
import { minBy } from "es-toolkit";
import { useEffect, useState } from "react";
import { useServices } from "../../../services/ServicesContext.ts";
import { usePermission } from "../../../services/usePermission.ts";
import { ELEVATION_MARGIN_M } from "../elevation/elevation-store.ts";

/** `field_corner` is the fallback when the phone is far from the field. */
type HomePlacement =
  | { status: "manual" | "phone" | "field_corner"; position: LatLng }
  | { status: "locating" | "denied" | "no_fix"; position: null };

export type HomePoint = HomePlacement & {
  isLocationDenied: boolean;
  moveTo: (position: LatLng) => void;
  moveToPhone: () => void;
};

function placeNearPhone(boundary: Field["boundary"], { lat, lng }: LatLng): HomePlacement {
  const phone = { lat, lng };
  if (isInBounds(phone, expandBounds(getPolygonBounds(boundary), ELEVATION_MARGIN_M))) {
    return { status: "phone", position: phone };
  }
  const [corners] = getOpenRings(boundary);
  const nearest = minBy(corners, (corner) => calculateDistanceM(phone, corner));
  return { status: "field_corner", position: nearest ?? corners[0] };
}

/** The phone's location decides the home point until one is saved or placed by hand. */
export function useHomePoint(field: Field, savedPosition: LatLng | null): HomePoint {
  const { location } = useServices();
  const { status: permissionStatus, requestPermission } = usePermission("location");
  const [manualPosition, setManualPosition] = useState(savedPosition);
  const needsLocation = manualPosition === null;
  const isLocationDenied = permissionStatus === "denied";
  const phoneQuery = useQuery({
    queryKey: ["planner-home", field.id],
    queryFn: async () => placeNearPhone(field.boundary, await location.getCurrentFix()),
    enabled: needsLocation && permissionStatus === "granted",
    refetchOnWindowFocus: false,
    retry: false,
    gcTime: 0,
  });

  useEffect(() => {
    if (needsLocation && permissionStatus === "undetermined") void requestPermission();
  }, [needsLocation, permissionStatus, requestPermission]);

  function getPlacement(): HomePlacement {
    if (manualPosition) return { status: "manual", position: manualPosition };
    if (isLocationDenied) return { status: "denied", position: null };
    if (phoneQuery.isError) return { status: "no_fix", position: null };
    return phoneQuery.data ?? { status: "locating", position: null };
  }

  function moveToPhone(): void {
    setManualPosition(null);
    if (permissionStatus === "granted") void phoneQuery.refetch();
  }

  return { ...getPlacement(), isLocationDenied, moveTo: setManualPosition, moveToPhone };
}
