import { formatCount } from "@cropmap/contracts/formatting";
import type { LucideIcon } from "lucide-react-native";
import BatteryWarning from "lucide-react-native/icons/battery-warning";
import CameraOff from "lucide-react-native/icons/camera-off";
import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import LocateOff from "lucide-react-native/icons/locate-off";
import PlaneLanding from "lucide-react-native/icons/plane-landing";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Unplug from "lucide-react-native/icons/unplug";
import Wifi from "lucide-react-native/icons/wifi";
import WifiOff from "lucide-react-native/icons/wifi-off";
import Wind from "lucide-react-native/icons/wind";
import type { DroneStatus } from "../../../drone/drone-status.ts";
import type { PauseCause } from "../../../drone/flight-state.ts";
import type { LiveFlight, LiveState } from "../../../drone/live-state.ts";

export interface FlightAlert {
  /** Constant while the same condition lasts. */
  id: string;
  tone: "danger" | "warning";
  icon: LucideIcon;
  title: string;
  message: string;
}

const PAUSE_TEXTS: Record<Exclude<PauseCause, "user">, Pick<FlightAlert, "title" | "message">> = {
  background: {
    title: "Paused when you left the app",
    message: "This drone flies its route only while the app is on screen.",
  },
  watchdog: {
    title: "Paused for safety",
    message: "Steering was interrupted, so the drone stopped. Tap Resume to go on.",
  },
  deviation: {
    title: "Paused: off course",
    message: "Check the wind and the GPS signal before you resume.",
  },
  restart: {
    title: "Paused after an app restart",
    message: "Your sticks are in control. Tap Resume or Return home.",
  },
  no_response: {
    title: "The drone didn't respond",
    message: "Your sticks are in control. Try again, or use the controller's return button.",
  },
};

const ALERTS = {
  no_controller: {
    tone: "danger",
    icon: Unplug,
    title: "Controller not connected",
    message: "Check the cable. The controller's return button still works.",
  },
  landing: {
    tone: "warning",
    icon: PlaneLanding,
    title: "Waiting to land",
    message: "Check that the ground below is clear.",
  },
  battery_returning: {
    tone: "warning",
    icon: BatteryWarning,
    title: "Low battery",
    message: "Coming home. Your progress is saved.",
  },
  battery_manual: {
    tone: "danger",
    icon: BatteryWarning,
    title: "Low battery: return now",
    message: "You have control. Tap Return home or fly back yourself.",
  },
  signal_returning: {
    tone: "warning",
    icon: Wifi,
    title: "The signal is back",
    message: "The drone turned for home when the signal dropped.",
  },
  no_position: {
    tone: "danger",
    icon: LocateOff,
    title: "The drone lost GPS",
    message: "It may drift, and can't find home. Be ready to fly it by sight.",
  },
  pilot_control: {
    tone: "warning",
    icon: Gamepad2,
    title: "You have control",
    message: "The app won't steer again until you tap a button.",
  },
  aborted: {
    tone: "warning",
    icon: Gamepad2,
    title: "You have control",
    message: "Fly the drone back, or tap Return home.",
  },
  camera_stalled: {
    tone: "warning",
    icon: CameraOff,
    title: "No photos are being saved",
    message: "Check the camera. You can fly the missed spots afterward.",
  },
  strong_wind: {
    tone: "warning",
    icon: Wind,
    title: "Strong wind",
    message: "It is above this drone's rating. Consider returning home.",
  },
  weak_signal: {
    tone: "warning",
    icon: WifiOff,
    title: "Weak signal",
    message: "Face the drone, and keep a clear line of sight.",
  },
  save_failed: {
    tone: "warning",
    icon: TriangleAlert,
    title: "Couldn't save progress",
    message: "Free some space on this phone. The photos are safe on the drone.",
  },
} satisfies Record<string, Omit<FlightAlert, "id">>;

function getAlert(id: keyof typeof ALERTS): FlightAlert {
  return { id, ...ALERTS[id] };
}

function getSignalLostAlert({ status, statusAgeSeconds }: LiveState): FlightAlert {
  const age =
    statusAgeSeconds < 120
      ? formatCount(statusAgeSeconds, "second")
      : formatCount(Math.floor(statusAgeSeconds / 60), "minute");
  return {
    id: "signal_lost",
    tone: "danger",
    icon: WifiOff,
    title: status ? `Signal lost ${age} ago` : "No signal from the drone",
    message: "The drone is set to return home by itself.",
  };
}

function getAirborneAlert(flight: LiveFlight, status: DroneStatus): FlightAlert | null {
  const { phase, pauseCause, endReason, hasFinishedRoute } = flight.state;
  const isReturning = phase === "returning";
  if (status.needsLandingConfirmation) return getAlert("landing");
  if (isReturning && endReason === "battery") return getAlert("battery_returning");
  if ((status.batteryPct ?? 100) <= flight.returnThresholdPct)
    return getAlert(isReturning ? "battery_returning" : "battery_manual");
  if (!status.position) return getAlert("no_position");
  if (flight.isResuming) return null;
  if (isReturning && endReason === "signal_loss" && !hasFinishedRoute)
    return getAlert("signal_returning");
  if (
    endReason === "abort" &&
    !isReturning &&
    status.activity === "manual" &&
    pauseCause !== "no_response"
  )
    return getAlert("aborted");
  if (pauseCause && pauseCause !== "user")
    return { id: pauseCause, tone: "warning", icon: TriangleAlert, ...PAUSE_TEXTS[pauseCause] };
  if (phase === "pilot_control") return getAlert("pilot_control");
  if (phase === "on_route" && flight.hasCameraStalled) return getAlert("camera_stalled");
  if (status.windSpeedMs > flight.mission.model.maxWindMs) return getAlert("strong_wind");
  return status.signalOk ? null : getAlert("weak_signal");
}

/** The most urgent thing that the pilot must know. */
export function getFlightAlert(live: LiveState): FlightAlert | null {
  const { flight, link, status } = live;
  if (!flight) return null;
  const saveAlert = flight.hasSaveFailed ? getAlert("save_failed") : null;
  if (flight.state.phase === "landed" || link === "connecting") return saveAlert;
  if (link === "no_drone") return getSignalLostAlert(live);
  if (link !== "connected" || !status) return getAlert("no_controller");
  return getAirborneAlert(flight, status) ?? saveAlert;
}
