import { productTypeSchema } from "@cropmap/contracts/product";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { formatLongDate } from "../../../ui/dates.ts";
import { Column, Row } from "../../../ui/Stack.tsx";
import { OfflineBadge } from "../../offline-maps/OfflineBadge.tsx";
import type { Flight } from "../useFlights.ts";
import { FlightQuality } from "./FlightQuality.tsx";
import { ProductCard } from "./ProductCard.tsx";
import { ProductFailure } from "./ProductFailure.tsx";

export function FlightProducts({ flight }: { flight: Flight }): ReactElement {
  const orderedProducts = productTypeSchema.options.flatMap((type) =>
    flight.products.filter((product) => product.type === type),
  );
  const { stats } = orderedProducts.find((product) => product.stats.quality) ?? orderedProducts[0];
  return (
    <Column gap={10} style={styles.section}>
      <Row isSpread isWrapping>
        <AppText role="heading" variant="heading">
          {formatLongDate(flight.flownAt)}
        </AppText>
        <OfflineBadge flight={flight} />
      </Row>
      <View style={styles.grid}>
        {orderedProducts.map((product) => (
          <ProductCard key={product.id} product={product} />
        ))}
      </View>
      <ProductFailure flight={flight} />
      <FlightQuality stats={stats} />
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 4 },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
});
