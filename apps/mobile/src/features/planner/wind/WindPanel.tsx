import type { LatLng } from "@cropmap/geo";
import Wind from "lucide-react-native/icons/wind";
import { type ReactNode, useState } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { Banner } from "../../../ui/Banner.tsx";
import { useWindForecast } from "./useWindForecast.ts";
import { describeWind, listWindHours } from "./wind-summary.ts";
import { WindHoursSheet } from "./WindHoursSheet.tsx";

/** Hidden without a forecast. */
export function WindPanel({
  position,
  altitudeM,
}: {
  position: LatLng;
  altitudeM: number;
}): ReactNode {
  const { units } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const hours = listWindHours(useWindForecast(position), altitudeM);
  if (hours.length === 0) return null;
  return (
    <>
      <Banner
        tone={hours[0].isStrong ? "warning" : "neutral"}
        icon={Wind}
        title={describeWind(hours, units)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <WindHoursSheet hours={hours} altitudeM={altitudeM} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
