import polyline from "@mapbox/polyline";

import { haversineKm } from "#domain";

import { ApiError } from "../../core/ApiError.js";
import { FARTHEST_ROAD_M } from "./RoadEngine.js";
import { LONGEST_LEG_KM } from "./valhalla.js";

const ENGINE_SHAPE_PRECISION = 6;
const SAME_PLACE_KM = 0.001;

const TOO_FAR = 154;
const UNCONNECTED = 170;
const NO_ROAD_NEAR = 171;
const NO_PATH = 442;
const isNoWay = ({ code }) => [TOO_FAR, UNCONNECTED, NO_ROAD_NEAR, NO_PATH].includes(code);

const STANDING_STILL = { distanceKm: 0, ferryKm: 0, seconds: 0, hasToll: false, points: [] };

function toLegOption({ summary, legs: [{ shape, maneuvers }] }) {
  const ferryKm = maneuvers
    .filter(({ ferry }) => ferry)
    .reduce((sum, { length }) => sum + length, 0);
  let points;
  return {
    distanceKm: Math.max(0, summary.length - ferryKm),
    ferryKm,
    seconds: summary.time,
    hasToll: summary.has_toll,
    // Decoded on first use, since a suggested order needs only the figures.
    get points() {
      return (points ??= polyline.decode(shape, ENGINE_SHAPE_PRECISION));
    },
  };
}

/** The waypoint indexes `[from, to]` of each leg, when they are visited in `order`. */
export function legsOf(order, roundTrip) {
  const visits = roundTrip ? [...order, order[0]] : order;
  return visits.slice(1).map((to, index) => [visits[index], to]);
}

/** Routes legs between one trip's waypoints, each leg only once. */
export class LegFinder {
  #engine;
  #waypoints;
  #signal;
  #found = new Map();

  constructor(engine, waypoints, signal) {
    this.#engine = engine;
    this.#waypoints = waypoints;
    this.#signal = signal;
  }

  /** Each leg's options, fastest first. Throws a 422 that names the waypoint at fault. */
  async find(legs) {
    const results = await Promise.allSettled(legs.map((leg) => this.#optionsOf(leg)));
    const failed = results.findIndex(({ status }) => status === "rejected");
    if (failed >= 0) throw await this.#explain(results[failed].reason, legs[failed]);
    return results.map(({ value }) => value);
  }

  /** The kilometres of a leg's fastest option, ferries included; Infinity where there is no way. */
  async lengthOf(leg) {
    try {
      const [{ distanceKm, ferryKm }] = await this.#optionsOf(leg);
      return distanceKm + ferryKm;
    } catch (error) {
      if (isNoWay(error)) return Infinity;
      throw error;
    }
  }

  #optionsOf(leg) {
    const [from, to] = leg.map((index) => this.#waypoints[index]);
    const key = [from.lat, from.lng, to.lat, to.lng].join();
    if (!this.#found.has(key)) this.#found.set(key, this.#route(from, to));
    return this.#found.get(key);
  }

  async #route(from, to) {
    if (haversineKm(from, to) < SAME_PLACE_KM) return [STANDING_STILL];
    const trips = await this.#engine.trips(from, to, this.#signal);
    return trips.map(toLegOption).sort((first, second) => first.seconds - second.seconds);
  }

  async #explain(error, [from, to]) {
    if (!isNoWay(error)) return error;

    // The engine does not say which place it could not use.
    const offMap = (await this.#engine.nearRoad(this.#waypoints, this.#signal)).indexOf(false);
    if (offMap >= 0) {
      const message = `The map has no road within ${FARTHEST_ROAD_M} m of waypoint ${offMap + 1}.`;
      return new ApiError(422, "off_map", message, { waypoint: offMap });
    }
    const ends = `waypoint ${from + 1} to waypoint ${to + 1}`;
    const [code, message] =
      error.code === TOO_FAR
        ? ["too_far", `It is over ${LONGEST_LEG_KM} km from ${ends}. Add a stop between them.`]
        : ["no_route", `No road on the map leads from ${ends}.`];
    return new ApiError(422, code, message, { waypoint: to });
  }
}
