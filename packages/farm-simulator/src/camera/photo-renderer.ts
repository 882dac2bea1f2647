import type { Landscape } from "../landscape/landscape.ts";
import { encodeBandPhoto, getBandPose, type SpectralBand } from "./band-photo.ts";
import type { Camera } from "./cameras.ts";
import type { Capture } from "./capture.ts";
import { encodeRgbPhoto } from "./rgb-photo.ts";
import { createTextureCache } from "./texture-cache.ts";
import { createViewMesh } from "./view-mesh.ts";
import { createRowSampler } from "./view-sampler.ts";

export type Band = "rgb" | SpectralBand;

export interface PhotoRequest {
  camera: Camera;
  capture: Capture;
  band: Band;
  jpegQuality?: number;
}

export interface PhotoRenderer {
  /** Returns a JPEG for `rgb` and a 16-bit TIFF otherwise. Equal requests give equal bytes. */
  renderPhoto: (request: PhotoRequest) => Promise<Buffer>;
}

const DEFAULT_JPEG_QUALITY = 90;

/** Reuse one renderer for a flight: it caches the ground that consecutive photos share. */
export function createPhotoRenderer(landscape: Landscape): PhotoRenderer {
  const cache = createTextureCache(landscape);
  return {
    async renderPhoto({ camera, capture, band, jpegQuality = DEFAULT_JPEG_QUALITY }) {
      if (band === "rgb") {
        const mesh = createViewMesh(landscape, camera, capture.pose);
        return encodeRgbPhoto(
          createRowSampler(cache, "visible", mesh),
          camera,
          capture,
          jpegQuality,
        );
      }
      const mesh = createViewMesh(landscape, camera, getBandPose(capture, band));
      return encodeBandPhoto(createRowSampler(cache, "multispectral", mesh), camera, capture, band);
    },
  };
}
