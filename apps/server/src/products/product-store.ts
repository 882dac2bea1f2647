import type { ColorRamp } from "@cropmap/contracts/color-ramps";
import type { Product } from "@cropmap/contracts/product";
import type { ArtifactStore } from "@cropmap/photogrammetry/store";
import { getProductPrefix } from "../storage/object-keys.ts";
import type { ObjectStore } from "../storage/object-store.ts";

export function getPreviewKey(ramp: ColorRamp): string {
  return `previews/${ramp}.png`;
}

export function getProductStore(
  objectStore: ObjectStore,
  product: Pick<Product, "id" | "missionId">,
): ArtifactStore {
  const prefix = getProductPrefix(product);
  return {
    read: (key) => objectStore.readObject(prefix + key),
    write: (key, bytes) => objectStore.writeObject(prefix + key, bytes),
  };
}
