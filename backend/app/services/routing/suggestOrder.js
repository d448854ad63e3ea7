import { ApiError } from "../../core/ApiError.js";
import { fastestTrip } from "./alternatives.js";
import { figuresOf, roundKm, roundMinutes } from "./figures.js";
import { LegFinder, legsOf } from "./legs.js";

// The distance table only ranks orders: its routes are not always those that a plan takes, and it
// counts ferries. So this many of its best are routed in full.
const ORDERS_ROUTED = 6;
// The app shows distances to a tenth.
const LEAST_SAVING_KM = 0.1;

/** The `count` shortest orders by the distance table, with both ends fixed. There are at most 8!. */
export function shortestOrders(table, count) {
  const last = table.length - 1;
  const best = [];
  const order = [0];
  const extend = (km) => {
    const limit = best[count - 1]?.km ?? Infinity;
    const from = order.at(-1);
    if (km >= limit) return;
    if (order.length === last) {
      const total = km + table[from][last];
      if (total >= limit) return;
      best.push({ km: total, order: [...order, last] });
      best.sort((first, second) => first.km - second.km).splice(count);
      return;
    }
    for (let stop = 1; stop < last; stop++) {
      if (order.includes(stop)) continue;
      order.push(stop);
      extend(km + table[from][stop]);
      order.pop();
    }
  };
  extend(0);
  return best.map((found) => found.order);
}

/** A shorter order for the stops, and what it saves on the fastest route; else the given order. */
export async function suggestOrder(engine, { waypoints, roundTrip }, signal) {
  const finder = new LegFinder(engine, waypoints, signal);
  const measure = async (order) => ({
    order,
    ...figuresOf(fastestTrip(await finder.find(legsOf(order, roundTrip)))),
  });
  const skipUnroutable = (error) => {
    if (!(error instanceof ApiError)) throw error;
    return { distanceKm: Infinity, ferryKm: 0 };
  };

  const given = await measure([...waypoints.keys()]);
  const unchanged = { order: given.order, savedKm: 0, savedMin: 0 };
  const stops = waypoints.length - 2;
  if (stops < 2 || given.distanceKm === 0) return unchanged;

  const orders = shortestOrders(await engine.distances(waypoints, signal), ORDERS_ROUTED);
  const measured = await Promise.all(orders.map((order) => measure(order).catch(skipUnroutable)));
  // Driving less by sailing further is no shorter trip.
  const [best] = [given, ...measured]
    .filter((trip) => trip.distanceKm + trip.ferryKm <= given.distanceKm + given.ferryKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const savedKm = roundKm(given.distanceKm - best.distanceKm);
  if (savedKm < LEAST_SAVING_KM) return unchanged;
  return {
    order: best.order,
    savedKm,
    savedMin: roundMinutes(given.durationMin - best.durationMin),
  };
}
