import { formatCount } from "@cropmap/contracts/formatting";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { ListCard } from "../../ui/Card.tsx";
import { formatLongDate, formatTime } from "../../ui/dates.ts";
import { ListRow } from "../../ui/ListRow.tsx";
import { ModalSheet } from "../../ui/ModalSheet.tsx";
import { Column } from "../../ui/Stack.tsx";
import { useColors } from "../../ui/theme.ts";
import { FieldThumbnail } from "../fields/FieldThumbnail.tsx";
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

/** Each flight's thumbnail shows the current layer, so that dates can be compared in the list. */
export function FlightSheet({ viewer }: { viewer: Viewer }): ReactElement {
  const colors = useColors();
  const { field, flight, flights, productType, actions } = viewer;

  function renderFlight(option: Flight): ReactElement {
    const product = option.products.filter(hasMap).find(({ type }) => type === productType);
    return (
      <ListRow
        key={option.missionId}
        role="radio"
        aria-checked={option === flight}
        leading={<FieldThumbnail boundary={field.boundary} product={product} size={56} />}
        title={formatLongDate(option.flownAt)}
        subtitle={describeFlight(option)}
        trailing={option === flight && <Check size={22} color={colors.primary} />}
        onPress={() => actions.showFlight(option.missionId)}
      />
    );
  }

  return (
    <ModalSheet title="Flight date" onClose={actions.closeSheet}>
      <Column role="radiogroup" aria-label="Flight date">
        <ListCard>{flights.map(renderFlight)}</ListCard>
      </Column>
    </ModalSheet>
  );
}
