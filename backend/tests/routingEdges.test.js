import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { road, runAddMap, writeExtract } from "./support/extracts.js";
import { copyOf, sampleDataDir } from "./support/maps.js";
import { assertNear, at, backendOn } from "./support/routing.js";

// A line due north, where 0.01° is 1.11 km: road, ferry, road, car train, one-way road.
const north = (step) => at(10.1 + step / 100, 20.1);
const NODES = {
  ...Object.fromEntries([0, 1, 2, 3, 4, 5].map((step) => [step + 1, north(step)])),
  7: at(-40.1, 150.1),
  8: at(-40.11, 150.1),
};
const WAYS = [
  road(1, [1, 2], { toll: "yes" }),
  { id: 2, nodes: [2, 3], tags: { route: "ferry", motorcar: "yes" } },
  road(3, [3, 4]),
  { id: 4, nodes: [4, 5], tags: { route: "shuttle_train", motorcar: "yes" } },
  road(5, [5, 6], { oneway: "yes" }),
  road(6, [7, 8]),
];

describe("routes on a made-up map", () => {
  const backend = backendOn(async () => {
    const dataDir = copyOf(await sampleDataDir());
    const { code, output } = await runAddMap(dataDir, [writeExtract("line.osm.pbf", NODES, WAYS)]);
    assert.equal(code, 0, output);
    return dataDir;
  });

  it("burns no fuel on a ferry or a car train", async () => {
    const [only, ...others] = await backend.routes([north(0), north(5)]);
    assertNear(only.distanceKm, 3.34, 0.02);
    assertNear(only.ferryKm, 2.22, 0.02);
    assert.deepEqual([only.hasToll, others], [true, []]);
  });

  it("names the start when there is no way home", async () => {
    const refusal = await backend.refusal([north(0), north(5)], { roundTrip: true });
    assert.deepEqual(refusal, [422, "no_route", 0]);
  });

  it("refuses a leg that is too long", async () => {
    assert.deepEqual(await backend.refusal([north(0), NODES[7]]), [422, "too_far", 1]);
  });

  it("says how far a waypoint lies from the road", async () => {
    const [{ offRoad }] = await backend.routes([north(-0.3), north(0.5)]);
    assert.deepEqual(
      offRoad.map(({ waypoint }) => waypoint),
      [0],
    );
    assertNear(offRoad[0].distanceM, 334, 3);
  });

  it("refuses a place well past the end of the road", async () => {
    assert.deepEqual(await backend.refusal([north(0), north(5.7)]), [422, "off_map", 1]);
  });

  it("suggests no order that cannot be driven", async () => {
    const waypoints = [north(0), north(2.8), north(0.5), north(4.3), north(4.6), north(5)];
    assert.deepEqual((await backend.order(waypoints)).order, [0, 2, 1, 3, 4, 5]);
  });
});
