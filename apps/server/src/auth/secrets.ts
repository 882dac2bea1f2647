import { hash, randomBytes } from "node:crypto";

export function generateSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** A fast hash is enough for 256 random bits. Passwords and e-mail codes use argon2id. */
export function hashSecret(secret: string): string {
  return hash("sha256", secret);
}

export function getExpiryDate(lifetimeMinutes: number): Date {
  return new Date(Date.now() + lifetimeMinutes * 60_000);
}
