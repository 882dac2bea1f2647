import type { User } from "@cropmap/contracts/auth";
import type { Basemap, BasemapPack } from "../services/basemap.ts";

/** The map SDK keeps one list of packs per device, so a pack's name starts with its owner. */
export function getPackNamePrefix(user: User): string {
  return `${user.id}_`;
}

export async function listAccountPacks(basemap: Basemap, user: User): Promise<BasemapPack[]> {
  const packs = await basemap.listPacks();
  return packs.filter(({ name }) => name.startsWith(getPackNamePrefix(user)));
}

export async function deleteAccountPacks(basemap: Basemap, user: User): Promise<void> {
  for (const { name } of await listAccountPacks(basemap, user)) await basemap.deletePack(name);
}
