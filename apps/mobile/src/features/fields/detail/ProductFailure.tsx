import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { Banner } from "../../../ui/Banner.tsx";
import { Button } from "../../../ui/Button.tsx";
import { useProductRetry } from "../../uploads/useProductRetry.ts";
import type { Flight } from "../useFlights.ts";

export function ProductFailure({ flight }: { flight: Flight }): ReactElement | null {
  const { retryProducts, isQueued } = useProductRetry(flight.missionId);
  const failedProducts = flight.products.filter(({ status }) => status === "failed");
  if (failedProducts.length === 0) return null;
  const reasons = new Set(failedProducts.map(({ failureReason }) => failureReason));
  return (
    <>
      <Banner
        tone="danger"
        title={
          failedProducts.length === 1 ? "A map couldn't be made" : "Some maps couldn't be made"
        }
        message={[...reasons].join(" ")}
      />
      <Button
        variant="secondary"
        label="Retry"
        icon={RotateCw}
        disabledReason={isQueued ? "The retry starts as soon as the server can be reached." : null}
        onPress={retryProducts}
      />
    </>
  );
}
