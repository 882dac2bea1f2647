import { BOUNDARY_ERROR_MESSAGES, findBoundaryError } from "@cropmap/geo";
import { z } from "zod";

export const idSchema = z.uuid();

/** UTC instant in the format of `Date.prototype.toISOString`. */
export const timestampSchema = z.iso.datetime();

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
export const latLngSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export const boundsSchema = z.tuple([
  longitudeSchema,
  latitudeSchema,
  longitudeSchema,
  latitudeSchema,
]);

const positionSchema = z.array(z.number()).length(2);

const ringSchema = z
  .array(positionSchema)
  .refine((ring) => String(ring.at(0)) === String(ring.at(-1)), "Ring is not closed");

export const lineStringSchema = z.object({
  type: z.literal("LineString"),
  coordinates: z.array(positionSchema).min(2),
});

export const polygonSchema = z.object({
  type: z.literal("Polygon"),
  coordinates: z.array(ringSchema).min(1),
});

export const boundarySchema = polygonSchema.superRefine((polygon, context) => {
  const error = findBoundaryError(polygon);
  if (error) context.addIssue({ code: "custom", message: BOUNDARY_ERROR_MESSAGES[error] });
});
