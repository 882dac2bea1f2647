import { formatCount } from "@cropmap/contracts/formatting";
import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { useAccount } from "../../../account/AccountContext.ts";
import { deleteMission } from "../../../database/records.ts";
import { useHasActiveFlight } from "../../../database/useHasActiveFlight.ts";
import { countUnsentWork } from "../../../sync/unsent-work.ts";
import type { MenuAction } from "../../../ui/ActionMenu.tsx";
import { useConfirmation } from "../../../ui/Confirmation.tsx";
import { useToast } from "../../../ui/Toast.tsx";
import { isPlanEditable } from "./mission-state.ts";
import type { MissionSummary } from "./mission-store.ts";

function describeLoss(mission: MissionSummary, unsentPhotoCount: number): string {
  if (isPlanEditable(mission)) return "The plan will be removed from all your devices.";
  const unsent =
    unsentPhotoCount > 0
      ? `, including ${formatCount(unsentPhotoCount, "photo")} not uploaded yet`
      : "";
  return `Its photos and maps will be removed from all your devices${unsent}. This can't be undone.`;
}

export function useDeleteMissionAction(mission: MissionSummary): MenuAction {
  const account = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const deletion = useMutation({
    async mutationFn() {
      const { photoCount } = await countUnsentWork(account.database, {
        entityType: "mission",
        entityId: mission.id,
      });
      const isConfirmed = await requestConfirmation({
        title: "Delete this mission?",
        message: describeLoss(mission, photoCount),
        confirmLabel: "Delete",
        isDestructive: true,
      });
      if (isConfirmed) await deleteMission(account, mission.id);
    },
    onError: () => showToast({ tone: "danger", title: "Couldn't delete the mission. Try again." }),
  });
  const isAirborne = useHasActiveFlight({ entityType: "mission", entityId: mission.id });

  return {
    label: "Delete mission",
    icon: Trash,
    isDestructive: true,
    disabledReason: isAirborne ? "Land the drone first." : null,
    onPress: deletion.mutate,
  };
}
