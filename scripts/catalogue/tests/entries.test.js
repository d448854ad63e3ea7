import assert from "node:assert/strict";
import { test } from "node:test";

import { toEntries } from "../entries.js";

const CAR = { make: "Škoda", model: "Fabia", energyType: "petrol", source: "VCA", cycle: "NEDC" };

const reading = (year, consumption, facts) => ({ ...CAR, years: [year], consumption, ...facts });
const summarise = (...readings) =>
  toEntries(readings).map((entry) => `${entry.source} ${entry.years} ${entry.consumption}`);

test("an entry's figure is a real row's, never an average", () => {
  const readings = [9, 5, 5.4, 6].map((figure) => reading(2015, figure));
  assert.deepEqual(toEntries(readings), [
    { ref: "skoda-fabia-petrol-nedc-2015", ...CAR, years: "2015", consumption: 5.4 },
  ]);
});

test("years are parted where the figure really changes, or the car was off sale", () => {
  const readings = [6.1, 6, 5.9, 4.8, 4.7].map((figure, place) => reading(2012 + place, figure));
  assert.deepEqual(summarise(...readings), ["VCA 2012–2014 6", "VCA 2015–2016 4.7"]);
  assert.deepEqual(summarise(reading(2012, 5), reading(2018, 5)), ["VCA 2012 5", "VCA 2018 5"]);
});

test("cycles are never mixed", () => {
  assert.deepEqual(summarise(reading(2018, 5), reading(2019, 5.1, { cycle: "WLTP" })), [
    "VCA 2018 5",
    "VCA 2019 5.1",
  ]);
});

test("ADEME fills only what the VCA lacks", () => {
  const ademe = reading(2022, 5.6, { source: "ADEME", cycle: "WLTP", years: [2022, 2023] });
  const vca = (year) => reading(year, 5.5, { cycle: "WLTP" });
  assert.deepEqual(summarise(ademe, vca(2022)), ["VCA 2022 5.5"]);
  assert.deepEqual(summarise(ademe, vca(2019)), ["VCA 2019 5.5", "ADEME 2022–2023 5.6"]);
});
