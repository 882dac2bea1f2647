import { offlineManager, setAccessToken } from "@rnmapbox/maps";
import type { Basemap } from "../../services/basemap.ts";
import { downloadPack, listPacks } from "./offline-packs.ts";

const TILESET_URL = "https://api.mapbox.com/v4/mapbox.satellite";

export function createBasemap(accessToken: string): Basemap {
  void setAccessToken(accessToken);

  return {
    // The map view's `onMapLoadingError` never fires on Android, so this asks Mapbox directly.
    isAccessRefused: () =>
      fetch(`${TILESET_URL}.json?access_token=${accessToken}`).then(
        ({ status }) => status === 401 || status === 403,
        () => false,
      ),
    getTileUrl: ({ z, x, y }) =>
      `${TILESET_URL}/${z}/${x}/${y}@2x.jpg90?access_token=${accessToken}`,
    listPacks,
    downloadPack,
    deletePack: (name) => offlineManager.deletePack(name),
  };
}
