import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { createDirectoryObjectStore } from "../../src/storage/directory-object-store.ts";
import { ObjectNotFoundError } from "../../src/storage/object-store.ts";
import { openObjectStore } from "../../src/storage/open-object-store.ts";
import { createS3ObjectStore } from "../../src/storage/s3-object-store.ts";
import { createTestBucket, TEST_S3_ENDPOINT } from "../support/test-bucket.ts";

const ROOT_PREFIX = "tests/";
/** More than two of S3's 5 MiB parts. */
const MULTIPART_BYTE_COUNT = 11 * 2 ** 20;

async function openDirectoryStore() {
  const directory = await mkdtemp(path.join(tmpdir(), "object-store-"));
  const close = () => rm(directory, { recursive: true });
  return { store: createDirectoryObjectStore(directory), close };
}

async function openS3Store() {
  const { config, drop } = await createTestBucket();
  return { store: createS3ObjectStore(config), close: drop };
}

async function* createFailingBody(byteCount) {
  yield Buffer.alloc(byteCount);
  throw new Error("Connection reset");
}

function defineObjectStoreTests(openStore) {
  let store, prefix, key;
  const readText = async (range?) => String(await store.readObject(key, range));

  beforeAll(async () => {
    const opened = await openStore();
    store = opened.store;
    return opened.close;
  });

  beforeEach(() => {
    prefix = `${ROOT_PREFIX}${randomUUID()}/`;
    key = `${prefix}photo.jpg`;
  });

  test("reads the bytes that were written", async () => {
    await store.writeObject(key, Buffer.from("content"));

    expect(await readText()).toBe("content");
  });

  test("stores an empty object", async () => {
    await store.writeObject(key, new Uint8Array());

    expect(await store.getByteCount(key)).toBe(0);
  });

  test("streams a multipart object in and out", async () => {
    const content = randomBytes(MULTIPART_BYTE_COUNT);

    await store.writeObject(key, Readable.from([content.subarray(0, 99), content.subarray(99)]));

    expect((await buffer(await store.openObject(key))).equals(content)).toBe(true);
  });

  test("replaces an existing object", async () => {
    await store.writeObject(key, Buffer.from("first content"));
    await store.writeObject(key, Buffer.from("second"));

    expect(await readText()).toBe("second");
  });

  test.each([10, MULTIPART_BYTE_COUNT])(
    "keeps the previous object when a body fails after %i bytes",
    async (byteCount) => {
      await store.writeObject(key, Buffer.from("previous"));

      await expect(store.writeObject(key, createFailingBody(byteCount))).rejects.toThrow("reset");

      expect(await readText()).toBe("previous");
    },
  );

  test("reads a byte range", async () => {
    await store.writeObject(key, Buffer.from("0123456789"));

    expect(await readText({ offset: 2, length: 3 })).toBe("234");
  });

  test("truncates a range at the end of the object", async () => {
    await store.writeObject(key, Buffer.from("0123456789"));

    expect(await readText({ offset: 8, length: 100 })).toBe("89");
  });

  test("reports an object's size", async () => {
    await store.writeObject(key, Buffer.alloc(123));

    expect(await store.getByteCount(key)).toBe(123);
  });

  test("reports no size for a missing object", async () => {
    expect(await store.getByteCount(key)).toBeNull();
  });

  test("rejects a read of a missing object", async () => {
    await expect(store.openObject(key)).rejects.toThrow(ObjectNotFoundError);
  });

  test("deletes an object idempotently", async () => {
    await store.writeObject(key, Buffer.from("content"));

    await store.deleteObject(key);
    await store.deleteObject(key);

    expect(await store.listKeys(prefix)).toEqual([]);
  });

  test("deletes a prefix at any depth, and keeps a sibling whose name has the same start", async () => {
    for (const name of ["1/a.jpg", "1/tiles/3/4.webp", "10/a.jpg"]) {
      await store.writeObject(prefix + name, Buffer.from(name));
    }

    await store.deletePrefix(`${prefix}1/`);

    expect(await store.listKeys(prefix)).toEqual([`${prefix}10/a.jpg`]);
  });

  test("deletes a prefix with more than one page of keys", async () => {
    const keys = Array.from({ length: 1005 }, (_, index) => `${prefix}${index}`);
    for (let start = 0; start < keys.length; start += 15) {
      const batch = keys.slice(start, start + 15);
      await Promise.all(batch.map((pageKey) => store.writeObject(pageKey, Buffer.of(1))));
    }

    await store.deletePrefix(prefix);

    expect(await store.listKeys(prefix)).toEqual([]);
  });

  test("accepts the deletion of an unused prefix", async () => {
    await expect(store.deletePrefix(prefix)).resolves.toBeUndefined();
  });

  test.each(["", "/absolute", "tests/../other", "tests//other"])("rejects key %j", async (name) => {
    await expect(store.getByteCount(name)).rejects.toThrow("Invalid object key");
  });

  test.each(["", "/", "tests"])("rejects prefix %j", async (invalidPrefix) => {
    await expect(store.deletePrefix(invalidPrefix)).rejects.toThrow("Invalid prefix");
  });
}

describe("directory object store", () => defineObjectStoreTests(openDirectoryStore));

describe.runIf(TEST_S3_ENDPOINT)("S3 object store", () => defineObjectStoreTests(openS3Store));

test("a directory that cannot be created is reported at startup", async () => {
  const directory = path.join(import.meta.filename, "objects");

  await expect(openObjectStore({ directory })).rejects.toThrow("Cannot write to STORAGE_DIRECTORY");
});
