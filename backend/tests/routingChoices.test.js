import assert from "node:assert/strict";
import { describe, it } from "node:test";

import fc from "fast-check";

import { composeTrips } from "../app/services/routing/alternatives.js";
import { shortestOrder } from "../app/services/routing/shortestOrder.js";

/** A leg option along a road of its own, named by its `lng`. */
const way = (lng, distanceKm, minutes) => ({
  distanceKm,
  seconds: minutes * 60,
  points: [
    [0, lng],
    [distanceKm / 111.2, lng],
  ],
});

const permutations = (items) =>
  items.length === 0
    ? [[]]
    : items.flatMap((item, index) =>
        permutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
      );

describe("composing whole trips", () => {
  it("offers no alternative that differs only in a corner of the trip", () => {
    const [long, short, detour] = [way(1, 100, 60), way(2, 2, 3), way(3, 2.5, 4)];
    assert.deepEqual(composeTrips([[long], [short, detour]]), [[long, short]]);
  });

  it("offers no alternative that takes far longer", () => {
    const [quick, slow] = [way(1, 10, 10), way(2, 9, 16)];
    assert.deepEqual(composeTrips([[quick, slow]]), [[quick]]);
  });

  it("includes the shortest trip, though others are quicker", () => {
    const first = [way(1, 30, 20), way(2, 31, 21), way(3, 22, 26)];
    const second = [way(4, 30, 20), way(5, 32, 22), way(6, 24, 27)];
    assert.deepEqual(composeTrips([first, second]), [
      [first[0], second[0]],
      [first[1], second[0]],
      [first[2], second[2]],
    ]);
  });
});

describe("the shortest order", () => {
  it("is as short as the best of all orders", () => {
    const km = fc.oneof({ arbitrary: fc.nat(50), weight: 9 }, fc.constant(Infinity));
    const tables = fc.integer({ min: 2, max: 7 }).chain((size) => {
      const exactly = { minLength: size, maxLength: size };
      return fc.array(fc.array(km, exactly), exactly);
    });
    const property = fc.property(tables, (table) => {
      const lengthOf = (order) =>
        order.slice(1).reduce((sum, to, index) => sum + table[order[index]][to], 0);
      const points = [...table.keys()];
      const least = Math.min(
        ...permutations(points.slice(1, -1)).map((stops) => lengthOf([0, ...stops, points.at(-1)])),
      );
      fc.pre(least < Infinity);
      const order = shortestOrder(table);
      assert.deepEqual([order.toSorted(), lengthOf(order)], [points, least]);
    });
    fc.assert(property, { seed: 3, numRuns: 200 });
  });
});
