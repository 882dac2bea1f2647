import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactElement, useState } from "react";
import { usePermission } from "../../../services/usePermission.ts";
import { Banner } from "../../../ui/Banner.tsx";
import { PermissionExplanation } from "../../../ui/PermissionExplanation.tsx";

export const LOCATION_PURPOSE =
  "Allow location to see yourself on the map and walk to weeds. Without it, tap the map to place a note.";

export function LocationPermissionBanner(): ReactElement | null {
  const { status } = usePermission("location");
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  if (status === undefined || status === "granted") return null;
  return (
    <>
      <Banner
        tone="warning"
        icon={MapPinOff}
        title="Location is off"
        onPress={() => setIsExplanationOpen(true)}
      />
      {isExplanationOpen && (
        <PermissionExplanation
          permission="location"
          message={LOCATION_PURPOSE}
          dismissLabel="Not now"
          onDismiss={() => setIsExplanationOpen(false)}
        />
      )}
    </>
  );
}
