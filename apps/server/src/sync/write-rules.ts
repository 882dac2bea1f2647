/** Which device may write what, and how concurrent edits are resolved. */
import { randomUUID } from "node:crypto";
import { hasFlightEnded, isProcessingStatus } from "@cropmap/contracts/mission-status";
import type { SyncRecord, WritableEntityType } from "@cropmap/contracts/sync";
import { omit } from "es-toolkit";
import type { flightSessions, MissionRow } from "../database/schema/missions.ts";
import type { PhotoRow } from "../database/schema/photos.ts";
import type { scoutNotes } from "../database/schema/scout-notes.ts";

type SessionRow = typeof flightSessions.$inferSelect;
type NoteRow = typeof scoutNotes.$inferSelect;

interface Write<Row> {
  /** Undefined for a new record. */
  stored: Row | undefined;
  /** All values of a new record, or those that differ from `stored`. */
  values: Partial<Row>;
  deviceId: string;
  baseText?: string | null;
}

type Decision<Row> = { values: Partial<Row>; conflictCopy?: Row } | { rejectionReason: string };

const FLIGHT_KEYS = ["status", "plan", "flyingDeviceId", "resumeIndex", "resumePoint", "flownAt"];
const OTHER_DEVICE_REASON = "Another device flew this mission, so only it can change the flight.";

/** Without a rule, the last write of each property wins. */
export function applyWriteRule(
  entityType: WritableEntityType,
  write: Write<SyncRecord>,
): Decision<SyncRecord> {
  switch (entityType) {
    case "mission":
      return applyMissionRule(write as Write<MissionRow>);
    case "session":
      return applySessionRule(write as Write<SessionRow>);
    case "photo":
      return applyPhotoRule(write as Write<PhotoRow>);
    case "note":
      return applyNoteRule(write as Write<NoteRow>);
    default:
      return { values: write.values };
  }
}

function applyMissionRule({ stored, values, deviceId }: Write<MissionRow>): Decision<MissionRow> {
  if (values.status && isProcessingStatus(values.status)) {
    return { rejectionReason: "Only the server can mark a mission as uploaded or processed." };
  }
  if (!stored) return { values };

  const newValues: Partial<MissionRow> = isStatusSuperseded(stored, values)
    ? omit(values, ["status"])
    : values;
  if (!FLIGHT_KEYS.some((key) => key in newValues) || stored.flyingDeviceId === deviceId) {
    return { values: newValues };
  }

  // A mission that a lost device left `flying` is taken over by marking it interrupted.
  const canTakeOver = stored.status !== "flying" || values.status === "ready";
  if (values.flyingDeviceId === deviceId && canTakeOver) return { values: newValues };
  if (stored.flyingDeviceId !== null) return { rejectionReason: OTHER_DEVICE_REASON };
  const isReplanned = "plan" in values || (values.status && !hasFlightEnded(values.status));
  if (hasFlightEnded(stored.status) && isReplanned) {
    return { rejectionReason: "This mission has already been flown. Plan a new one instead." };
  }
  return { values: newValues };
}

/** The server's status prevails, except that missed photos may be flown before processing starts. */
function isStatusSuperseded(stored: MissionRow, { status }: Partial<MissionRow>): boolean {
  if (!status || !isProcessingStatus(stored.status)) return false;
  return stored.status !== "uploading" || hasFlightEnded(status);
}

function applySessionRule({ stored, values, deviceId }: Write<SessionRow>): Decision<SessionRow> {
  if (stored && stored.deviceId !== deviceId) return { rejectionReason: OTHER_DEVICE_REASON };
  return { values: { ...values, deviceId } };
}

/** Two devices that import the same file give it the same ID. The first description stays. */
function applyPhotoRule({ stored, values }: Write<PhotoRow>): Decision<PhotoRow> {
  return { values: stored ? {} : values };
}

/** An edit that replaces text its device never saw keeps that text as a second note. */
function applyNoteRule({ stored, values, deviceId, baseText }: Write<NoteRow>): Decision<NoteRow> {
  if (values.text === undefined) return { values };
  const edit = { ...values, textDeviceId: deviceId };
  if (!stored || stored.text === "" || stored.text === baseText?.trim()) return { values: edit };
  // After a lost response, `baseText` is older than the device's own accepted edit.
  if (stored.textDeviceId === deviceId) return { values: edit };
  return {
    values: edit,
    conflictCopy: { ...stored, id: randomUUID(), photoId: null, isConflictCopy: true },
  };
}
