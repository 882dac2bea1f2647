import { createLandscape } from "@cropmap/farm-simulator/landscape";
import type { CardFile, PhotoSource } from "./camera.ts";

// Mapping photos are small, so that a laptop renders and stitches a flight in about a minute.
// Sampling photos keep the sensor's resolution, which counting plants needs.
const MAPPING_WIDTH_PX = 1008;
const BAND_WIDTH_PX = 648;

/** A file's true size is unknown until it is rendered. */
const LISTED_BYTE_COUNTS = { mapping: 400_000, band: 650_000, sampling: 9_000_000 };

const WIDTHS_PX = { mapping: MAPPING_WIDTH_PX, band: BAND_WIDTH_PX, sampling: null };

/** The 48 MP mode; the server's default is the binned one. */
const MINI_4_PRO_FULL_WIDTH_PX = 8064;

function getFileKind({ band, capture }: CardFile): keyof typeof WIDTHS_PX {
  if (band !== "rgb") return "band";
  return capture.isFullResolution ? "sampling" : "mapping";
}

/** Renders each file on the development server, from the simulated farm. */
export function createFarmPhotoSource(serverUrl: string): PhotoSource {
  const landscape = createLandscape();
  return {
    getByteCount: (file) => LISTED_BYTE_COUNTS[getFileKind(file)],
    async readFile(file) {
      const { modelId, position, homePoint, altitudeM, headingDeg, timeMillis } = file.capture;
      const widthPx =
        WIDTHS_PX[getFileKind(file)] ??
        (modelId === "mini-4-pro" ? MINI_4_PRO_FULL_WIDTH_PX : null);
      const parameters = {
        camera: modelId,
        band: file.band,
        ...position,
        altitudeM,
        takeoffElevationM: landscape.getElevationM(homePoint),
        yawDeg: headingDeg,
        timeMillis,
        ...(widthPx && { widthPx }),
      };
      const query = new URLSearchParams(
        Object.entries(parameters).map(([name, value]) => [name, String(value)]),
      );
      const response = await fetch(`${serverUrl}/dev/photo?${query}`);
      if (!response.ok) throw new Error(`GET /dev/photo returned status=${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
