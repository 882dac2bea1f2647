import { EMAIL_CODE_LIFETIME_MINUTES } from "@cropmap/contracts/auth";
import type { MailContent } from "./mailer.ts";

const CODE_LIFETIME = `It works once, within ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`;
const FOOTER = "If you didn't ask for this, you can ignore this e-mail.";

function createMail(subject: string, ...paragraphs: string[]): MailContent {
  return { subject, text: [...paragraphs, FOOTER].join("\n\n") };
}

export function createSignUpMail(code: string): MailContent {
  return createMail(
    `${code} is your Drone Crop Mapping code`,
    "Enter this code in the app to finish creating your account:",
    code,
    CODE_LIFETIME,
  );
}

export function createPasswordResetMail(code: string): MailContent {
  return createMail(
    `${code} is your password reset code`,
    "Enter this code in Drone Crop Mapping to choose a new password:",
    code,
    CODE_LIFETIME,
  );
}

export const ACCOUNT_EXISTS_MAIL = createMail(
  "You already have a Drone Crop Mapping account",
  'This address already has an account. Sign in with it, or tap "Forgot password?" in the app.',
);

export const NO_ACCOUNT_MAIL = createMail(
  "No Drone Crop Mapping account has this address",
  'There is no password to reset. Try another address, or tap "Create an account" in the app.',
);
