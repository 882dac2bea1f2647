import { sql } from "drizzle-orm";
import { bigint, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp } from "../columns.ts";

/** A row exists only once its address has been verified. */
export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** Null for an account that has used only single sign-on. */
  passwordHash: text(),
  /** The sequence number of the account's latest change. */
  changeCursor: bigint({ mode: "number" }).notNull().default(0),
  createdAt: isoTimestamp()
    .notNull()
    .default(sql`now()`),
});

/** For each table whose rows belong to an account and are deleted with it. */
export const ownerColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
};
