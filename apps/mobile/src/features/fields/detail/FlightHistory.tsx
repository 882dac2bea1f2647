import { formatCount } from "@cropmap/contracts/formatting";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Layers from "lucide-react-native/icons/layers";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { Card } from "../../../ui/Card.tsx";
import { formatLongDate } from "../../../ui/dates.ts";
import { IconIllustration } from "../../../ui/EmptyState.tsx";
import { Row } from "../../../ui/Stack.tsx";
import { TOUCH_TARGET, useColors } from "../../../ui/theme.ts";
import { Touchable } from "../../../ui/Touchable.tsx";
import { listLatestProducts } from "../latest-products.ts";
import type { Flight } from "../useFlights.ts";
import { FlightProducts } from "./FlightProducts.tsx";

/** Products by flight date. The newest flight is expanded, and the others expand on a tap. */
export function FlightHistory({ flights }: { flights: Flight[] }): ReactNode {
  const [expandedMissionIds, setExpandedMissionIds] = useState<string[]>([]);
  if (flights.length === 0) {
    return (
      <Card style={styles.empty}>
        <IconIllustration icon={Layers} />
        <AppText variant="subtitle" color="textSecondary" isCentered>
          Maps appear here after a flight. Plan a mission, or import photos you already took.
        </AppText>
      </Card>
    );
  }
  return flights.map((flight, index) =>
    index === 0 || expandedMissionIds.includes(flight.missionId) ? (
      <FlightProducts key={flight.missionId} flight={flight} />
    ) : (
      <CollapsedFlight
        key={flight.missionId}
        flight={flight}
        onPress={() => setExpandedMissionIds([...expandedMissionIds, flight.missionId])}
      />
    ),
  );
}

function CollapsedFlight({
  flight,
  onPress,
}: {
  flight: Flight;
  onPress: () => void;
}): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-expanded={false} onPress={onPress}>
      <Row isSpread style={styles.collapsed}>
        <AppText variant="heading">{formatLongDate(flight.flownAt)}</AppText>
        <Row gap={2}>
          <AppText variant="subtitle" color="textSecondary">
            {formatCount(listLatestProducts(flight.products).length, "map")}
          </AppText>
          <ChevronRight size={18} color={colors.textSecondary} />
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", padding: 20 },
  collapsed: { minHeight: TOUCH_TARGET.minimum },
});
