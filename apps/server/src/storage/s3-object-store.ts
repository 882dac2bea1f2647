import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { NoSuchKey, NotFound, paginateListObjectsV2, S3 } from "@aws-sdk/client-s3";
import { Upload } from "@aws-sdk/lib-storage";
import {
  type ByteRange,
  type ObjectBody,
  ObjectNotFoundError,
  type ObjectStore,
  validateKey,
  validatePrefix,
} from "./object-store.ts";

const SOCKET_TIMEOUT_MILLIS = 120_000;
/** Each download holds a socket for as long as its client takes. The default limit is 50. */
const AGENT_OPTIONS = { maxSockets: Infinity };

export interface S3Config {
  bucket: string;
  region: string;
  /** The address of an S3-compatible server. Omit it for Amazon S3. */
  endpoint?: string;
  /** Defaults to the AWS SDK's credential chain: environment variables, then the machine's role. */
  credentials?: { accessKeyId: string; secretAccessKey: string };
  /** The time without traffic after which a request fails. */
  socketTimeoutMillis?: number;
}

export function createS3Client({
  region,
  endpoint,
  credentials,
  socketTimeoutMillis = SOCKET_TIMEOUT_MILLIS,
}: S3Config): S3 {
  return new S3({
    region,
    endpoint,
    credentials,
    requestHandler: {
      // By default, a request to an unresponsive server never ends.
      socketTimeout: socketTimeoutMillis,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
    forcePathStyle: endpoint !== undefined,
    // The default sends `aws-chunked` bodies, which not every S3-compatible server decodes.
    requestChecksumCalculation: "WHEN_REQUIRED",
  });
}

export function createS3ObjectStore(config: S3Config): ObjectStore {
  const client = createS3Client(config);
  const Bucket = config.bucket;

  async function writeObject(key: string, body: ObjectBody): Promise<void> {
    const Body = body instanceof Uint8Array ? body : Readable.from(body, { objectMode: false });
    // `queueSize` bounds the number of 5 MiB parts in memory.
    const params = { Bucket, Key: validateKey(key), Body };
    await new Upload({ client, params, queueSize: 1 }).done();
  }

  async function openObject(key: string, range?: ByteRange): Promise<Readable> {
    const Range = range && `bytes=${range.offset}-${range.offset + range.length - 1}`;
    try {
      const { Body } = await client.getObject({ Bucket, Key: validateKey(key), Range });
      return Body as Readable;
    } catch (error) {
      throw error instanceof NoSuchKey ? new ObjectNotFoundError(key) : error;
    }
  }

  async function getByteCount(key: string): Promise<number | null> {
    try {
      const { ContentLength = 0 } = await client.headObject({ Bucket, Key: validateKey(key) });
      return ContentLength;
    } catch (error) {
      if (error instanceof NotFound) return null;
      throw error;
    }
  }

  /** A page has at most 1,000 keys, which is also the limit of one `deleteObjects` request. */
  async function* listKeyPages(prefix: string): AsyncGenerator<string[]> {
    const pages = paginateListObjectsV2({ client }, { Bucket, Prefix: validatePrefix(prefix) });
    for await (const { Contents } of pages) {
      if (Contents?.length) yield Contents.map(({ Key }) => Key!);
    }
  }

  async function deleteObject(key: string): Promise<void> {
    await client.deleteObject({ Bucket, Key: validateKey(key) });
  }

  async function deletePrefix(prefix: string): Promise<void> {
    for await (const keys of listKeyPages(prefix)) {
      const Delete = { Objects: keys.map((Key) => ({ Key })), Quiet: true };
      const { Errors: [failure] = [] } = await client.deleteObjects({ Bucket, Delete });
      if (failure) throw new Error(`Deleting key=${failure.Key} failed with code=${failure.Code}`);
    }
  }

  return {
    writeObject,
    openObject,
    readObject: async (key, range) => buffer(await openObject(key, range)),
    getByteCount,
    listKeys: async (prefix) => (await Array.fromAsync(listKeyPages(prefix))).flat().sort(),
    deleteObject,
    deletePrefix,
  };
}
