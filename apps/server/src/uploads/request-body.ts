import type { FastifyRequest } from "fastify";
import { BadRequestError, HttpError } from "../http/errors.ts";

/** Streams the raw body. One that declares more than `maxByteCount` is refused unread. */
export function openRequestBody(
  request: FastifyRequest,
  maxByteCount: number,
): AsyncIterable<Uint8Array> {
  const contentLength = Number(request.headers["content-length"] ?? 0);
  if (contentLength > maxByteCount) {
    const message = `Request has Content-Length=${contentLength}; expected <= ${maxByteCount}`;
    throw new HttpError(413, { code: "too_large", message });
  }
  return readBody(request);
}

async function* readBody(request: FastifyRequest): AsyncGenerator<Uint8Array> {
  try {
    // Destroying the request would also close the socket that an error response needs.
    yield* request.raw.iterator({ destroyOnReturn: false });
  } catch (error) {
    if (!request.raw.errored) throw error;
    throw new BadRequestError("The connection closed before the end of the request body");
  }
}
