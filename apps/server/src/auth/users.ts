import { eq } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import type { Executor } from "../database/database.ts";
import { emailCodes } from "../database/schema/auth.ts";
import { fields } from "../database/schema/fields.ts";
import { users } from "../database/schema/users.ts";
import { runAccountTransaction } from "../sync/change-feed.ts";
import { deleteRecords } from "../sync/deletion.ts";

export type UserRow = typeof users.$inferSelect;

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}

export async function readUser(executor: Executor, userId: string): Promise<UserRow> {
  const [user] = await executor.select().from(users).where(eq(users.id, userId));
  return user;
}

/** Creates the account of a verified address, or updates it if it exists. */
export async function upsertUser(
  executor: Executor,
  values: { email: string; passwordHash?: string },
): Promise<UserRow> {
  const [user] = await executor
    .insert(users)
    .values(values)
    .onConflictDoUpdate({ target: users.email, set: values })
    .returning();
  return user;
}

export function deleteUser(context: ServerContext, { id, email }: UserRow): Promise<void> {
  return runAccountTransaction(context.database, id, async (account) => {
    const { transaction } = account;
    const ownedFields = await transaction
      .select({ id: fields.id })
      .from(fields)
      .where(eq(fields.userId, id));
    // Unlike a cascade, this also removes stored objects and jobs.
    await deleteRecords(
      context,
      account,
      "field",
      ownedFields.map((field) => field.id),
    );
    await transaction.delete(emailCodes).where(eq(emailCodes.email, email));
    await transaction.delete(users).where(eq(users.id, id));
  });
}
