import type { ErrorResponse } from "@cropmap/contracts/api-error";

const UNKNOWN_ERROR_MESSAGE = "Something went wrong. Try again.";
const SERVER_ERROR_MESSAGE = "The server has a problem right now. Try again in a few minutes.";
const UNREACHABLE_MESSAGE = "Can't reach the server. Check your connection and try again.";

const MESSAGES_BY_STATUS_CODE: Record<number, string> = {
  401: "Your sign-in has expired. Sign in again in Settings.",
  404: "This is no longer on the server. It may have been deleted on another device.",
  413: "This is too large to send.",
  429: "Too many tries. Wait a few minutes, then try again.",
};

export class ApiError extends Error {
  /** Null when no response arrived. */
  readonly statusCode: number | null;
  readonly code: string;
  readonly userMessage: string;

  constructor(statusCode: number | null, { code, message, userMessage }: ErrorResponse) {
    super(message);
    this.name = "ApiError";
    this.statusCode = statusCode;
    this.code = code;
    this.userMessage = userMessage ?? getDefaultUserMessage(statusCode);
  }

  /** Whether the same request may succeed later, as opposed to a refusal. */
  get isTransient(): boolean {
    const { statusCode } = this;
    return statusCode === null || statusCode === 408 || statusCode === 429 || statusCode >= 500;
  }
}

/** Text for the user. Only an `ApiError` has its own; any other error gets `fallback`. */
export function getUserMessage(error: unknown, fallback = UNKNOWN_ERROR_MESSAGE): string {
  return error instanceof ApiError ? error.userMessage : fallback;
}

function getDefaultUserMessage(statusCode: number | null): string {
  if (statusCode === null) return UNREACHABLE_MESSAGE;
  if (statusCode >= 500) return SERVER_ERROR_MESSAGE;
  return MESSAGES_BY_STATUS_CODE[statusCode] ?? UNKNOWN_ERROR_MESSAGE;
}
