import type { EntityType } from "@cropmap/contracts/sync";
import { eq, sql } from "drizzle-orm";
import { uniq } from "es-toolkit";
import type { Database, Transaction } from "../database/database.ts";
import { changes } from "../database/schema/changes.ts";
import { users } from "../database/schema/users.ts";
import { NotFoundError } from "../http/errors.ts";

/** A transaction that holds its account's write lock. */
export interface AccountTransaction {
  transaction: Transaction;
  userId: string;
  /** The account's change cursor before this transaction. */
  initialCursor: number;
  /** Publishes inserted or updated rows to the account's devices. */
  recordChanges: (entityType: EntityType, ids: string[]) => Promise<void>;
  recordTombstones: (entityType: EntityType, ids: string[]) => Promise<void>;
}

/**
 * Every write of a synchronized row runs through this function. It locks the user's row before
 * anything else, so an account's writers cannot deadlock and their sequence numbers follow commit
 * order. Keep slow work outside `callback`. Throws `NotFoundError` for a deleted account.
 */
export function runAccountTransaction<Result>(
  database: Database,
  userId: string,
  callback: (account: AccountTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const [user] = await transaction
      .select({ changeCursor: users.changeCursor })
      .from(users)
      .where(eq(users.id, userId))
      .for("no key update");
    if (!user) throw new NotFoundError(`No user has id=${userId}`);
    let { changeCursor } = user;

    async function appendChanges(
      entityType: EntityType,
      ids: string[],
      { isTombstone }: { isTombstone: boolean },
    ): Promise<void> {
      if (ids.length === 0) return;
      const uniqueIds = uniq(ids);
      const previousCursor = changeCursor;
      changeCursor += uniqueIds.length;
      await transaction.execute(sql`
        with counter as (update ${users} set change_cursor = ${changeCursor} where id = ${userId})
        insert into ${changes} (user_id, entity_type, entity_id, sequence, is_tombstone)
        select ${userId}, ${entityType}, id, ${previousCursor} + ordinal, ${isTombstone}
        from unnest(${sql.param(uniqueIds)}::uuid[]) with ordinality as entities (id, ordinal)
        on conflict (user_id, entity_type, entity_id)
        do update set sequence = excluded.sequence, is_tombstone = excluded.is_tombstone
        where not changes.is_tombstone`);
    }

    return callback({
      transaction,
      userId,
      initialCursor: user.changeCursor,
      recordChanges: (entityType, ids) => appendChanges(entityType, ids, { isTombstone: false }),
      recordTombstones: (entityType, ids) => appendChanges(entityType, ids, { isTombstone: true }),
    });
  });
}
