import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startObjectCleanup } from "../../src/storage/object-cleanup.ts";
import { getExportKey } from "../../src/storage/object-keys.ts";
import { startNotePhotoCleanup } from "../../src/uploads/note-photo-cleanup.ts";
import { startExport } from "../exports/export-client.ts";
import { startTestServer } from "../support/test-server.ts";
import { createUploadClient } from "../uploads/upload-client.ts";

const POLL_OPTIONS = { timeout: 120_000 };
let server;

beforeAll(async () => {
  server = await startTestServer();
  await startObjectCleanup(server.context);
  await startNotePhotoCleanup(server.context);
});
afterAll(() => server.stop());

async function createAccountWithObjects() {
  const client = await createUploadClient(server);
  const { url, content, photo } = await client.startUpload();
  const { remoteKey: photoKey } = await (await client.putContent(url, content)).json();
  const { note, url: notePhotoUrl } = await client.saveNoteWithPhoto();
  await client.putNotePhoto(notePhotoUrl, "photo content");
  const listKeys = async () => [
    ...(await client.listMissionKeys()),
    ...(await server.context.objectStore.listKeys(`notes/${note.id}/`)),
  ];
  const noteKey = `notes/${note.id}/${note.photoId}.jpg`;
  return { client, photo, note, photoKey, noteKey, listKeys };
}

test("deleting a mission removes everything under its prefix", async () => {
  const { client, noteKey, listKeys } = await createAccountWithObjects();
  const tileKey = `missions/${client.mission.id}/tiles/1.webp`;
  await server.context.objectStore.writeObject(tileKey, Buffer.of(1));

  await client.deleteRecord("mission", client.mission.id);

  await expect.poll(listKeys, POLL_OPTIONS).toEqual([noteKey]);
});

test("deleting a photo removes its object", async () => {
  const { client, photo, noteKey, listKeys } = await createAccountWithObjects();

  await client.deleteRecord("photo", photo.id);

  await expect.poll(listKeys, POLL_OPTIONS).toEqual([noteKey]);
});

test("deleting a note removes its photo", async () => {
  const { client, note, photoKey, listKeys } = await createAccountWithObjects();

  await client.deleteRecord("note", note.id);

  await expect.poll(listKeys, POLL_OPTIONS).toEqual([photoKey]);
});

test("removing the photo from a note removes its object", async () => {
  const { client, note, photoKey, listKeys } = await createAccountWithObjects();

  await client.saveRecord("note", { ...note, photoId: null });

  await expect.poll(listKeys, POLL_OPTIONS).toEqual([photoKey]);
});

test("replacing the photo of a note keeps only the new object", async () => {
  const { client, note, photoKey, listKeys } = await createAccountWithObjects();

  const { id, photoId } = await client.saveRecord("note", { ...note, photoId: randomUUID() });
  await client.putNotePhoto(`/notes/${id}/photos/${photoId}`, "new content");

  await expect.poll(listKeys, POLL_OPTIONS).toEqual([photoKey, `notes/${id}/${photoId}.jpg`]);
});

test.each(["mission", "field"])("deleting a %s removes its export files", async (entityType) => {
  const { objectStore } = server.context;
  const client = await createUploadClient(server);
  const response = await startExport(client, client.field, { missionId: client.mission.id });
  const key = getExportKey(response.json().id);
  await objectStore.writeObject(key, Buffer.of(1));

  await client.deleteRecord(entityType, client[entityType].id);

  await expect.poll(() => objectStore.getByteCount(key), POLL_OPTIONS).toBeNull();
});

test("deleting a field removes the objects of its missions and notes", async () => {
  const { client, listKeys } = await createAccountWithObjects();

  await client.deleteRecord("field", client.field.id);

  await expect.poll(listKeys, POLL_OPTIONS).toEqual([]);
});

test("deleting an account removes its objects and no other account's", async () => {
  const { client, listKeys } = await createAccountWithObjects();
  const other = await createAccountWithObjects();

  await client.request("DELETE", "/account", { email: client.user.email });

  await expect.poll(listKeys, POLL_OPTIONS).toEqual([]);
  expect(await other.listKeys()).toEqual([other.photoKey, other.noteKey]);
});
