import type { PlannedMission } from "@cropmap/flight-planning";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactElement, type ReactNode, useState } from "react";
import { Banner } from "../../../ui/Banner.tsx";
import { PermissionExplanation } from "../../../ui/PermissionExplanation.tsx";
import type { HomePoint } from "./useHomePoint.ts";

const PLACEMENT_INSTRUCTION = "Tap the map where you'll take off";

function LocationDeniedNotice(): ReactElement {
  const [isExplaining, setIsExplaining] = useState(true);
  return (
    <>
      <Banner
        tone="info"
        icon={MapPinOff}
        title={PLACEMENT_INSTRUCTION}
        onPress={() => setIsExplaining(true)}
      />
      {isExplaining && (
        <PermissionExplanation
          permission="location"
          message="The planner uses your location as the home point, where the drone takes off and lands. Allow location in settings, or place the home point on the map yourself."
          dismissLabel="Place home by hand"
          onDismiss={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}

/** The most urgent advice about the home point. */
export function HomeNotice({
  home,
  mission,
}: {
  home: HomePoint;
  mission: PlannedMission | null;
}): ReactNode {
  if (home.status === "locating") return null;
  if (home.status === "denied") return <LocationDeniedNotice />;
  if (home.status === "no_fix") {
    return (
      <Banner
        tone="info"
        icon={MapPinOff}
        title={PLACEMENT_INSTRUCTION}
        message="Your phone couldn't find its location."
      />
    );
  }
  if (mission?.segments.some(({ runs }) => runs.some((run) => run.isOutOfRange))) {
    return (
      <Banner
        tone="warning"
        title="The red lines reach too far from home"
        message="Drag H closer, or take off from a new spot when their turn comes."
      />
    );
  }
  if (home.status === "field_corner") {
    return (
      <Banner
        tone="info"
        icon={MapPin}
        title="Drag H to where you'll take off"
        message="You're not at the field, so it starts at a corner."
      />
    );
  }
  return null;
}
