import { formatCount } from "@cropmap/contracts/formatting";
import Check from "lucide-react-native/icons/check";
import { type ReactElement, useState } from "react";
import { MapHeader } from "../../map/MapHeader.tsx";
import { ListCard } from "../../ui/Card.tsx";
import { formatLongDate, formatTime } from "../../ui/dates.ts";
import { ListRow } from "../../ui/ListRow.tsx";
import { ModalSheet } from "../../ui/ModalSheet.tsx";
import { useColors } from "../../ui/theme.ts";
import { ExportButton } from "../exports/ExportButton.tsx";
import type { Flight } from "../fields/useFlights.ts";
import { hasMap } from "../offline-maps/offline-store.ts";
import type { Viewer } from "./useViewer.ts";

function describeFlight({ flownAt, products }: Flight): string {
  const isProcessing = products.some(
    ({ status }) => status === "queued" || status === "processing",
  );
  const maps = isProcessing ? "Processing" : formatCount(products.filter(hasMap).length, "map");
  return `${formatTime(flownAt)} · ${maps}`;
}

export function ViewerHeader({ viewer }: { viewer: Viewer }): ReactElement {
  const colors = useColors();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, flight, flights, actions } = viewer;

  function renderFlight(option: Flight): ReactElement {
    return (
      <ListRow
        key={option.missionId}
        role="radio"
        aria-checked={option === flight}
        title={formatLongDate(option.flownAt)}
        subtitle={describeFlight(option)}
        trailing={option === flight && <Check size={22} color={colors.primary} />}
        onPress={() => {
          setIsPickerOpen(false);
          actions.showFlight(option.missionId);
        }}
      />
    );
  }

  return (
    <>
      <MapHeader
        title={field.name}
        subtitle={flight ? formatLongDate(flight.flownAt) : "Satellite view"}
        onTitlePress={flight && (() => setIsPickerOpen(true))}
        action={<ExportButton field={field} flight={flight ?? null} />}
      />
      {isPickerOpen && (
        <ModalSheet title="Flight date" onClose={() => setIsPickerOpen(false)}>
          <ListCard>{flights.map(renderFlight)}</ListCard>
        </ModalSheet>
      )}
    </>
  );
}
