import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Navigation from "lucide-react-native/icons/navigation";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Route from "lucide-react-native/icons/route";
import ScanSearch from "lucide-react-native/icons/scan-search";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { useAccount } from "../../account/AccountContext.ts";
import { useNetworkStatus } from "../../services/ServicesContext.ts";
import type { ButtonProps } from "../../ui/Button.tsx";
import { retryFailedProducts } from "../uploads/upload-actions.ts";
import { useUploadAction } from "../uploads/useUploadAction.ts";
import { listTargets } from "./layers/layer-data.ts";
import type { Viewer } from "./useViewer.ts";

function getScoutingAction({ state: { guidance }, layer, actions }: Viewer): ButtonProps | null {
  const onPress = actions.navigateToNearest;
  if (guidance?.remainingTargets.length === 0) {
    return { label: "Finish", icon: Check, onPress: actions.stopGuidance };
  }
  if (guidance) return { label: `Next ${guidance.target.kind}`, icon: SkipForward, onPress };
  if (layer?.type === "plant_count" && layer.plantCount.cells.length > 0) {
    return {
      label: "See the plants",
      icon: ScanSearch,
      onPress: () => actions.openSheet("evidence"),
    };
  }
  const kind = listTargets(layer).at(0)?.kind;
  return kind ? { label: `Nearest ${kind}`, icon: Navigation, onPress } : null;
}

/** The next step for a layer that has no map. */
function useRecoveryAction({ field, product, layerQueries }: Viewer): ButtonProps | null {
  const navigation = useNavigation();
  const { database } = useAccount();
  const { runAction } = useUploadAction();
  const isOffline = useNetworkStatus() === "offline";
  if (!product || product.stats.noResultReason) {
    const onPress = (): void => navigation.navigate("MissionPlanner", { fieldId: field.id });
    return { label: "Plan mission", icon: Route, onPress };
  }
  if (product.status === "failed") {
    const onPress = (): void => runAction(() => retryFailedProducts(database, product.missionId));
    return { label: "Retry", icon: RotateCw, onPress };
  }
  const query = layerQueries[product.type];
  if (isOffline || !query?.errorUpdateCount || query.data) return null;
  return {
    label: "Try again",
    icon: RotateCw,
    isLoading: query.isFetching,
    onPress: query.refetch,
  };
}

/** The button beside "Add note". */
export function useSecondaryAction(viewer: Viewer): ButtonProps | null {
  const recoveryAction = useRecoveryAction(viewer);
  return getScoutingAction(viewer) ?? recoveryAction;
}
