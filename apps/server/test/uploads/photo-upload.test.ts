import { MAX_SINGLE_REQUEST_BYTE_COUNT } from "@cropmap/contracts/upload";
import { eq } from "drizzle-orm";
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { registerApi } from "../../src/api.ts";
import { photoUploads } from "../../src/database/schema/photo-uploads.ts";
import { createHttpServer } from "../../src/http/server.ts";
import { discardStaleChunks } from "../../src/uploads/chunk-cleanup.ts";
import { createTestBucket, TEST_S3_ENDPOINT } from "../support/test-bucket.ts";
import { startTestServer } from "../support/test-server.ts";
import { createUploadClient } from "./upload-client.ts";

let server, client;

function expireUrl(photo) {
  return server.context.database
    .update(photoUploads)
    .set({ expiresAt: "2020-01-01T00:00:00.000Z" })
    .where(eq(photoUploads.photoId, photo.id));
}

async function isStoredIntact(response, content) {
  const { remoteKey } = await response.json();
  return content.equals(await server.context.objectStore.readObject(remoteKey));
}

function defineUploadTests() {
  beforeEach(async () => {
    client = await createUploadClient(server);
  });

  describe("upload in one request", () => {
    test("stores the photo byte for byte", async () => {
      const { url, content } = await client.startUpload();

      const response = await client.putContent(url, content);

      expect(await isStoredIntact(response, content)).toBe(true);
    });

    test.each([
      ["DJI_0001.JPG", "jpg"],
      ["DJI_0001_MS_NIR.TIF", "tif"],
    ])("publishes %s as uploaded, with a .%s key", async (fileName, extension) => {
      const { url, content, photo } = await client.startUpload({ fileName });

      await client.putContent(url, content);

      expect(await client.pullRecord("photo")).toMatchObject({
        uploadState: "uploaded",
        remoteKey: `missions/${client.mission.id}/${photo.id}.${extension}`,
      });
    });

    test.each([
      ["corrupted", 422, (content) => Buffer.alloc(content.length)],
      ["truncated", 422, (content) => content.subarray(1)],
      ["oversized", 413, (content) => Buffer.concat([content, content])],
    ])("refuses a %s body with %i and stores nothing", async (_name, statusCode, damageContent) => {
      const { url, content } = await client.startUpload();

      const response = await client.putContent(url, damageContent(content));

      expect(response.status).toBe(statusCode);
      expect(await client.listMissionKeys()).toEqual([]);
    });

    test("accepts a repeated upload without a second change", async () => {
      const { url, content } = await client.startUpload();
      await client.putContent(url, content);
      const { cursor } = await client.pullChanges();

      const response = await client.putContent(url, content);

      expect(response.status).toBe(200);
      expect((await client.pullChanges()).cursor).toBe(cursor);
    });

    test("keeps a confirmed photo when a repeated upload is corrupted", async () => {
      const { url, content } = await client.startUpload();
      const response = await client.putContent(url, content);

      await client.putContent(url, Buffer.alloc(content.length));

      expect(await isStoredIntact(response, content)).toBe(true);
    });
  });

  describe("upload URL", () => {
    test("is not issued for a photo that has already arrived", async () => {
      const { url, content, photo } = await client.startUpload();
      await client.putContent(url, content);

      expect((await client.requestTarget(photo)).type).toBe("uploaded");
    });

    test("is refused after it has expired", async () => {
      const { url, content, photo } = await client.startUpload();
      await expireUrl(photo);

      expect((await client.putContent(url, content)).status).toBe(410);
    });

    test("can be renewed after it has expired", async () => {
      const { content, photo } = await client.startUpload();
      await expireUrl(photo);

      const { url } = await client.requestTarget(photo);

      expect((await client.putContent(url, content)).status).toBe(200);
    });

    test("does not exist for another account", async () => {
      const { url, content } = await client.startUpload();
      const otherClient = await createUploadClient(server);

      expect((await otherClient.putContent(url, content)).status).toBe(404);
    });

    test.each([
      ["completed", "uploading"],
      ["aborted", "uploading"],
      ["paused_battery", "paused_battery"],
    ])("leaves a mission that was %s as %s", async (status, expectedStatus) => {
      client = await createUploadClient(server, { status });

      await client.startUpload();

      expect((await client.pullRecord("mission")).status).toBe(expectedStatus);
    });
  });

  describe("upload with tus", () => {
    const FIRST_CHUNK_BYTE_COUNT = 1000;
    let upload, lastChunk;

    beforeEach(async () => {
      upload = await client.startUpload({ byteCount: MAX_SINGLE_REQUEST_BYTE_COUNT + 1 });
      await client.patchChunk(upload.url, 0, upload.content.subarray(0, FIRST_CHUNK_BYTE_COUNT));
      lastChunk = upload.content.subarray(FIRST_CHUNK_BYTE_COUNT);
    });

    test("renews the URL at the offset that has arrived", async () => {
      expect(await client.requestTarget(upload.photo)).toMatchObject({
        type: "tus",
        offset: FIRST_CHUNK_BYTE_COUNT,
      });
    });

    test("reports the offset to a HEAD request", async () => {
      const headers = { "Tus-Resumable": "1.0.0" };

      const response = await client.sendRequest(upload.url, { method: "HEAD", headers });

      expect(response.headers.get("Upload-Offset")).toBe(String(FIRST_CHUNK_BYTE_COUNT));
    });

    test("takes the upload ID from the path, not from the query string", async () => {
      const { url } = await client.startUpload();
      const headers = { "Tus-Resumable": "1.0.0" };

      const response = await client.sendRequest(`${url}?${upload.url}`, {
        method: "HEAD",
        headers,
      });

      expect(response.headers.get("Upload-Offset")).toBe("0");
    });

    test("resumes on a server that did not receive the first chunk", async () => {
      const secondServer = createHttpServer(server.context);
      await registerApi(secondServer, server.context);
      const address = await secondServer.listen({ host: "127.0.0.1", port: 0 });
      onTestFinished(() => secondServer.close());

      const response = await client.patchChunk(
        address + upload.url,
        FIRST_CHUNK_BYTE_COUNT,
        lastChunk,
      );

      expect(await isStoredIntact(response, upload.content)).toBe(true);
    });

    test("deletes the chunks of a complete photo", async () => {
      const response = await client.patchChunk(upload.url, FIRST_CHUNK_BYTE_COUNT, lastChunk);

      expect(await client.listMissionKeys()).toEqual([(await response.json()).remoteKey]);
    });

    test("refuses a chunk at the wrong offset", async () => {
      expect((await client.patchChunk(upload.url, 0, Buffer.alloc(10))).status).toBe(409);
    });

    test("starts again at offset 0 after a checksum mismatch", async () => {
      const corruptedChunk = Buffer.alloc(lastChunk.length);

      const response = await client.patchChunk(upload.url, FIRST_CHUNK_BYTE_COUNT, corruptedChunk);

      expect(response.status).toBe(422);
      expect((await client.requestTarget(upload.photo)).offset).toBe(0);
    });

    test("discards the chunks of an abandoned upload", async () => {
      await expireUrl(upload.photo);

      await discardStaleChunks(server.context);

      expect(await client.listMissionKeys()).toEqual([]);
    });

    test("keeps the chunks of a recent upload", async () => {
      await discardStaleChunks(server.context);

      expect(await client.listMissionKeys()).toHaveLength(1);
    });
  });

  describe("note photo", () => {
    test("is downloaded as it was uploaded", async () => {
      const { url } = await client.saveNoteWithPhoto();
      await client.putNotePhoto(url, "photo content");

      expect((await client.request("GET", url)).body).toBe("photo content");
    });

    test("is not found before its upload", async () => {
      const { url } = await client.saveNoteWithPhoto();

      expect((await client.request("GET", url)).statusCode).toBe(404);
    });

    test("is refused with a wrong checksum", async () => {
      const { url } = await client.saveNoteWithPhoto();

      const response = await client.putContent(url, "content", {
        "x-content-sha256": "0".repeat(64),
      });

      expect(response.status).toBe(422);
    });

    test("does not exist for another account", async () => {
      const { url } = await client.saveNoteWithPhoto();
      await client.putNotePhoto(url, "photo content");
      const otherClient = await createUploadClient(server);

      expect((await otherClient.request("GET", url)).statusCode).toBe(404);
    });
  });
}

describe("on a directory", () => {
  beforeAll(async () => {
    server = await startTestServer();
    return server.stop;
  });
  defineUploadTests();
});

describe.runIf(TEST_S3_ENDPOINT)("on S3", () => {
  beforeAll(async () => {
    const { config, drop } = await createTestBucket();
    server = await startTestServer({ storage: config });
    return () => server.stop().finally(drop);
  });
  defineUploadTests();
});
