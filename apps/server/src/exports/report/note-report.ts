import { formatCoordinates, formatCount, formatNumber } from "@cropmap/contracts/formatting";
import type { ScoutNote } from "@cropmap/contracts/scout-note";
import { isInBounds } from "@cropmap/geo";
import { compact } from "es-toolkit";
import sharp from "sharp";
import { getNotePhotoKey } from "../../storage/object-keys.ts";
import type { ObjectStore } from "../../storage/object-store.ts";
import type { Basemap } from "./report-map.ts";
import type { Block, ReportImage, Section } from "./report-model.ts";

/** Keeps a report with a photo in every note small enough for email. */
export const MAX_REPORT_NOTE_COUNT = 200;

const PHOTO_SIZE_PX = 640;
/** A letter of a script that the bundled fonts lack. */
const SYSTEM_FONT_PATTERN = /(?![\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}])\p{L}/u;
/** Text whose first letter is of a right-to-left script. */
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;

/** Null if the note has no photo, or the photo is not uploaded or cannot be decoded. */
async function readPhoto(objectStore: ObjectStore, note: ScoutNote): Promise<ReportImage | null> {
  if (!note.photoId) return null;
  const key = getNotePhotoKey(note.id, note.photoId);
  if (!(await objectStore.getByteCount(key))) return null;
  return sharp(await objectStore.readObject(key))
    .autoOrient()
    .resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX, { fit: "inside" })
    .jpeg()
    .toBuffer()
    .catch(() => null);
}

async function createNoteBlock(
  { source, bounds }: Basemap,
  note: ScoutNote,
  index: number,
): Promise<Block> {
  const image = await readPhoto(source.objectStore, note);
  const date = new Date(note.createdAt).toLocaleString("en-US", {
    timeZone: source.request.timeZone,
    dateStyle: "medium",
    timeStyle: "short",
  });
  return {
    kind: "note",
    label: `${index + 1}`,
    heading: `${date} · ${formatCoordinates(note)}`,
    text: note.text,
    isRightToLeft: RIGHT_TO_LEFT_PATTERN.test(note.text),
    image,
    remarks: compact([
      !isInBounds(note, bounds) && "This note lies outside the map.",
      note.isConflictCopy && "Edited on two devices.",
      note.photoId && !image && "This note has a photo that couldn't be included.",
      SYSTEM_FONT_PATTERN.test(note.text) &&
        "If characters show as boxes, read this note in the app.",
    ]),
  };
}

export async function createNoteSection(basemap: Basemap): Promise<Section | null> {
  const { notes } = basemap.source;
  if (notes.length === 0) return null;
  const blocks: Block[] = [];
  // In sequence, so that one full-size photo is in memory at a time.
  for (const [index, note] of notes.slice(0, MAX_REPORT_NOTE_COUNT).entries()) {
    blocks.push(await createNoteBlock(basemap, note, index));
  }
  const count =
    notes.length > blocks.length
      ? `The newest ${blocks.length} of ${formatNumber(notes.length)}`
      : formatCount(notes.length, "note");
  return { title: "Notes", subtitle: `${count}, numbered as on page 1`, startsPage: true, blocks };
}
