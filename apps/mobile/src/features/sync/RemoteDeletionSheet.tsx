import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useAccount } from "../../account/AccountContext.ts";
import { confirmRemoteDeletion } from "../../sync/remote-deletions.ts";
import { AppText } from "../../ui/AppText.tsx";
import { Banner } from "../../ui/Banner.tsx";
import { Button, ButtonRow } from "../../ui/Button.tsx";
import { ModalSheet } from "../../ui/ModalSheet.tsx";
import { COPYABLE_ENTITY_TYPES, keepCopyOfDeletedRecord } from "./keep-copy.ts";
import { UnsentWorkBanner } from "./UnsentWorkBanner.tsx";
import { useUnsentWork, type UnconfirmedDeletion } from "./useSyncStatus.ts";

interface RemoteDeletionSheetProps {
  deletion: UnconfirmedDeletion;
  onClose: () => void;
}

export function RemoteDeletionSheet({ deletion, onClose }: RemoteDeletionSheetProps): ReactElement {
  const account = useAccount();
  const unsentWork = useUnsentWork(deletion);
  const keep = useMutation({
    mutationFn: () => keepCopyOfDeletedRecord(account, deletion),
    onSuccess: onClose,
  });
  const discard = useMutation({
    mutationFn: () => confirmRemoteDeletion(account, deletion),
    onSuccess: onClose,
  });
  const canKeepCopy = COPYABLE_ENTITY_TYPES.includes(deletion.entityType);

  return (
    <ModalSheet
      title="Deleted on another device"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="danger"
            label="Delete here too"
            isDisabled={keep.isPending}
            isLoading={discard.isPending}
            onPress={discard.mutate}
          />
          {canKeepCopy && (
            <Button
              label="Keep a copy"
              isDisabled={discard.isPending}
              isLoading={keep.isPending}
              onPress={keep.mutate}
            />
          )}
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">
        <AppText variant="bodyStrong">{deletion.name}</AppText> was deleted before this phone had
        sent all its work.
        {canKeepCopy && " Keeping a copy saves what is on this phone to your account."}
      </AppText>
      <UnsentWorkBanner unsentWork={unsentWork} />
      {(keep.isError || discard.isError) && (
        <Banner tone="danger" title="That didn't work, and nothing was changed. Try again." />
      )}
    </ModalSheet>
  );
}
