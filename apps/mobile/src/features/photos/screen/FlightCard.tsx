import {
  formatByteCount,
  formatCount,
  formatHeight,
  formatNumber,
} from "@cropmap/contracts/formatting";
import type { Units } from "@cropmap/contracts/settings";
import { compact, sumBy, upperFirst } from "es-toolkit";
import Check from "lucide-react-native/icons/check";
import { type ReactElement, useMemo } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Badge } from "../../../ui/Badge.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { CheckMark } from "../../../ui/CheckMark.tsx";
import { formatShortDate, formatTime } from "../../../ui/dates.ts";
import { Column, Row } from "../../../ui/Stack.tsx";
import { Touchable } from "../../../ui/Touchable.tsx";
import { getMedianAltitudeM } from "../group-flights.ts";
import type { CardFlight } from "../import-plan.ts";
import { countCaptures } from "../photo-sequences.ts";
import { CoverageThumbnail } from "./CoverageThumbnail.tsx";
import { DestinationRow } from "./DestinationRow.tsx";
import type { ImportFormValues } from "./import-form.ts";
import { NewFieldInputs } from "./NewFieldInputs.tsx";

interface FlightCardProps {
  flight: CardFlight;
  index: number;
  control: Control<ImportFormValues>;
}

function listFlightDetails({ photos, newPhotos }: CardFlight, units: Units): string[] {
  const byteCount = sumBy(photos, ({ file }) => file.byteCount);
  const altitudeM = getMedianAltitudeM(photos);
  const importedCount = countCaptures(photos) - countCaptures(newPhotos);
  const isPartlyImported = importedCount > 0 && newPhotos.length > 0;
  const time = formatTime(photos[0].takenAt);
  return compact([
    altitudeM === null ? time : `${time} · ${formatHeight(altitudeM, units)}`,
    `${formatCount(countCaptures(photos), "photo")} · ${formatByteCount(byteCount)}`,
    photos.some(({ band }) => band === "nir") && "Multispectral",
    isPartlyImported && `${formatNumber(importedCount)} already imported`,
  ]);
}

export function FlightCard({ flight, index, control }: FlightCardProps): ReactElement {
  const { units } = useSettings();
  const { field: selection } = useController({ control, name: `choices.${index}.isSelected` });
  const { field: destinationInput } = useController({
    control,
    name: `choices.${index}.destinationIndex`,
  });
  const details = useMemo(() => listFlightDetails(flight, units), [flight, units]);
  const destination = flight.destinations[destinationInput.value];
  const isNewField = destination.type === "new_field";
  const isImported = flight.newPhotos.length === 0;

  return (
    <ListCard>
      <Touchable
        role="checkbox"
        aria-checked={selection.value}
        disabled={isImported}
        onPress={() => selection.onChange(!selection.value)}
        style={styles.header}
      >
        <CoverageThumbnail
          boundary={isNewField ? destination.boundary : destination.field.boundary}
          positions={flight.photos}
        />
        <Column gap={2} isFlexible>
          <Row>
            <AppText variant="heading" style={styles.date}>
              {upperFirst(formatShortDate(flight.photos[0].takenAt))}
            </AppText>
            {!isImported && <CheckMark isChecked={selection.value} />}
          </Row>
          {details.map((detail) => (
            <AppText key={detail} variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ))}
          {isImported && (
            <Row style={styles.badge}>
              <Badge label="Already imported" icon={Check} tone="success" />
            </Row>
          )}
        </Column>
      </Touchable>
      <DestinationRow
        destinations={flight.destinations}
        selectedIndex={destinationInput.value}
        onSelect={destinationInput.onChange}
      />
      {selection.value && isNewField && <NewFieldInputs index={index} control={control} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: 12, padding: 14 },
  date: { flex: 1 },
  badge: { marginTop: 4 },
});
