import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { ownerColumns } from "./users.ts";

const expiryColumns = { expiresAt: timestamp({ withTimezone: true }).notNull() };

export const authTokens = pgTable(
  "auth_tokens",
  { tokenHash: text().primaryKey(), ...ownerColumns, deviceId: uuid().notNull(), ...expiryColumns },
  (table) => [index("auth_tokens_user_index").on(table.userId)],
);

export const emailCodes = pgTable(
  "email_codes",
  {
    email: text().notNull(),
    purpose: text({ enum: ["sign_up", "password_reset"] }).notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    ...expiryColumns,
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
);

export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  requestCount: integer().notNull(),
  ...expiryColumns,
});

export const ssoIdentities = pgTable(
  "sso_identities",
  { issuer: text().notNull(), subject: text().notNull(), ...ownerColumns },
  (table) => [primaryKey({ columns: [table.issuer, table.subject] })],
);

/** Sign-ons that wait for the provider's callback. */
export const ssoAttempts = pgTable("sso_attempts", {
  stateHash: text().primaryKey(),
  pkceVerifier: text().notNull(),
  appChallenge: text().notNull(),
  appRedirectUrl: text().notNull(),
  ...expiryColumns,
});

/** Sign-ons that wait for the app to exchange its one-time code. */
export const ssoCodes = pgTable("sso_codes", {
  codeHash: text().primaryKey(),
  ...ownerColumns,
  appChallenge: text().notNull(),
  ...expiryColumns,
});
