import type { Readable } from "node:stream";

export interface ByteRange {
  /** Must be inside the object. */
  offset: number;
  /** Must be positive. May extend past the end of the object. */
  length: number;
}

export type ObjectBody = Uint8Array | AsyncIterable<Uint8Array>;

/** A key is a relative path, such as `missions/1/2.jpg`. A prefix is a key followed by `/`. */
export interface ObjectStore {
  /** Creates or replaces an object atomically: if `body` throws, the store is unchanged. */
  writeObject: (key: string, body: ObjectBody) => Promise<void>;
  /** Rejects with `ObjectNotFoundError`. The caller must consume or destroy the stream. */
  openObject: (key: string, range?: ByteRange) => Promise<Readable>;
  /** Like `openObject`, but buffers the content. */
  readObject: (key: string, range?: ByteRange) => Promise<Buffer>;
  /** Null if the object does not exist. */
  getByteCount: (key: string) => Promise<number | null>;
  /** The keys under `prefix` at any depth, sorted. */
  listKeys: (prefix: string) => Promise<string[]>;
  /** Succeeds if the object does not exist. */
  deleteObject: (key: string) => Promise<void>;
  /** Succeeds if no object has the prefix. */
  deletePrefix: (prefix: string) => Promise<void>;
}

export class ObjectNotFoundError extends Error {
  override name = "ObjectNotFoundError";

  constructor(key: string) {
    super(`No object has key=${key}`);
  }
}

/** No segment starts with a dot, so a key cannot leave the store's directory. */
const KEY_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

export function validateKey(key: string): string {
  if (!KEY_PATTERN.test(key)) throw new Error(`Invalid object key=${JSON.stringify(key)}`);
  return key;
}

export function validatePrefix(prefix: string): string {
  if (!prefix.endsWith("/") || !KEY_PATTERN.test(prefix.slice(0, -1))) {
    throw new Error(`Invalid prefix=${JSON.stringify(prefix)}; expected a key followed by "/"`);
  }
  return prefix;
}
