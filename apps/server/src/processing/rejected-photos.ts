import { MAX_LISTED_FILE_NAME_COUNT, type RejectedPhotoGroup } from "@cropmap/contracts/product";
import type { RejectedPhoto } from "@cropmap/photogrammetry/alignment";
import { and, count, desc, eq, isNotNull, sql } from "drizzle-orm";
import type { Transaction } from "../database/database.ts";
import { photos } from "../database/schema/photos.ts";
import { photoPreparations } from "../database/schema/processing.ts";

const { rejectionReason } = photoPreparations;

export async function saveRejectedPhotos(
  transaction: Transaction,
  rejectedPhotos: RejectedPhoto[],
): Promise<void> {
  for (const [reason, group] of Map.groupBy(rejectedPhotos, (photo) => photo.reason)) {
    const photoIds = group.map(({ photoId }) => photoId);
    await transaction
      .update(photoPreparations)
      .set({ rejectionReason: reason })
      .where(sql`${photoPreparations.photoId} = any(${sql.param(photoIds)}::uuid[])`);
  }
}

export async function clearRejectedPhotos(
  transaction: Transaction,
  missionId: string,
): Promise<void> {
  await transaction
    .update(photoPreparations)
    .set({ rejectionReason: null })
    .where(and(eq(photoPreparations.missionId, missionId), isNotNull(rejectionReason)));
}

/** The most frequent reason comes first. */
export async function listRejectedPhotoGroups(
  transaction: Transaction,
  missionId: string,
): Promise<RejectedPhotoGroup[]> {
  const groups = await transaction
    .select({
      reason: sql<string>`${rejectionReason}`,
      photoCount: count(),
      fileNames: sql<string[]>`array_agg(${photos.fileName} order by ${photos.fileName})`,
    })
    .from(photoPreparations)
    .innerJoin(photos, eq(photos.id, photoPreparations.photoId))
    .where(and(eq(photoPreparations.missionId, missionId), isNotNull(rejectionReason)))
    .groupBy(rejectionReason)
    .orderBy(desc(count()), rejectionReason);
  return groups.map((group) => ({
    ...group,
    fileNames: group.fileNames.slice(0, MAX_LISTED_FILE_NAME_COUNT),
  }));
}
