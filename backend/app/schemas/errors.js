import { z } from "zod";

const errorSchema = z.object({
  error: z.looseObject({ code: z.string(), message: z.string() }),
});

/** Response schemas for `{ status: "when it happens" }`. */
export const refusals = (reasons) =>
  Object.fromEntries(
    Object.entries(reasons).map(([status, reason]) => [status, errorSchema.describe(reason)]),
  );
