/** Every route of the API must be in exactly one of these lists. */
import { hash } from "node:crypto";
import {
  MAX_SINGLE_REQUEST_BYTE_COUNT,
  SHA256_HEADER,
  TUS_CONTENT_TYPE,
  UPLOAD_CONTENT_TYPE,
} from "@cropmap/contracts/upload";
import { EXPORT_ROUTE_CASES } from "./export-route-cases.ts";
import { PRODUCT_ROUTE_CASES } from "./product-route-cases.ts";

export const PUBLIC_ROUTES = [
  "GET /health",
  "GET /openapi.json",
  "POST /auth/sign-in",
  "POST /auth/sign-up",
  "POST /auth/sign-up/confirm",
  "POST /auth/password-reset",
  "POST /auth/password-reset/confirm",
  "POST /auth/sso/start",
  "GET /auth/sso/callback",
  "POST /auth/sso/exchange",
];

/** These need a token, but read and write no account's data. */
export const SHARED_DATA_ROUTES = ["GET /weather/wind", "GET /elevation"];

/**
 * These act on the caller's own account. Each case lets `otherUser` call the route, and resolves
 * with the response body, which must not mention the owner's field. The owner's data must not change.
 */
export const CALLER_SCOPED_CASES = {
  "GET /sync/changes": ({ otherUser }) => otherUser.pullChanges(),
  async "GET /sync/wait"({ otherUser }) {
    return (await otherUser.request("GET", "/sync/wait?cursor=0")).json();
  },
  "POST /sync/changes": ({ otherUser, owner: { field, mission } }) =>
    otherUser.pushChanges([
      {
        operation: "save",
        entityType: "field",
        record: { ...field, name: "Mine" },
        changedKeys: ["name"],
      },
      {
        operation: "save",
        entityType: "mission",
        record: { ...mission, id: crypto.randomUUID() },
        changedKeys: [],
      },
      { operation: "delete", entityType: "mission", entityId: mission.id },
      { operation: "delete", entityType: "field", entityId: field.id },
    ]),
  async "POST /auth/sign-out"({ otherUser }) {
    return (await otherUser.request("POST", "/auth/sign-out")).body;
  },
  async "DELETE /account"({ otherUser, owner }) {
    return (await otherUser.request("DELETE", "/account", { email: owner.user.email })).body;
  },
};

const TUS_PHOTO = { byteCount: MAX_SINGLE_REQUEST_BYTE_COUNT + 1 };
const NOTE_PHOTO = Buffer.from("note photo");

/**
 * These name a record. Each case stores one for `owner` and returns a request for it, which must
 * succeed with the owner's token and give 404 with another's. Cases also receive `server`.
 */
export const OWNED_RECORD_CASES = {
  ...PRODUCT_ROUTE_CASES,
  ...EXPORT_ROUTE_CASES,
  async "POST /photos/:photoId/upload-url"({ owner }) {
    const { photo } = await owner.startUpload();
    return { url: `/photos/${photo.id}/upload-url` };
  },
  async "PUT /uploads/:uploadId"({ owner }) {
    const { url, content } = await owner.startUpload();
    return { url, body: content, headers: { "Content-Type": UPLOAD_CONTENT_TYPE } };
  },
  async "HEAD /uploads/:uploadId"({ owner }) {
    const { url } = await owner.startUpload(TUS_PHOTO);
    return { url, headers: { "Tus-Resumable": "1.0.0" } };
  },
  async "PATCH /uploads/:uploadId"({ owner }) {
    const { url, content } = await owner.startUpload(TUS_PHOTO);
    const headers = {
      "Tus-Resumable": "1.0.0",
      "Upload-Offset": "0",
      "Content-Type": TUS_CONTENT_TYPE,
    };
    return { url, body: content.subarray(0, 100), headers };
  },
  async "PUT /notes/:noteId/photos/:photoId"({ owner }) {
    const { url } = await owner.saveNoteWithPhoto();
    const headers = {
      "Content-Type": UPLOAD_CONTENT_TYPE,
      [SHA256_HEADER]: hash("sha256", NOTE_PHOTO),
    };
    return { url, body: NOTE_PHOTO, headers };
  },
  async "GET /notes/:noteId/photos/:photoId"({ owner }) {
    const { url } = await owner.saveNoteWithPhoto();
    await owner.putNotePhoto(url, NOTE_PHOTO);
    return { url };
  },
};
