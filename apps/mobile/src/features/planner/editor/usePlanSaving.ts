import type { Field } from "@cropmap/contracts/field";
import { type MissionRequest, planMission } from "@cropmap/flight-planning";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { useState } from "react";
import { useAccount } from "../../../account/AccountContext.ts";
import { useToast } from "../../../ui/Toast.tsx";
import { useUnsavedChangesGuard } from "../../../ui/useUnsavedChangesGuard.ts";
import { savePlan } from "../missions/mission-store.ts";

export type FlightScreenName = "Preflight" | "MissionExport";

interface PlanSavingOptions {
  field: Field;
  missionId: string | undefined;
  request: MissionRequest;
  /** False while the home point follows the phone, whose movement is not an edit. */
  isHomeManual: boolean;
}

export interface PlanSaving {
  isSaving: boolean;
  /** Saves the plan, then opens `nextScreen` or, given null, leaves the planner. */
  saveAndOpen: (nextScreen: FlightScreenName | null) => void;
}

/** Also asks before the planner is left with unsaved edits. */
export function usePlanSaving({
  field,
  missionId,
  request,
  isHomeManual,
}: PlanSavingOptions): PlanSaving {
  const navigation = useNavigation();
  const { database } = useAccount();
  const showToast = useToast();
  const [saved, setSaved] = useState({ missionId, request });
  const disableGuard = useUnsavedChangesGuard(
    !isEqual(request.settings, saved.request.settings) ||
      (isHomeManual && !isEqual(request.homePoint, saved.request.homePoint)),
  );

  const { isPending, mutate } = useMutation({
    mutationFn: (nextScreen: FlightScreenName | null) =>
      savePlan(database, {
        missionId: saved.missionId,
        field,
        plan: planMission(request).plan,
        status: nextScreen ? "ready" : "draft",
      }),
    onSuccess(savedMissionId, nextScreen) {
      setSaved({ missionId: savedMissionId, request });
      if (nextScreen) {
        navigation.navigate(nextScreen, { missionId: savedMissionId });
      } else {
        disableGuard();
        showToast({ tone: "success", title: "Saved under Missions" });
        navigation.goBack();
      }
    },
    onError: () =>
      showToast({
        tone: "danger",
        title: "Couldn't save the plan",
        message: "Your settings are still here. Try again.",
      }),
  });
  return { isSaving: isPending, saveAndOpen: mutate };
}
