import { formatCount } from "@cropmap/contracts/formatting";
import { isSameDay } from "date-fns/isSameDay";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { Badge } from "../../../ui/Badge.tsx";
import { formatLongDate, formatTime } from "../../../ui/dates.ts";
import { Column, Row } from "../../../ui/Stack.tsx";
import { TOUCH_TARGET, useColors } from "../../../ui/theme.ts";
import { Touchable } from "../../../ui/Touchable.tsx";
import { hasMap } from "../../offline-maps/offline-store.ts";
import { OfflineBadge } from "../../offline-maps/OfflineBadge.tsx";
import { STATUS_BADGES } from "../../planner/missions/status-badges.ts";
import type { Flight } from "../useFlights.ts";
import { FlightProducts } from "./FlightProducts.tsx";
import { PagedList } from "./PagedList.tsx";
import { isPending } from "./product-description.ts";

interface FlightSectionProps {
  flight: Flight;
  title: string;
}

/** The date, and also the time if another of `flights` has that date. */
function formatFlightTitle(flight: Flight, flights: Flight[]): string {
  const date = formatLongDate(flight.flownAt);
  const isDateShared = flights.some(
    (other) => other !== flight && isSameDay(other.flownAt, flight.flownAt),
  );
  return isDateShared ? `${date}, ${formatTime(flight.flownAt)}` : date;
}

/** Products by flight date. The newest flight is expanded, and the others expand on a tap. */
export function FlightHistory({ flights }: { flights: Flight[] }): ReactElement {
  function renderFlight(flight: Flight, index: number): ReactElement {
    const Section = index === 0 ? NewestFlight : OlderFlight;
    return (
      <Section key={flight.missionId} flight={flight} title={formatFlightTitle(flight, flights)} />
    );
  }

  return (
    <PagedList items={flights} itemName="flight">
      {(shownFlights) => shownFlights.map(renderFlight)}
    </PagedList>
  );
}

function NewestFlight({ flight, title }: FlightSectionProps): ReactElement {
  return (
    <Column gap={10}>
      <Row isSpread isWrapping>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <OfflineBadge flight={flight} />
      </Row>
      <FlightProducts flight={flight} />
    </Column>
  );
}

function OlderFlight({ flight, title }: FlightSectionProps): ReactElement {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Column gap={10} style={styles.olderFlight}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Row isFlexible isSpread isWrapping>
          <AppText variant="heading">{title}</AppText>
          <FlightOutcome flight={flight} />
        </Row>
        <Chevron size={18} color={colors.textSecondary} />
      </Touchable>
      {isExpanded && (
        <>
          <FlightProducts flight={flight} />
          <Row>
            <OfflineBadge flight={flight} />
          </Row>
        </>
      )}
    </Column>
  );
}

function FlightOutcome({ flight: { products } }: { flight: Flight }): ReactElement {
  if (products.some(({ status }) => status === "failed"))
    return <Badge {...STATUS_BADGES.failed} />;
  if (products.some(isPending)) return <Badge {...STATUS_BADGES.processing} />;
  return (
    <AppText variant="subtitle" color="textSecondary">
      {formatCount(products.filter(hasMap).length, "map")}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The toggle's touch target already separates the rows, so this cancels the panel's gap.
  olderFlight: { marginTop: -12 },
  toggle: {
    minHeight: TOUCH_TARGET.minimum,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
  },
});
