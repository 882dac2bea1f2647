import type { EntityReference } from "@cropmap/contracts/sync";
import { useMutation } from "@tanstack/react-query";
import { eq } from "drizzle-orm";
import { useSnapshot } from "valtio";
import { useAccount } from "../../account/AccountContext.ts";
import type { Database } from "../../database/database.ts";
import { remoteDeletions } from "../../database/schema/remote-deletions.ts";
import { outbox } from "../../database/schema/outbox.ts";
import { syncCursor } from "../../database/schema/sync-cursor.ts";
import { useDatabaseQuery } from "../../database/useDatabaseQuery.ts";
import { readRecordName } from "../../sync/record-names.ts";
import { listRejectedChanges, type RejectedChange } from "../../sync/rejected-changes.ts";
import { countUnsentWork, UNSENT_WORK_TABLES, type UnsentWork } from "../../sync/unsent-work.ts";

export interface UnconfirmedDeletion extends EntityReference {
  name: string;
}

export function useIsSessionExpired(): boolean {
  return useSnapshot(useAccount().credentials).isExpired;
}

export function useIsDroneAirborne(): boolean {
  return useSnapshot(useAccount().sync.state).isDroneAirborne;
}

/** Opens the sign-in flow. Undefined while the drone is airborne, whose supervision that would end. */
export function useReauthentication(): (() => void) | undefined {
  const { credentials } = useAccount();
  const isDroneAirborne = useIsDroneAirborne();
  return isDroneAirborne ? undefined : () => (credentials.isReauthenticating = true);
}

/** Null before the first pull, and undefined until it has been read. */
export function useSyncCursor(): typeof syncCursor.$inferSelect | null | undefined {
  return useDatabaseQuery({
    queryKey: ["syncCursor"],
    tables: [syncCursor],
    read: async (database) => (await database.select().from(syncCursor).get()) ?? null,
  }).data;
}

interface InitialSync {
  status: "running" | "failed" | "done";
  /** In the user's words. */
  failureMessage: string | null;
  retry: () => void;
}

/** The pull that fills a new device. Until it is done, an empty table says nothing of the account. */
export function useInitialSync(): InitialSync {
  const { sync } = useAccount();
  const { hasStarted, failureMessage } = useSnapshot(sync.state);
  const cursor = useSyncCursor();
  const { mutate, isPending } = useMutation({ mutationFn: sync.synchronize });
  const incompleteStatus = failureMessage && !isPending ? "failed" : "running";
  const status = hasStarted && !cursor?.isComplete ? incompleteStatus : "done";
  return { status, failureMessage, retry: () => mutate() };
}

/** Within `root`, or within the whole account. Undefined until it has been read. */
export function useUnsentWork(root?: EntityReference): UnsentWork | undefined {
  return useDatabaseQuery({
    queryKey: ["unsentWork", root?.entityId],
    tables: UNSENT_WORK_TABLES,
    read: (database) => countUnsentWork(database, root),
  }).data;
}

export function useRejectedChanges(): RejectedChange[] {
  const { data } = useDatabaseQuery({
    queryKey: ["rejectedChanges"],
    tables: [outbox],
    read: listRejectedChanges,
  });
  return data ?? [];
}

export function useUnconfirmedDeletions(): UnconfirmedDeletion[] {
  const { data } = useDatabaseQuery({
    queryKey: ["unconfirmedDeletions"],
    tables: [remoteDeletions],
    read: listUnconfirmedDeletions,
  });
  return data ?? [];
}

async function listUnconfirmedDeletions(database: Database): Promise<UnconfirmedDeletion[]> {
  const deletions = await database
    .select()
    .from(remoteDeletions)
    .where(eq(remoteDeletions.needsConfirmation, true));
  return Promise.all(
    deletions.map(async (deletion) => ({
      ...deletion,
      name: await readRecordName(database, deletion),
    })),
  );
}
