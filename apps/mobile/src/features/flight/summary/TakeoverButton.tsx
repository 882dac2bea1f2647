import { useMutation } from "@tanstack/react-query";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { useAccount } from "../../../account/AccountContext.ts";
import { useNetworkStatus } from "../../../services/ServicesContext.ts";
import { Banner } from "../../../ui/Banner.tsx";
import { Button } from "../../../ui/Button.tsx";
import { useConfirmation } from "../../../ui/Confirmation.tsx";
import type { MissionRecord } from "../useMissionRecord.ts";
import { takeOverMission } from "./take-over-mission.ts";

export function TakeoverButton({ record }: { record: MissionRecord }): ReactElement {
  const account = useAccount();
  const isOffline = useNetworkStatus() === "offline";
  const requestConfirmation = useConfirmation();
  const takeover = useMutation({
    mutationFn: (expectedResumeIndex: number) =>
      takeOverMission(account, { missionId: record.mission.id, expectedResumeIndex }),
  });

  async function confirmTakeover(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Is the drone on the ground?",
      message:
        "If it's still in the air, press the controller's return button first. After you take over, the other device can't save progress for this mission.",
      confirmLabel: "Yes, take over",
    });
    if (isConfirmed) takeover.mutate(record.progress.resumeIndex);
  }

  return (
    <>
      {takeover.data === "still_flying" && (
        <Banner
          tone="warning"
          title="The other device is still flying"
          message="It just reported new photos. Wait until the drone has landed, then try again."
        />
      )}
      {takeover.isError && (
        <Banner
          tone="danger"
          title="Couldn't take over"
          message="Nothing was changed. Check your connection, then try again."
        />
      )}
      <Button
        variant="secondary"
        label="Take over on this device"
        icon={Smartphone}
        isLoading={takeover.isPending}
        disabledReason={isOffline ? "Connect to the internet to take over" : null}
        onPress={confirmTakeover}
      />
    </>
  );
}
