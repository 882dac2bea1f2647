import type { MissionSettings } from "@cropmap/contracts/mission-plan";
import { isFlyable } from "@cropmap/flight-planning";
import ListChecks from "lucide-react-native/icons/list-checks";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Save from "lucide-react-native/icons/save";
import Share from "lucide-react-native/icons/share";
import type { MenuAction } from "../../../ui/ActionMenu.tsx";
import type { FlightOptions } from "../flight-options.ts";
import type { HomePoint } from "./useHomePoint.ts";

interface PlannerActionOptions extends FlightOptions {
  settings: MissionSettings;
  home: HomePoint;
  onPreflight: () => void;
  onExport: () => void;
  onSave: () => void;
}

function findSaveBlocker(settings: MissionSettings, home: HomePoint): string | null {
  if (!isFlyable(settings)) return "The camera can't shoot this fast.";
  if (home.status === "locating") return "Finding your location. Or tap the map to place home.";
  return home.position ? null : "Place the home point first.";
}

/** The actions that the selected drone allows on this device. The first is the primary action. */
export function listPlannerActions(options: PlannerActionOptions): MenuAction[] {
  const { settings, home, canFlyLive, exportAppName, onPreflight, onExport, onSave } = options;
  const disabledReason = findSaveBlocker(settings, home);
  const actions: MenuAction[] = [];
  if (canFlyLive) {
    actions.push({ label: "Preflight", icon: ListChecks, disabledReason, onPress: onPreflight });
  }
  if (exportAppName) {
    actions.push({
      label: `Export for ${exportAppName}`,
      icon: Share,
      disabledReason,
      onPress: onExport,
    });
  }
  return [
    ...actions,
    { label: "Save for later", icon: Save, disabledReason, onPress: onSave },
    {
      label: "Move home to my location",
      icon: LocateFixed,
      disabledReason: home.isLocationDenied ? "Location is off in your phone's settings." : null,
      onPress: home.moveToPhone,
    },
  ];
}
