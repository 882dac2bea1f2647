import { productTypeSchema } from "@cropmap/contracts/product";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Flight } from "../useFlights.ts";
import { FlightProgress } from "./FlightProgress.tsx";
import { FlightQuality } from "./FlightQuality.tsx";
import { ProductCard } from "./ProductCard.tsx";
import { ProductFailure } from "./ProductFailure.tsx";

export function FlightProducts({ flight }: { flight: Flight }): ReactElement {
  const orderedProducts = productTypeSchema.options.flatMap((type) =>
    flight.products.filter((product) => product.type === type),
  );
  const { stats } = orderedProducts.find((product) => product.stats.quality) ?? orderedProducts[0];
  return (
    <>
      <FlightProgress products={flight.products} />
      <View style={styles.grid}>
        {orderedProducts.map((product) => (
          <ProductCard key={product.id} product={product} />
        ))}
      </View>
      <ProductFailure flight={flight} />
      <FlightQuality stats={stats} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
