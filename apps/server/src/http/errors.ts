import type { ErrorResponse } from "@cropmap/contracts/api-error";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

/** An error whose `message`, and `userMessage` if any, are sent to the client. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly response: ErrorResponse;

  constructor(statusCode: number, response: ErrorResponse, options?: ErrorOptions) {
    super(response.message, options);
    this.statusCode = statusCode;
    this.response = response;
  }
}

export class BadRequestError extends HttpError {
  constructor(message: string, userMessage?: string) {
    super(400, { code: "bad_request", message, userMessage });
  }
}

/** Also the answer for another user's record, so that its existence stays private. */
export class NotFoundError extends HttpError {
  constructor(message: string, userMessage?: string) {
    super(404, { code: "not_found", message, userMessage });
  }
}

export class ConflictError extends HttpError {
  constructor(message: string, userMessage?: string) {
    super(409, { code: "conflict", message, userMessage });
  }
}

/** A service on which the request depends has failed. */
export class UpstreamError extends HttpError {
  constructor(message: string, { cause, userMessage }: ErrorOptions & { userMessage?: string }) {
    super(502, { code: "upstream_error", message, userMessage }, { cause });
  }
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, response } = toHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, "Request failed");
  // The route may already have set the headers of a successful response.
  reply
    .code(statusCode)
    .type("application/json")
    .header("Cache-Control", "no-store")
    .send(response);
}

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  // Fastify's own client errors: schema validation, malformed JSON, body size, media type.
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, { code: "bad_request", message: error.message });
  }
  return new HttpError(500, { code: "internal_error", message: "Internal server error" });
}
