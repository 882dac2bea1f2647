import { z } from "zod";

/** The body of every error response. */
export const errorResponseSchema = z.object({
  code: z.string(),
  /** For developers and logs. */
  message: z.string(),
  /** For display, where the server knows a more useful text than the status code implies. */
  userMessage: z.string().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
