import { z } from "zod";
import { idSchema, timestampSchema } from "./primitives.ts";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 15;

/** The deep link that the Android and iOS projects register. */
export const APP_SSO_REDIRECT_URL = "dronecropmapping://sso";

const INVALID_EMAIL_MESSAGE = "Enter an e-mail address, such as you@farm.com.";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .regex(z.regexes.email, INVALID_EMAIL_MESSAGE);

const passwordSchema = z
  .string()
  .normalize("NFKC")
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const emailCodeSchema = z
  .string()
  .trim()
  .regex(
    new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`),
    `Enter the ${EMAIL_CODE_LENGTH} digits from the e-mail.`,
  );

const userSchema = z.object({ id: idSchema, email: z.string(), createdAt: timestampSchema });
export type User = z.infer<typeof userSchema>;

export const authSessionSchema = z.object({ token: z.string(), user: userSchema });
export type AuthSession = z.infer<typeof authSessionSchema>;

export const emailRequestSchema = z.object({ email: emailSchema });

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, "Enter your password."),
  deviceId: idSchema,
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

/** Completes a sign-up or a password reset. */
export const codeConfirmationSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  password: newPasswordSchema,
  deviceId: idSchema,
});
export type CodeConfirmation = z.infer<typeof codeConfirmationSchema>;

export const ssoStartRequestSchema = z.object({
  redirectUrl: z.string().max(500),
  /** Hexadecimal SHA-256 digest of the `verifier` that the app keeps until the exchange. */
  challenge: z.hash("sha256"),
});
export type SsoStartRequest = z.infer<typeof ssoStartRequestSchema>;

export const ssoStartResponseSchema = z.object({ authorizationUrl: z.string() });

export const ssoExchangeRequestSchema = z.object({
  code: z.string().max(200),
  verifier: z.string().min(32).max(200),
  deviceId: idSchema,
});
export type SsoExchangeRequest = z.infer<typeof ssoExchangeRequestSchema>;

/** The `error` parameter of the deep link after a failed single sign-on. */
export type SsoFailure = "access_denied" | "email_not_verified" | "provider_error";

export const deleteAccountRequestSchema = z.object({
  /** The account's address, typed as confirmation. */
  email: emailSchema,
});
