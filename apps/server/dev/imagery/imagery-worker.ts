import {
  createLandscape,
  createPhotoRenderer,
  type PhotoRequest,
  renderBasemapTile,
  renderTerrariumTile,
} from "@cropmap/farm-simulator";
import type { TileCoordinate } from "@cropmap/geo";

export type ImageryTask =
  | { type: "basemap"; tile: TileCoordinate }
  | { type: "terrarium"; tile: TileCoordinate }
  | { type: "photo"; request: PhotoRequest };

const landscape = createLandscape();
const photoRenderer = createPhotoRenderer(landscape);

export default function renderImage(task: ImageryTask): Promise<Uint8Array> {
  switch (task.type) {
    case "basemap":
      return renderBasemapTile(landscape, task.tile);
    case "terrarium":
      return renderTerrariumTile(landscape, task.tile);
    case "photo":
      return photoRenderer.renderPhoto(task.request);
  }
}
