import { hash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { basename, join } from "node:path";
import type { Mission } from "@cropmap/contracts/mission";
import type { Photo } from "@cropmap/contracts/photo";
import {
  TUS_CONTENT_TYPE,
  UPLOAD_CHUNK_BYTE_COUNT,
  UPLOAD_CONTENT_TYPE,
} from "@cropmap/contracts/upload";
import { createByteSource, readPhotoMetadata } from "@cropmap/photo-metadata";
import { createPhoto } from "./records.ts";
import type { TestClient } from "./test-client.ts";

export interface PhotoFile {
  photo: Photo;
  content: Buffer<ArrayBuffer>;
}

export async function listPhotoPaths(directory: string): Promise<string[]> {
  const fileNames = (await readdir(directory)).filter((name) => /\.(jpg|tif)$/i.test(name));
  return fileNames.sort().map((fileName) => join(directory, fileName));
}

/** Describes a file as the app does. Unlike the app, it also accepts an unusable one. */
export async function readPhotoFile(mission: Mission, filePath: string): Promise<PhotoFile> {
  const content = await readFile(filePath);
  const photo = createPhoto(mission, {
    fileName: basename(filePath),
    byteCount: content.length,
    sha256: hash("sha256", content),
  });
  const result = await readPhotoMetadata(createByteSource(content));
  if (!result.isUsable) return { photo, content };
  const { band, captureId, position, takenAt } = result.metadata;
  return {
    photo: { ...photo, band, captureId, ...position, takenAt: takenAt ?? photo.takenAt },
    content,
  };
}

/** Uploads the content of a photo whose record the server has. */
export async function uploadPhotoContent(
  server: { url: string },
  client: TestClient,
  { photo, content }: PhotoFile,
): Promise<void> {
  const target = (await client.request("POST", `/photos/${photo.id}/upload-url`)).json();
  async function sendBody(method: string, headers: object, body: typeof content): Promise<void> {
    const init = { method, body, headers: { ...client.headers, ...headers } };
    const response = await fetch(new URL(target.url, server.url), init);
    const text = await response.text();
    if (!response.ok) throw new Error(`Upload of ${photo.fileName} failed: ${text}`);
  }

  if (target.type === "put") {
    return sendBody("PUT", { "Content-Type": UPLOAD_CONTENT_TYPE }, content);
  }
  for (let offset = 0; offset < content.length; offset += UPLOAD_CHUNK_BYTE_COUNT) {
    const headers = {
      "Content-Type": TUS_CONTENT_TYPE,
      "Tus-Resumable": "1.0.0",
      "Upload-Offset": String(offset),
    };
    await sendBody("PATCH", headers, content.subarray(offset, offset + UPLOAD_CHUNK_BYTE_COUNT));
  }
}

export function uploadPhotoFiles(
  server: { url: string },
  client: TestClient,
  mission: Mission,
  filePaths: string[],
): Promise<Photo[]> {
  return Array.fromAsync(filePaths, async (filePath) => {
    const file = await readPhotoFile(mission, filePath);
    await client.saveRecord("photo", file.photo);
    await uploadPhotoContent(server, client, file);
    return file.photo;
  });
}
