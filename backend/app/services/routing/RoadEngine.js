import { existsSync } from "node:fs";

import PQueue from "p-queue";

import { ApiError } from "../../core/ApiError.js";
import { loadValhalla, tilesFolder, valhallaConfig } from "./valhalla.js";

// Engine calls run on Node's four pool threads. One stays free for files and the database.
export const ENGINE_THREADS = 3;

/** A place farther than this from a road is off the map. */
export const FARTHEST_ROAD_M = 500;

// The binding finds each thread's state by its Actor's address and never frees it. An Actor that
// was collected could pass its map on to the next one, so each is kept.
const actors = new Map();

const toLocation = ({ lat, lng }) => ({
  // The engine fails on the North Pole, which lies in no tile.
  lat: Math.min(lat, 89.9),
  lon: lng,
  search_cutoff: FARTHEST_ROAD_M,
  // No one is picked up on a ferry's line or in the tunnel under a town square.
  search_filter: { exclude_ferry: true, exclude_tunnel: true },
});

/** The engine's request for the ways to drive from one point to another. */
export const legRequest = (from, to) => ({
  costing: "auto",
  locations: [from, to].map(toLocation),
  alternates: 2,
  directions_type: "maneuvers",
});

/** Valhalla on one map. A call that is still waiting when its `signal` aborts never runs. */
export class RoadEngine {
  #actor;
  #calls = new PQueue({ concurrency: ENGINE_THREADS });

  constructor(actor) {
    this.#actor = actor;
  }

  /** Throws a 503 that says why, where there can be no routes. */
  static async open(mapDirectory) {
    if (!mapDirectory) {
      throw new ApiError(503, "no_map", "This server has no road map yet.");
    }
    const { Actor, problem } = await loadValhalla();
    if (problem) throw new ApiError(503, "routing_unavailable", problem);
    if (!existsSync(tilesFolder(mapDirectory))) {
      throw new ApiError(503, "routing_unavailable", "This server's map was built without roads.");
    }
    if (!actors.has(mapDirectory)) {
      actors.set(mapDirectory, new Actor(valhallaConfig(mapDirectory)));
    }
    return new RoadEngine(actors.get(mapDirectory));
  }

  // The queue's own `signal` option would free a thread's place while the engine still runs on it.
  #call(method, request, signal) {
    return this.#calls.add(() => {
      signal.throwIfAborted();
      return this.#actor[method](request);
    });
  }

  /** The engine's best trip between two points, then its alternatives. */
  async trips(from, to, signal) {
    const { trip, alternates = [] } = await this.#call("route", legRequest(from, to), signal);
    return [trip, ...alternates.map((alternate) => alternate.trip)];
  }

  /** Whether each point has a road within reach. */
  async nearRoad(points, signal) {
    const request = { costing: "auto", locations: points.map(toLocation) };
    const found = await this.#call("locate", request, signal);
    return found.map(({ edges }) => edges?.length > 0);
  }

  idle() {
    return this.#calls.onIdle();
  }
}
