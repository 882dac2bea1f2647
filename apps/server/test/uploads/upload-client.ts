import { hash, randomBytes, randomUUID } from "node:crypto";
import { SHA256_HEADER, TUS_CONTENT_TYPE, UPLOAD_CONTENT_TYPE } from "@cropmap/contracts/upload";
import { createField, createMission, createNote, createPhoto } from "../support/records.ts";
import { createTestClient } from "../support/test-client.ts";

/** A new account with one field and one mission, whose uploads use real connections. */
export async function createUploadClient(server, missionValues = {}) {
  const client = await createTestClient(server);
  const field = await client.saveRecord("field", createField());
  const mission = await client.saveRecord("mission", createMission(field, missionValues));

  const sendRequest = (url, { headers = {}, ...init }) =>
    fetch(new URL(url, server.url), { ...init, headers: { ...client.headers, ...headers } });
  const requestTarget = async (photo) =>
    (await client.request("POST", `/photos/${photo.id}/upload-url`)).json();
  const putContent = (url, body, headers = {}) =>
    sendRequest(url, {
      method: "PUT",
      body,
      headers: { "Content-Type": UPLOAD_CONTENT_TYPE, ...headers },
    });

  async function startUpload({ byteCount = 1000, ...values } = {}) {
    const content = randomBytes(byteCount);
    const photo = createPhoto(mission, { byteCount, sha256: hash("sha256", content), ...values });
    await client.saveRecord("photo", photo);
    const target = await requestTarget(photo);
    return { photo, content, target, url: target.url };
  }

  return {
    ...client,
    field,
    mission,
    sendRequest,
    requestTarget,
    putContent,
    putNotePhoto: (url, body) => putContent(url, body, { [SHA256_HEADER]: hash("sha256", body) }),
    patchChunk: (url, offset, body) =>
      sendRequest(url, {
        method: "PATCH",
        body,
        headers: {
          "Content-Type": TUS_CONTENT_TYPE,
          "Tus-Resumable": "1.0.0",
          "Upload-Offset": String(offset),
        },
      }),
    startUpload,
    async uploadPhoto(values = {}) {
      const { photo, url, content } = await startUpload(values);
      await putContent(url, content);
      return photo;
    },
    async saveNoteWithPhoto() {
      const note = await client.saveRecord("note", createNote(field, { photoId: randomUUID() }));
      return { note, url: `/notes/${note.id}/photos/${note.photoId}` };
    },
    pullRecord: async (entityType) => (await client.pullChanges()).records[entityType][0],
    listMissionKeys: () => server.context.objectStore.listKeys(`missions/${mission.id}/`),
  };
}
