import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useAccount } from "../../account/AccountContext.ts";
import { useSession } from "../../account/SessionContext.ts";
import { countUnsentWork, hasUnsentWork } from "../../sync/unsent-work.ts";
import { AppText } from "../../ui/AppText.tsx";
import { Button } from "../../ui/Button.tsx";
import { ModalSheet } from "../../ui/ModalSheet.tsx";
import { RequestError } from "../auth/RequestError.tsx";
import { UnsentWorkBanner } from "../sync/UnsentWorkBanner.tsx";
import { useUnsentWork } from "../sync/useSyncStatus.ts";

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const session = useSession();
  const { database } = useAccount();
  const unsentWork = useUnsentWork();
  const isEverythingSent = unsentWork !== undefined && !hasUnsentWork(unsentWork);
  const signOut = useMutation({
    async mutationFn({ isUnsentWorkKept }: { isUnsentWorkKept: boolean }) {
      // Counted again, because `unsentWork` can predate the latest write.
      const isDataKept = isUnsentWorkKept && hasUnsentWork(await countUnsentWork(database));
      await session.signOut({ isDataKept });
    },
  });

  return (
    <ModalSheet
      title="Sign out?"
      onClose={onClose}
      footer={
        <>
          <Button
            label={isEverythingSent ? "Sign out" : "Keep it and sign out"}
            isLoading={signOut.isPending}
            onPress={() => signOut.mutate({ isUnsentWorkKept: true })}
          />
          {isEverythingSent ? (
            <Button
              variant="secondary"
              label="Cancel"
              isDisabled={signOut.isPending}
              onPress={onClose}
            />
          ) : (
            <Button
              variant="danger"
              label="Discard it and sign out"
              isDisabled={signOut.isPending || !unsentWork}
              onPress={() => signOut.mutate({ isUnsentWorkKept: false })}
            />
          )}
        </>
      }
    >
      <UnsentWorkBanner unsentWork={unsentWork} />
      <AppText color="textSecondary">
        {isEverythingSent
          ? "Everything is saved in your account. Photos and saved maps will be removed from this phone."
          : "If you keep this work, it's sent the next time you sign in here, and no other account can see it. If you discard it, it's gone for good."}
      </AppText>
      <RequestError error={signOut.error} />
    </ModalSheet>
  );
}
