import { haversineKm } from "#domain";

import { fastestTrip } from "./alternatives.js";
import { figuresOf, roundKm, roundMinutes } from "./figures.js";
import { LegFinder, legsOf } from "./legs.js";
import { shortestOrder } from "./shortestOrder.js";

// The app shows distances to a tenth.
const LEAST_SAVING_KM = 0.1;

/**
 * No road is shorter than the straight line. So this starts from straight lines, routes only the
 * legs of the order that looks best, and repeats until that order's legs are all real. The engine's
 * own distance table would take other roads than a plan does, and far more memory.
 */
async function findShortestOrder(waypoints, finder) {
  const table = waypoints.map((from) => waypoints.map((to) => haversineKm(from, to)));
  const routed = new Set();
  for (;;) {
    const order = shortestOrder(table);
    const guessed = legsOf(order).filter((leg) => !routed.has(leg.join()));
    if (guessed.length === 0) return order;
    await Promise.all(
      guessed.map(async ([from, to]) => {
        table[from][to] = await finder.lengthOf([from, to]);
        routed.add([from, to].join());
      }),
    );
  }
}

/** A shorter order for the stops, and what it saves on the fastest route; else the given order. */
export async function suggestOrder(engine, { waypoints, roundTrip }, signal) {
  const finder = new LegFinder(engine, waypoints, signal);
  const measure = async (order) =>
    figuresOf(fastestTrip(await finder.find(legsOf(order, roundTrip))));

  const given = [...waypoints.keys()];
  const before = await measure(given);
  const order = await findShortestOrder(waypoints, finder);
  const after = await measure(order);

  const savedKm = roundKm(before.distanceKm - after.distanceKm);
  if (savedKm < LEAST_SAVING_KM) return { order: given, savedKm: 0, savedMin: 0 };
  return { order, savedKm, savedMin: roundMinutes(before.durationMin - after.durationMin) };
}
