import { formatCoordinates, formatCount, formatDuration } from "@cropmap/contracts/formatting";
import type { LatLng } from "@cropmap/geo";
import { isEqual } from "es-toolkit";
import Route from "lucide-react-native/icons/route";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { Banner } from "../../../ui/Banner.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import { useColors } from "../../../ui/theme.ts";
import type { ExportFlight } from "./useExportFlights.ts";

const COLLAPSED_FLIGHT_COUNT = 4;

interface ExportFlightListProps {
  flights: ExportFlight[];
  homePoint: LatLng;
  onShare: (flight: ExportFlight) => void;
}

export function ExportFlightList({
  flights,
  homePoint,
  onShare,
}: ExportFlightListProps): ReactElement {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const shown = isExpanded ? flights : flights.slice(0, COLLAPSED_FLIGHT_COUNT);
  const hasOwnHome = ({ route }: ExportFlight): boolean => !isEqual(route.homePoint, homePoint);
  const distantCount = flights.filter(hasOwnHome).length;

  function renderFlight(flight: ExportFlight, index: number): ReactElement {
    const { fileName, route } = flight;
    const takeoff = hasOwnHome(flight) ? `\nTake off at ${formatCoordinates(route.homePoint)}` : "";
    return (
      <ListRow
        key={fileName}
        icon={Route}
        color={takeoff ? "warning" : "text"}
        title={`Flight ${index + 1} · ${formatDuration(route.flightSeconds)}`}
        subtitle={fileName + takeoff}
        accessibilityHint="Shares this file"
        trailing={<Share size={20} color={colors.primary} />}
        onPress={() => onShare(flight)}
      />
    );
  }

  return (
    <>
      {distantCount > 0 && (
        <Banner
          tone="warning"
          title={`Take off somewhere else for ${formatCount(distantCount, "flight")}`}
          message="This spot is too far for one battery. The list gives the take-off points."
        />
      )}
      <ListCard>
        {shown.map(renderFlight)}
        {shown.length < flights.length && (
          <ListRow
            title={`Show all ${flights.length} flights`}
            color="primary"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </>
  );
}
