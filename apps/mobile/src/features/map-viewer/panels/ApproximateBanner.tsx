import type { Product } from "@cropmap/contracts/product";
import type { ReactElement } from "react";
import { Banner } from "../../../ui/Banner.tsx";

/** For the layers that do not outline the approximate areas themselves. */
export function ApproximateBanner({ product }: { product?: Product }): ReactElement | null {
  const approximatePct = product?.stats.quality?.approximatePct ?? 0;
  if (approximatePct === 0) return null;
  if (approximatePct === 100) {
    return (
      <Banner
        tone="warning"
        title="Positions are approximate"
        message="The photos are placed by GPS alone."
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title="Some positions are approximate"
      message="The Photo layer outlines those areas."
    />
  );
}
