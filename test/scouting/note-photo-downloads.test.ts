import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { deleteNote, saveField } from "../../apps/mobile/src/database/records.ts";
import { scoutNotes } from "../../apps/mobile/src/database/schema/scout-notes.ts";
import { getNotePhotoPath } from "../../apps/mobile/src/features/photos/note-photos.ts";
import { createField, createNote } from "../../apps/server/test/support/records.ts";
import { POLL_OPTIONS } from "../support/test-phone.ts";
import { openOfflinePhone } from "./offline-phone.ts";

/** Stores another device's note, as a synchronization would. */
async function receiveNote({ account, serverFiles }, { isPhotoUploaded = true, ...values } = {}) {
  const field = createField({ updatedAt: new Date().toISOString() });
  const note = createNote(field, { photoId: randomUUID(), ...values });
  const photo = { noteId: note.id, photoId: note.photoId };
  if (isPhotoUploaded)
    serverFiles.set(`/notes/${note.id}/photos/${note.photoId}`, Uint8Array.of(1));
  await saveField(account.database, field);
  await account.database.insert(scoutNotes).values(note);
  return { isPhotoSaved: () => account.fileSystem.hasFile(getNotePhotoPath(account, photo)) };
}

test("another device's photo is downloaded without being opened", async () => {
  const phone = await openOfflinePhone();

  const { isPhotoSaved } = await receiveNote(phone);

  await expect.poll(isPhotoSaved, POLL_OPTIONS).toBe(true);
});

test("a photo that the server lacks does not block older ones", async () => {
  const phone = await openOfflinePhone();
  await receiveNote(phone, { isPhotoUploaded: false, createdAt: "2026-07-01T00:00:00.000Z" });

  const { isPhotoSaved } = await receiveNote(phone, { createdAt: "2026-06-01T00:00:00.000Z" });

  await expect.poll(isPhotoSaved, POLL_OPTIONS).toBe(true);
});

test("Wi-Fi only defers the download until Wi-Fi returns", async () => {
  const phone = await openOfflinePhone();
  const requestNetworks = [];
  phone.hooks.onRequest = async () => requestNetworks.push(phone.services.network.getStatus());
  phone.device.setConditions({ networkStatus: "cellular" });
  const { isPhotoSaved } = await receiveNote(phone);
  // A new field's basemap uses mobile data, so its pack shows that the queue has run.
  await expect.poll(phone.services.basemap.listPacks, POLL_OPTIONS).toHaveLength(1);
  await phone.restartQueue();

  phone.device.setConditions({ networkStatus: "wifi" });

  await expect.poll(isPhotoSaved, POLL_OPTIONS).toBe(true);
  expect(requestNetworks).toEqual(["wifi"]);
});

test("a note that is deleted during its download leaves no file", async () => {
  const phone = await openOfflinePhone();
  const id = randomUUID();
  const deletion = Promise.withResolvers();
  phone.hooks.onRequest = async () => deletion.resolve(await deleteNote(phone.account, id));

  const { isPhotoSaved } = await receiveNote(phone, { id });
  await deletion.promise;
  await phone.stopQueue();

  expect(await isPhotoSaved()).toBe(false);
});
