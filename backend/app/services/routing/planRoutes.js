import polyline from "@mapbox/polyline";

import { ApiError } from "../../core/ApiError.js";
import { composeTrips, fastestTrip } from "./alternatives.js";
import { figuresOf } from "./figures.js";
import { LegFinder, legsOf } from "./legs.js";

const toRouteOption = (legs) => ({
  polyline: polyline.encode([].concat(...legs.map(({ points }) => points))),
  ...figuresOf(legs),
  hasToll: legs.some(({ hasToll }) => hasToll),
  legs: legs.map((leg) => figuresOf([leg])),
});

/** Up to three ways to drive through the waypoints in their order, fastest first. */
export async function planRoutes(engine, { waypoints, roundTrip }, signal) {
  const legs = legsOf([...waypoints.keys()], roundTrip);
  const legOptions = await new LegFinder(engine, waypoints, signal).find(legs);

  const { distanceKm, ferryKm } = figuresOf(fastestTrip(legOptions));
  if (distanceKm + ferryKm === 0) {
    const message = "The waypoints are all the same place, so there is nothing to drive.";
    throw new ApiError(422, "same_place", message);
  }
  return composeTrips(legOptions).map(toRouteOption);
}
