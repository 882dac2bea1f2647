import { type ComponentProps, type ReactElement, useMemo } from "react";
import { useSnapshot } from "valtio";
import { MapScreen } from "../../../map/MapScreen.tsx";
import type { Target } from "../layers/targets.ts";
import { createLocationSource } from "./location-source.ts";
import type { ScoutLocation } from "./useScoutLocation.ts";

interface LocatedMapScreenProps extends ComponentProps<typeof MapScreen> {
  location: ScoutLocation;
  target: Target | null;
}

/**
 * A `MapScreen` with the GPS dot. A fix re-renders only this frame: the parent's elements and
 * sources keep their identity.
 */
export function LocatedMapScreen({
  location,
  target,
  sources,
  ...screenProps
}: LocatedMapScreenProps): ReactElement {
  const { fix } = useSnapshot(location);
  const locationSource = useMemo(() => createLocationSource(fix, target), [fix, target]);
  const allSources = useMemo(() => [...sources, locationSource], [sources, locationSource]);
  return <MapScreen {...screenProps} sources={allSources} />;
}
