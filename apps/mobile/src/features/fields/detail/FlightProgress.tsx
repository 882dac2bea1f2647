import type { Product } from "@cropmap/contracts/product";
import type { ReactNode } from "react";
import { AppText } from "../../../ui/AppText.tsx";
import { ProgressBar } from "../../../ui/ProgressBar.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { describeProcessingProgress } from "../../uploads/processing-progress.ts";
import { isPending } from "./product-description.ts";

/** Renders nothing unless one of `products` is queued or processing. */
export function FlightProgress({ products }: { products: Product[] }): ReactNode {
  if (!products.some(isPending)) return null;
  const { progressPct, headline, detail } = describeProcessingProgress(products);
  return (
    <Column gap={6}>
      <ProgressBar label="Making the maps" progressPct={progressPct} />
      <Row isSpread isWrapping>
        <AppText variant="captionStrong">{headline}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </Row>
    </Column>
  );
}
