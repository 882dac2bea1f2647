import type { EntityType } from "@cropmap/contracts/sync";
import type { ServerContext } from "../context.ts";
import { deleteDependentExports } from "../exports/export-store.ts";
import { releaseDeletedPhotos } from "../processing/features-step.ts";
import { enqueueObjectCleanup } from "../storage/object-cleanup.ts";
import type { AccountTransaction } from "./change-feed.ts";

/** Includes descendants, except the sessions and photos of a deleted mission. */
export type DeletedIds = Record<EntityType, string[]>;

/** Runs inside the deleting transaction, while the rows still exist. */
export type DeletionHandler = (
  context: ServerContext,
  account: AccountTransaction,
  deletedIds: DeletedIds,
) => Promise<void>;

export const DELETION_HANDLERS: DeletionHandler[] = [
  enqueueObjectCleanup,
  releaseDeletedPhotos,
  deleteDependentExports,
];
