import {
  formatNumber,
  getAreaQuantity,
  getGsdQuantity,
  type Quantity,
} from "@cropmap/contracts/formatting";
import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { Row } from "../../../ui/Stack.tsx";
import { Stat } from "../../../ui/Stat.tsx";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";

const MAX_SHOWN_MINUTES = 180;
/** In a narrower window, the side panel fits only the four estimates that the settings change. */
const MIN_LANDSCAPE_WIDTH_FOR_AREA = 720;

function getFlightTimeQuantity(minutes: number): Quantity {
  return minutes <= MAX_SHOWN_MINUTES
    ? { value: formatNumber(Math.ceil(minutes)), unit: "min" }
    : { value: formatNumber(minutes / 60, 1), unit: "h" };
}

const UNKNOWN = { value: "–" };

/** `plan` is undefined while the settings cannot be flown. */
export function EstimatesPanel({
  plan,
  areaHa,
}: {
  plan?: MissionPlan;
  areaHa: number;
}): ReactElement {
  const { units } = useSettings();
  const { width } = useWindowDimensions();
  const hasRoomForArea = !useIsLandscape() || width >= MIN_LANDSCAPE_WIDTH_FOR_AREA;
  return (
    <Row isSpread isWrapping gap={6}>
      <Stat label="Flight time" {...(plan ? getFlightTimeQuantity(plan.estFlightMin) : UNKNOWN)} />
      <Stat label="Photos" value={plan ? formatNumber(plan.estPhotos) : UNKNOWN.value} />
      <Stat label="Batteries" value={plan ? formatNumber(plan.estBatteries) : UNKNOWN.value} />
      <Stat label="Detail" {...(plan ? getGsdQuantity(plan.gsdCm) : UNKNOWN)} />
      {hasRoomForArea && <Stat label="Area" {...getAreaQuantity(areaHa, units)} />}
    </Row>
  );
}
