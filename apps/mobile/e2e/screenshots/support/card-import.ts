import { mkdtempDisposable, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { range } from "es-toolkit";
import { createTaggedPhoto, getFarmPosition } from "../../../../../test/uploads/memory-card.ts";
import type { Phone } from "../../browser/support/phone.ts";

export const UPLOAD_URL_PATTERN = /\/uploads\/[0-9a-f-]{36}/;

const GRID_SIDE_COUNT = 5;
const GRID_SPACING_M = 100;
const PHOTO_INTERVAL_SECONDS = 10;
const PHOTO_BYTE_COUNT = 200_000;

/** A temporary directory, for `await using`. */
export function createMemoryCard() {
  return mkdtempDisposable(join(tmpdir(), "cropmap-card-"));
}

/** Writes 25 photos on a square grid whose center is `eastM` from the simulated farm's. */
export async function writeFlightGrid(directory: string, { eastM = 0, startMinute = 0 } = {}) {
  const getOffsetM = (index: number) => (index - (GRID_SIDE_COUNT - 1) / 2) * GRID_SPACING_M;
  for (const index of range(GRID_SIDE_COUNT ** 2)) {
    const position = getFarmPosition(
      eastM + getOffsetM(Math.floor(index / GRID_SIDE_COUNT)),
      getOffsetM(index % GRID_SIDE_COUNT),
    );
    const photo = await createTaggedPhoto(
      position,
      startMinute * 60 + index * PHOTO_INTERVAL_SECONDS,
    );
    const path = join(directory, `DJI_${startMinute}_${index}.JPG`);
    await writeFile(path, Buffer.concat([photo], PHOTO_BYTE_COUNT));
  }
}

/** Goes from a tab to the review of the card's flights. */
export async function pickMemoryCard(phone: Phone, directory: string) {
  await phone.pressTab("Uploads");
  await phone.pressButton("Import from memory card");
  await phone.pickPath("Choose card or folder", directory);
}

interface FileFault {
  /** `read` affects the scan of a card, and `write` the copy, which writes each photo twice. */
  operation: "read" | "write";
  fault: "stall" | "fail";
  /** The number of calls that succeed first. */
  successCount: number;
}

/** Lasts until the page is reloaded. */
export function injectFileFault({ page }: Phone, fileFault: FileFault) {
  return page.evaluate(({ operation, fault, successCount }) => {
    let remainingCount = successCount;
    async function applyFault() {
      if (remainingCount-- > 0) return;
      if (fault === "fail") throw new Error(`Injected ${operation} fault`);
      await new Promise(() => {});
    }

    const { bytes } = Blob.prototype;
    const { createWritable } = FileSystemFileHandle.prototype;
    if (operation === "read") {
      Blob.prototype.bytes = function () {
        return applyFault().then(() => bytes.call(this));
      };
    } else {
      FileSystemFileHandle.prototype.createWritable = function () {
        return applyFault().then(() => createWritable.call(this));
      };
    }
  }, fileFault);
}

/** Reports no free space until the page is reloaded. */
export function exhaustStorage({ page }: Phone) {
  return page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });
  });
}

/** The first `successCount` photo transfers succeed, and the rest stall or fail. */
export function injectUploadFault(
  { page }: Phone,
  { fault, successCount }: Omit<FileFault, "operation">,
) {
  let remainingCount = successCount;
  return page.route(UPLOAD_URL_PATTERN, async (route) => {
    if (remainingCount-- > 0) await route.continue();
    else if (fault === "fail") await route.fulfill({ status: 503 });
  });
}
