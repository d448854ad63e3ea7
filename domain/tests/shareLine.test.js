import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { decodeLine, encodeLine, haversineKm, publicPolyline, trimLineEnds } from "../index.js";

const HOME = { lat: 57.7, lng: 11.97 };

/** Points given as kilometres east and north of `origin`. */
function around(origin, offsets) {
  return offsets.map(([east, north]) => {
    const lng = origin.lng + east / (111.195 * Math.cos((origin.lat * Math.PI) / 180));
    return { lat: origin.lat + north / 111.195, lng: ((lng + 540) % 360) - 180 };
  });
}

/** Reads "0,0 5,0" as offsets from home. */
function route(text) {
  const offsets = text.split(" ").map((pair) => pair.split(",").map(Number));
  return around(HOME, offsets);
}

function assertSameLine(actual, expected) {
  assert.equal(actual.length, expected.length);
  actual.forEach((point, index) => assert.ok(haversineKm(point, expected[index]) < 0.005));
}

test("cuts inside a long first and last segment", () => {
  assertSameLine(trimLineEnds(route("0,0 0,5")), route("0,0.3 0,4.7"));
});

test("measures from the door in a straight line, not along the road", () => {
  const winding = route("0,0 0.2,0 0.2,0.1 0,0.1 0,5");
  assertSameLine(trimLineEnds(winding), route("0,0.3 0,4.7"));
});

test("keeps the loop of a round trip", () => {
  assertSameLine(trimLineEnds(route("0,0 3,0 3,3 0,3 0,0")), route("0.3,0 3,0 3,3 0,3 0,0.3"));
});

test("hides a turn that comes back past the door", () => {
  assertSameLine(trimLineEnds(route("0,0 0,-0.5 0,5")), route("0,0.3 0,4.7"));
});

test("keeps both halves of a journey that passes home on the way", () => {
  assertSameLine(trimLineEnds(route("0,0 0,-9 0,5")), route("0,-0.3 0,-9 0,4.7"));
});

test("a missing or short route gives nothing to upload", () => {
  const short = ["0,0", "0,0 0,0", "0,0 0,0.55", "0,0 0.2,0 0.2,0.2 0,0.2 0,0"];
  for (const encoded of [null, undefined, "", ...short.map((text) => encodeLine(route(text)))]) {
    assert.equal(publicPolyline(encoded), null);
  }
});

test("a long route is reduced to a few hundred points", () => {
  const offsets = Array.from({ length: 40_000 }, (_, step) => [step / 50, Math.sin(step / 90)]);
  const points = around(HOME, offsets);
  const outline = decodeLine(publicPolyline(encodeLine(points)));
  assert.ok(outline.length > 50 && outline.length <= 300, `${outline.length} points`);
  assert.ok(haversineKm(outline[0], points[0]) < 0.31);
});

test("no uploaded line starts or ends within 300 m of either end", () => {
  const origin = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lng: fc.constantFrom(-122.4, 0, 11.97, 179.995),
  });
  const metres = fc.integer({ min: -400, max: 400 });
  const steps = fc.array(fc.tuple(metres, metres), { minLength: 2, maxLength: 500, size: "max" });
  const property = fc.property(origin, steps, (start, moves) => {
    let [east, north] = [0, 0];
    const offsets = moves.map(([x, y]) => [(east += x / 1000), (north += y / 1000)]);
    const encoded = encodeLine(around(start, offsets));
    const points = decodeLine(encoded);
    const outline = decodeLine(publicPolyline(encoded) ?? "");
    const gap = (point) =>
      Math.min(haversineKm(point, points[0]), haversineKm(point, points.at(-1)));

    if (outline.length === 0) return points.every((point) => gap(point) < 0.31);
    return gap(outline[0]) >= 0.3 && gap(outline.at(-1)) >= 0.3;
  });
  fc.assert(property, { seed: 17, numRuns: 300 });
});
