import { getDroneModel } from "@cropmap/flight-planning";
import { toMerged } from "es-toolkit";
import { INITIAL_FLIGHT_STATE } from "../../src/drone/flight-state.ts";
import { getFlightAlert } from "../../src/features/flight/monitor/flight-alerts.ts";

const ON_ROUTE = {
  link: "connected",
  statusAgeSeconds: 0,
  status: {
    activity: "route",
    position: { lat: 41.59, lng: -93.62 },
    batteryPct: 80,
    windSpeedMs: 0,
    signalOk: true,
  },
  flight: {
    mission: { model: getDroneModel("mavic-3m") },
    state: { ...INITIAL_FLIGHT_STATE, phase: "on_route" },
    returnThresholdPct: 20,
  },
};

const PILOT_CONTROL = { state: { phase: "pilot_control" } };

test("a flight on its route has no alert", () => {
  expect(getFlightAlert(ON_ROUTE)).toBeNull();
});

test.each([
  ["no_controller", { link: "no_controller" }],
  ["no_position", { status: { position: null } }],
  ["weak_signal", { status: { signalOk: false } }],
  ["strong_wind", { status: { windSpeedMs: 13 } }],
  ["camera_stalled", { flight: { hasCameraStalled: true } }],
  ["save_failed", { flight: { hasSaveFailed: true } }],
  ["pilot_control", { flight: PILOT_CONTROL }],
  ["battery_manual", { flight: PILOT_CONTROL, status: { batteryPct: 20 } }],
  ["battery_returning", { flight: { state: { phase: "returning", endReason: "battery" } } }],
  ["signal_returning", { flight: { state: { phase: "returning", endReason: "signal_loss" } } }],
  [
    "aborted",
    { flight: { state: { phase: "paused", endReason: "abort" } }, status: { activity: "manual" } },
  ],
])("returns the alert %s for %j", (expectedId, changes) => {
  expect(getFlightAlert(toMerged(ON_ROUTE, changes)).id).toBe(expectedId);
});
