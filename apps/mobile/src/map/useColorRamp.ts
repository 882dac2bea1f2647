import type { ColorRamp } from "@cropmap/contracts/color-ramps";
import { useSettings } from "../account/AccountContext.ts";

export function useColorRamp(): ColorRamp {
  return useSettings().hasColorBlindPalette ? "viridis" : "red-yellow-green";
}
