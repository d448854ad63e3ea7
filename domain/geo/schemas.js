import { z } from "zod";

import { LIMITS } from "../limits.js";

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** A start, the stops and a destination. */
export const MAX_WAYPOINTS = LIMITS.stops + 2;
