import { z } from "zod";

/** Unlike `z.coerce.number()`, rejects an empty query parameter instead of reading it as 0. */
function createDegreesParameterSchema(limitDeg: number): z.ZodType<number, string> {
  return z.string().trim().min(1).transform(Number).pipe(z.number().min(-limitDeg).max(limitDeg));
}

/** Limited to the extent of Web Mercator, like field boundaries. */
export const latitudeParameterSchema = createDegreesParameterSchema(85.05);
export const longitudeParameterSchema = createDegreesParameterSchema(180);
