import polyline from "@mapbox/polyline";

import { haversineKm } from "#domain";

import { ApiError } from "../../core/ApiError.js";
import { composeTrips, fastestTrip } from "./alternatives.js";
import { figuresOf } from "./figures.js";
import { LegFinder, legsOf } from "./legs.js";

// A house behind its garden is nearer than this.
const OFF_ROAD_M = 150;

/** The waypoints that lie well away from where the trip's legs start or end. */
function offRoadWaypoints(waypoints, legs, trip) {
  const gapsM = waypoints.map(() => 0);
  trip.forEach(({ points }, leg) => {
    if (points.length === 0) return;
    [points[0], points.at(-1)].forEach(([lat, lng], end) => {
      const waypoint = legs[leg][end];
      const gapM = Math.round(haversineKm(waypoints[waypoint], { lat, lng }) * 1000);
      gapsM[waypoint] = Math.max(gapsM[waypoint], gapM);
    });
  });
  return gapsM
    .map((distanceM, waypoint) => ({ waypoint, distanceM }))
    .filter(({ distanceM }) => distanceM > OFF_ROAD_M);
}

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
  return composeTrips(legOptions).map((trip) => ({
    ...toRouteOption(trip),
    offRoad: offRoadWaypoints(waypoints, legs, trip),
  }));
}
