import { randomUUID } from "node:crypto";
import { paginateListObjectsV2 } from "@aws-sdk/client-s3";
import { createS3Client, type S3Config } from "../../src/storage/s3-object-store.ts";

/** The address of an S3-compatible server. Tests that need one are skipped without it. */
export const TEST_S3_ENDPOINT = process.env.TEST_S3_ENDPOINT;

export async function createTestBucket(): Promise<{ config: S3Config; drop: () => Promise<void> }> {
  const Bucket = `test-${randomUUID()}`;
  const config = {
    endpoint: TEST_S3_ENDPOINT,
    region: "us-east-1",
    bucket: Bucket,
    credentials: {
      accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? "test",
      secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? "test",
    },
  };
  const client = createS3Client(config);
  await client.createBucket({ Bucket });

  async function drop(): Promise<void> {
    for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket })) {
      for (const { Key } of Contents) await client.deleteObject({ Bucket, Key });
    }
    await client.deleteBucket({ Bucket });
  }
  return { config, drop };
}
