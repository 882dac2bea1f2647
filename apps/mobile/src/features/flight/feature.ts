import type { Feature } from "../../app/feature.ts";
import { FlightProvider } from "./FlightProvider.tsx";
import { FlightMonitorScreen } from "./monitor/FlightMonitorScreen.tsx";
import { BatterySwapScreen } from "./preflight/BatterySwapScreen.tsx";
import { PreflightScreen } from "./preflight/PreflightScreen.tsx";
import { FlightSummaryScreen } from "./summary/FlightSummaryScreen.tsx";

export const flightFeature: Feature = {
  Provider: FlightProvider,
  screens: {
    Preflight: PreflightScreen,
    FlightMonitor: FlightMonitorScreen,
    BatterySwap: BatterySwapScreen,
    FlightSummary: FlightSummaryScreen,
  },
};
