import { z } from "zod";

const MAX_MERCATOR_LATITUDE = 85;
const MAX_WIDTH_PX = 8192;

/** Unlike `z.coerce.number()`, rejects an empty parameter. */
function createNumberParameter(min: number, max: number): z.ZodType<number, string> {
  return z.string().min(1).pipe(z.coerce.number<string>().min(min).max(max));
}

export const photoQuerySchema = z
  .object({
    camera: z.enum(["mini-3", "mini-4-pro", "mavic-3e", "mavic-3m"]),
    band: z.enum(["rgb", "red", "nir"]).default("rgb"),
    lat: createNumberParameter(-MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE),
    lng: createNumberParameter(-180, 180),
    /** Height above the takeoff point. */
    altitudeM: createNumberParameter(-500, 1500),
    /** Defaults to the terrain under the photo. */
    takeoffElevationM: createNumberParameter(0, 1000).optional(),
    yawDeg: createNumberParameter(-360, 360),
    timeMillis: createNumberParameter(0, Date.UTC(9999, 0)),
    /** Defaults to the full sensor. */
    widthPx: createNumberParameter(16, MAX_WIDTH_PX).pipe(z.int()).optional(),
  })
  .refine(({ camera, band }) => band === "rgb" || camera === "mavic-3m", {
    path: ["band"],
    error: "Bands red and nir require camera=mavic-3m",
  });

export type PhotoQuery = z.output<typeof photoQuerySchema>;
