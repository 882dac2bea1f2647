import {
  formatNumber,
  getAreaQuantity,
  getGsdQuantity,
  type Quantity,
} from "@cropmap/contracts/formatting";
import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { Row } from "../../../ui/Stack.tsx";
import { Stat } from "../../../ui/Stat.tsx";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";

const MAX_SHOWN_MINUTES = 180;
/** Values with more characters in total do not fit one row at full size. */
const MAX_FULL_SIZE_CHARACTER_COUNT = 11;
/** A narrower window fits only the four estimates that the settings change. */
const MIN_WIDTH_FOR_AREA = { landscape: 720, longValues: 375 };

function getFlightTimeQuantity(minutes: number): Quantity {
  return minutes <= MAX_SHOWN_MINUTES
    ? { value: formatNumber(Math.ceil(minutes)), unit: "min" }
    : { value: formatNumber(minutes / 60, 1), unit: "h" };
}

const UNKNOWN = { value: "–" };

interface EstimatesPanelProps {
  /** Undefined while the settings cannot be flown. */
  plan?: MissionPlan;
  areaHa: number;
}

export function EstimatesPanel({ plan, areaHa }: EstimatesPanelProps): ReactElement {
  const { units } = useSettings();
  const { width, fontScale } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const estimates = [
    { label: "Flight time", ...(plan ? getFlightTimeQuantity(plan.estFlightMin) : UNKNOWN) },
    { label: "Photos", value: plan ? formatNumber(plan.estPhotos) : UNKNOWN.value },
    {
      label: plan?.estBatteries === 1 ? "Battery" : "Batteries",
      value: plan ? formatNumber(plan.estBatteries) : UNKNOWN.value,
    },
    { label: "Detail", ...(plan ? getGsdQuantity(plan.gsdCm) : UNKNOWN) },
  ];
  const hasLongValues =
    sumBy(estimates, ({ value }) => value.length) > MAX_FULL_SIZE_CHARACTER_COUNT;
  const hasRoomForArea = isLandscape
    ? width >= MIN_WIDTH_FOR_AREA.landscape
    : !hasLongValues || width >= MIN_WIDTH_FOR_AREA.longValues;
  return (
    <Row isSpread isWrapping gap={fontScale > 1 ? 16 : 4}>
      {estimates.map((estimate) => (
        <Stat key={estimate.label} {...estimate} isCompact={hasLongValues} />
      ))}
      {hasRoomForArea && (
        <Stat label="Area" {...getAreaQuantity(areaHa, units)} isCompact={hasLongValues} />
      )}
    </Row>
  );
}
