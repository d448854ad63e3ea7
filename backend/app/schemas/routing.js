import { z } from "zod";

import { MAX_WAYPOINTS, pointSchema } from "#domain";

export const tripSchema = z.object({
  waypoints: z
    .array(pointSchema)
    .min(2, "A trip needs a start and a destination.")
    .max(MAX_WAYPOINTS, `A trip has at most ${MAX_WAYPOINTS} waypoints.`),
  roundTrip: z
    .boolean()
    .default(false)
    .describe("Adds the way from the last waypoint straight back to the first."),
});

const figuresSchema = z.object({
  distanceKm: z.number().describe("Driven distance, with ferries left out."),
  durationMin: z.number().describe("Travel time, with ferries."),
  ferryKm: z.number(),
});

export const routeOptionsSchema = z.array(
  figuresSchema.extend({
    polyline: z.string().describe("An encoded polyline at precision 5."),
    hasToll: z.boolean(),
    legs: z.array(figuresSchema),
    offRoad: z
      .array(z.object({ waypoint: z.int(), distanceM: z.int() }))
      .describe("Waypoints that lie well away from where the route passes them."),
  }),
);

export const suggestedOrderSchema = z.object({
  order: z.array(z.int()).describe("Waypoint indexes. The first and last stay in place."),
  savedKm: z.number().describe("0 when no shorter order was found."),
  savedMin: z.number().describe("Negative when the shorter order is slower."),
});
