import { createHash } from "node:crypto";
import { UPLOAD_STATUS_CODES } from "@cropmap/contracts/upload";
import { HttpError } from "../http/errors.ts";

export interface ExpectedContent {
  byteCount: number;
  sha256: string;
}

export class ContentMismatchError extends HttpError {
  constructor(message: string) {
    super(UPLOAD_STATUS_CODES.contentMismatch, { code: "content_mismatch", message });
  }
}

/** Passes `content` through, and throws before it ends if its size or digest is not `expected`. */
export async function* verifyContent(
  content: AsyncIterable<Uint8Array>,
  expected: ExpectedContent,
): AsyncGenerator<Uint8Array> {
  const hash = createHash("sha256");
  let byteCount = 0;
  for await (const bytes of content) {
    byteCount += bytes.length;
    if (byteCount > expected.byteCount) break;
    hash.update(bytes);
    yield bytes;
  }
  if (byteCount !== expected.byteCount) {
    throw new ContentMismatchError(
      `Received byteCount=${byteCount}; expected ${expected.byteCount}`,
    );
  }
  const sha256 = hash.digest("hex");
  if (sha256 !== expected.sha256) {
    throw new ContentMismatchError(`Received sha256=${sha256}; expected ${expected.sha256}`);
  }
}
