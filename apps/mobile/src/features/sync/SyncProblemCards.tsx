import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useAccount } from "../../account/AccountContext.ts";
import {
  discardRejectedChange,
  retryRejectedChanges,
  type RejectedChange,
} from "../../sync/rejected-changes.ts";
import { countUnsentWork, formatUnsentWork } from "../../sync/unsent-work.ts";
import { Banner } from "../../ui/Banner.tsx";
import { Button, ButtonRow } from "../../ui/Button.tsx";
import { Card } from "../../ui/Card.tsx";
import { useConfirmation } from "../../ui/Confirmation.tsx";
import { RequestError } from "../auth/RequestError.tsx";
import { RemoteDeletionSheet } from "./RemoteDeletionSheet.tsx";
import {
  useIsDroneAirborne,
  useRejectedChanges,
  useUnconfirmedDeletions,
  type UnconfirmedDeletion,
} from "./useSyncStatus.ts";

export function SyncProblemCards(): ReactElement {
  const deletions = useUnconfirmedDeletions();
  const rejectedChanges = useRejectedChanges();
  const isDroneAirborne = useIsDroneAirborne();
  const [openDeletion, setOpenDeletion] = useState<UnconfirmedDeletion | null>(null);
  return (
    <>
      {deletions.map((deletion) => (
        <Banner
          key={deletion.entityId}
          tone="warning"
          title={`${deletion.name} was deleted on another device`}
          message={
            isDroneAirborne ? "Land the drone first." : "Choose what happens to your unsent work."
          }
          onPress={isDroneAirborne ? undefined : () => setOpenDeletion(deletion)}
        />
      ))}
      {rejectedChanges.map((change) => (
        <RejectedChangeCard key={change.entityId} change={change} />
      ))}
      {openDeletion && (
        <RemoteDeletionSheet deletion={openDeletion} onClose={() => setOpenDeletion(null)} />
      )}
    </>
  );
}

function RejectedChangeCard({ change }: { change: RejectedChange }): ReactElement {
  const account = useAccount();
  const requestConfirmation = useConfirmation();
  const retry = useMutation({ mutationFn: () => retryRejectedChanges(account.database) });
  const discard = useMutation({
    async mutationFn() {
      const unsentWork = await countUnsentWork(account.database, change);
      const isConfirmed = await requestConfirmation({
        title: "Discard your change?",
        message: change.isNewRecord
          ? `${change.name} is only on this phone. You would lose ${formatUnsentWork(unsentWork)}.`
          : `${change.name} will go back to what your account has.`,
        confirmLabel: "Discard change",
        isDestructive: true,
      });
      if (isConfirmed) await discardRejectedChange(account, change.entityId);
    },
  });

  return (
    <Card>
      <Banner tone="warning" title={`${change.name} couldn't be synced`} message={change.reason} />
      <RequestError error={retry.error ?? discard.error} />
      <ButtonRow>
        <Button variant="danger" label="Discard" onPress={discard.mutate} />
        <Button variant="secondary" label="Try again" onPress={retry.mutate} />
      </ButtonRow>
    </Card>
  );
}
