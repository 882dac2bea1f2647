import { useNavigation } from "@react-navigation/native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import MapIcon from "lucide-react-native/icons/map";
import Navigation from "lucide-react-native/icons/navigation";
import Play from "lucide-react-native/icons/play";
import Repeat from "lucide-react-native/icons/repeat";
import Route from "lucide-react-native/icons/route";
import Share from "lucide-react-native/icons/share";
import { useAccount } from "../../../account/AccountContext.ts";
import { useHasActiveFlight } from "../../../database/useHasActiveFlight.ts";
import { useServices } from "../../../services/ServicesContext.ts";
import type { MenuAction } from "../../../ui/ActionMenu.tsx";
import { getFlightOptions } from "../flight-options.ts";
import { isInterrupted, isPlanEditable } from "./mission-state.ts";
import type { MissionSummary } from "./mission-store.ts";
import { useDeleteMissionAction } from "./useDeleteMissionAction.ts";

/** The actions that suit the mission's status. The first is the primary action. */
export function useMissionActions(mission: MissionSummary): MenuAction[] {
  const { navigate } = useNavigation();
  const services = useServices();
  const { deviceId } = useAccount();
  const deleteAction = useDeleteMissionAction(mission);
  const { id: missionId, fieldId, status, plan } = mission;
  const isAirborne = useHasActiveFlight({ entityType: "mission", entityId: missionId });
  const options = plan && getFlightOptions(plan, services);
  const isFlownHere = mission.flyingDeviceId === deviceId;
  const openPlanner = (): void => navigate("MissionPlanner", { fieldId, missionId });
  const summaryAction = {
    label: "Flight summary",
    icon: ClipboardList,
    onPress: () => navigate("FlightSummary", { missionId }),
  };

  function getPrimaryAction(): MenuAction {
    const resume = { label: "Resume mission", icon: Play };
    if (isPlanEditable(mission)) return { label: "Open plan", icon: Route, onPress: openPlanner };
    if (isAirborne) {
      return {
        label: "Watch the flight",
        icon: Navigation,
        onPress: () => navigate("FlightMonitor", { missionId }),
      };
    }
    // On this device, the status remains `flying` if a sign-out discarded the unsent landing.
    if (status === "flying") {
      return isFlownHere ? summaryAction : { ...summaryAction, label: "Follow or take over" };
    }
    if (status === "paused_battery" && options?.canFlyLive) {
      return { ...resume, onPress: () => navigate("BatterySwap", { missionId }) };
    }
    const hasLanded = status === "completed" || status === "aborted";
    if (isFlownHere && hasLanded) return summaryAction;
    if (isFlownHere && isInterrupted(mission)) return { ...summaryAction, label: "Resume or end" };
    if (status === "ready" && options?.canFlyLive) {
      return { ...resume, onPress: () => navigate("Preflight", { missionId }) };
    }
    // Any device can end such a mission from its summary, so that its photos are processed.
    if (isInterrupted(mission)) return summaryAction;
    if (hasLanded || status === "uploading" || status === "processing") {
      return {
        label: "Show uploads",
        icon: CloudUpload,
        onPress: () => navigate("Tabs", { screen: "Uploads" }, { pop: true }),
      };
    }
    return {
      label: "Open map",
      icon: MapIcon,
      onPress: () => navigate("MapViewer", { fieldId, missionId }),
    };
  }

  const actions = [getPrimaryAction()];
  if (
    (isFlownHere || isInterrupted(mission)) &&
    !isAirborne &&
    actions[0].onPress !== summaryAction.onPress
  )
    actions.push(summaryAction);
  if (plan && !isPlanEditable(mission))
    actions.push({ label: "Fly again", icon: Repeat, onPress: openPlanner });
  if (status === "ready" && isPlanEditable(mission) && options?.exportAppName) {
    actions.push({
      label: `Export for ${options.exportAppName}`,
      icon: Share,
      onPress: () => navigate("MissionExport", { missionId }),
    });
  }
  if (status !== "draft" && status !== "flying") {
    actions.push({
      label: "Import its photos",
      icon: HardDriveDownload,
      onPress: () => navigate("ImportPhotos", { fieldId, missionId }),
    });
  }
  return [...actions, deleteAction];
}
