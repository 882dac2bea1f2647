import { StackActions, useNavigation } from "@react-navigation/native";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useAccount } from "../../../account/AccountContext.ts";
import { updateMission } from "../../../database/records.ts";
import { countConfirmedPhotos } from "../../../drone/mission-progress.ts";
import { Button, ButtonRow } from "../../../ui/Button.tsx";
import { useConfirmation } from "../../../ui/Confirmation.tsx";
import { useToast } from "../../../ui/Toast.tsx";
import { isLandingUnreported, type MissionRecord } from "../useMissionRecord.ts";
import { describeEarlyCompletion } from "./summary-description.ts";

/** Flies the rest of a mission, or completes it with the photos that it has. */
export function OpenMissionActions({ record }: { record: MissionRecord }): ReactElement {
  const { mission, missionStatus, progress } = record;
  const { database, deviceId } = useAccount();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  function openChecklist(): void {
    navigation.dispatch(
      StackActions.replace(missionStatus === "paused_battery" ? "BatterySwap" : "Preflight", {
        missionId: mission.id,
      }),
    );
  }

  function completeMission(): void {
    updateMission(database, mission.id, { status: "completed", flyingDeviceId: deviceId }).catch(
      () => showToast({ tone: "danger", title: "Couldn't save the mission. Try again." }),
    );
  }

  async function confirmEarlyCompletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...describeEarlyCompletion(record),
      confirmLabel: "Finish mission",
    });
    if (isConfirmed) completeMission();
  }

  // Every photo was reported, but the landing was not.
  if (progress.unconfirmedRanges.length === 0)
    return <Button label="Finish mission" onPress={completeMission} />;
  return (
    <ButtonRow>
      <Button
        label={progress.hasReachedEnd ? "Fly missed spots" : "Resume mission"}
        icon={Play}
        onPress={openChecklist}
      />
      {(countConfirmedPhotos(progress) > 0 || isLandingUnreported(record)) && (
        <Button
          variant="secondary"
          label={progress.hasReachedEnd ? "Skip" : "End here"}
          onPress={confirmEarlyCompletion}
        />
      )}
    </ButtonRow>
  );
}
