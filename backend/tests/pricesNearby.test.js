import assert from "node:assert/strict";
import { it } from "node:test";

import fc from "fast-check";

import { haversineKm } from "#domain";

import { importPrices } from "../app/services/prices/import.js";
import { spanishPriceFile } from "./support/priceFiles.js";
import { describeOnEachDatabase, spawnBackend } from "./support/server.js";

const MADRID = { lat: 40.42, lng: -3.7 };
const DAY_MS = 24 * 60 * 60 * 1000;
const NEAR = { name: "Near", lat: 40.43, lng: -3.7, petrol: "1.679", diesel: "1.509" };
const FAR = { name: "Far", lat: 40.52, lng: -3.7, petrol: "1.005" };

describeOnEachDatabase("GET /prices/nearby", (backend) => {
  const load = (stations, options) =>
    importPrices(backend.db, "es", [Buffer.from(spanishPriceFile(stations, options))]);
  const ask = (query, headers) =>
    backend.server.inject({
      url: "/prices/nearby",
      query: { ...MADRID, fuel: "petrol", ...query },
      headers,
    });
  async function answer(query) {
    const response = await ask(query);
    assert.equal(response.statusCode, 200);
    return [response.headers["price-coverage"], ...response.json().map(({ name }) => name)];
  }

  it("is unsupported before anything is imported", async () => {
    assert.deepEqual(await answer(), ["unsupported"]);
  });

  it("lists the published prices, nearest first", async (t) => {
    const publishedAt = Date.parse("2026-07-01T10:00:00Z");
    t.mock.method(Date, "now", () => publishedAt + DAY_MS);
    await load([FAR, NEAR], { publishedAt });

    const response = await ask();
    const shared = { currency: "EUR", updatedAt: "2026-07-01T10:00:00.000Z", source: "MITECO" };
    assert.deepEqual(response.json(), [
      { name: "Near", price: 1.679, distanceKm: 1.11, ...shared },
      { name: "Far", price: 1.005, distanceKm: 11.12, ...shared },
    ]);
    assert.equal(response.headers["price-coverage"], "supported");
    assert.equal(response.headers["cache-control"], "no-store");
  });

  it("tells a fuel without prices from a place without coverage", async () => {
    await load([FAR, NEAR]);
    assert.deepEqual(await answer({ fuel: "diesel" }), ["supported", "Near"]);
    assert.deepEqual(await answer({ fuel: "lpg" }), ["stale"]);
    assert.deepEqual(await answer({ lat: 40.78 }), ["supported", "Far"]);
    for (const [lat, lng] of [
      [40.8, -3.7],
      [57.7, 11.97],
      [90, 180],
      [-90, -180],
      [1e-7, 0],
    ]) {
      assert.deepEqual(await answer({ lat, lng }), ["unsupported"]);
    }
  });

  it("offers a price from its publication until it is 14 days old", async (t) => {
    const publishedAt = Date.parse("2026-07-01T10:00:00Z");
    let now = publishedAt - 1000;
    t.mock.method(Date, "now", () => now);
    await load([NEAR], { publishedAt });

    assert.deepEqual(await answer(), ["stale"]);
    now = publishedAt + 14 * DAY_MS;
    assert.deepEqual(await answer(), ["supported", "Near"]);
    now += 1;
    assert.deepEqual(await answer(), ["stale"]);
  });

  it("finds the same 20 stations as measuring to every one", async () => {
    // A spiral: dense in the middle and sparse at the edge.
    const stations = Array.from({ length: 300 }, (_, index) => ({
      name: `Station ${index}`,
      lat: Number((MADRID.lat + (0.002 + index ** 2 / 1e5) * Math.sin(index)).toFixed(6)),
      lng: Number((MADRID.lng + (0.002 + index ** 2 / 1e5) * Math.cos(index)).toFixed(6)),
      petrol: "1.6",
    }));
    assert.equal((await load(stations)).stations, 300);

    const offset = fc.integer({ min: -100, max: 100 }).map((step) => (step / 100) ** 3);
    const property = fc.asyncProperty(offset, offset, async (north, east) => {
      const position = { lat: MADRID.lat + north, lng: MADRID.lng + east };
      const expected = stations
        .map((station) => ({ name: station.name, km: haversineKm(position, station) }))
        .filter(({ km }) => km <= 30)
        .sort((first, second) => first.km - second.km)
        .slice(0, 20);
      assert.deepEqual(
        (await answer(position)).slice(1),
        expected.map(({ name }) => name),
      );
    });
    await fc.assert(property, { seed: 5, numRuns: 100 });
  });

  it("refuses a bad position or fuel", async () => {
    const queries = [
      ...["", " ", "abc", "90.1", "NaN", "0x10", "40,42", ["40", "41"]].map((lat) => ({ lat })),
      ...["181", "-Infinity"].map((lng) => ({ lng })),
      ...["", "electric", "petrol_at"].map((fuel) => ({ fuel })),
    ];
    for (const query of queries) {
      const response = await ask(query);
      assert.equal(response.statusCode, 400, JSON.stringify(query));
      assert.match(response.json().error.message, new RegExp(Object.keys(query)[0]));
      assert.equal(response.headers["cache-control"], "no-store");
    }
    assert.equal((await backend.server.inject("/prices/nearby")).statusCode, 400);
  });

  it("lets a page on another origin read the coverage", async () => {
    const { headers } = await ask({}, { origin: "http://localhost:8081" });
    assert.match(headers["access-control-expose-headers"], /price-coverage/i);
  });

  it("keeps the position out of the log, even when the query fails", async (t) => {
    const running = await spawnBackend(backend.settings);
    t.after(() => running.stop());
    const statusOf = async (fuel) =>
      (await fetch(`${running.url}/prices/nearby?lat=40.4213&lng=-3.7149&fuel=${fuel}`)).status;

    assert.equal(await statusOf("petrol"), 200);
    assert.equal(await statusOf("coal"), 400);
    await backend.db.schema.renameTable("fuel_stations", "away");
    t.after(() => backend.db.schema.renameTable("away", "fuel_stations"));
    assert.equal(await statusOf("petrol"), 500);
    await running.stop();
    assert.doesNotMatch(running.output(), /40\.[34]\d{3}|-3\.[67]\d{3}/);
  });
});
