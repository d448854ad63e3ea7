import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { ENERGY_TYPES, convertConsumption, readConsumption } from "../index.js";

const entries = JSON.parse(
  readFileSync(new URL("../../frontend/assets/catalogue.json", import.meta.url), "utf8"),
);

const CYCLES = { EPA: ["EPA"], VCA: ["NEDC", "WLTP"], ADEME: ["WLTP"] };
const FIELDS = ["ref", "make", "model", "years", "energyType", "consumption", "source", "cycle"];

const refsWhere = (isFaulty) => entries.filter(isFaulty).map(({ ref }) => ref);
const carOf = ({ make, model, energyType }) => `${make}|${model}|${energyType}`;
const yearsOf = ({ years }) => [years.slice(0, 4), years.slice(-4)].map(Number);

test("every entry has the agreed shape and its own ref", () => {
  for (const entry of entries) {
    assert.deepEqual(Object.keys(entry), FIELDS);
    assert.match(entry.ref, /^[a-z0-9]+(-[a-z0-9]+)*$/);
    assert.match(entry.years, /^20[12]\d(–20[12]\d)?$/);
    assert.ok(ENERGY_TYPES.includes(entry.energyType), entry.ref);
    assert.ok(CYCLES[entry.source].includes(entry.cycle), entry.ref);
  }
  assert.equal(new Set(entries.map(({ ref }) => ref)).size, entries.length);
});

test("there are at least 2,000 cars, of every energy type", () => {
  assert.ok(new Set(entries.map(carOf)).size >= 2000);
  assert.deepEqual(new Set(entries.map((entry) => entry.energyType)), new Set(ENERGY_TYPES));
});

test("the app accepts every figure as a consumption", () => {
  for (const { consumption, energyType } of entries) {
    readConsumption(consumption.toFixed(4), energyType === "electric" ? "KWH100" : "L100");
  }
});

test("no figure is a weighted plug-in figure, or mpg in the litres column", () => {
  const isOdd = ({ energyType, consumption }) =>
    energyType === "electric"
      ? consumption < 10 || consumption > 50
      : consumption < 3 || consumption > 30;
  assert.deepEqual(refsWhere(isOdd), []);
  assert.deepEqual(
    refsWhere(({ model, source }) => /plug-in/i.test(model) && source !== "EPA"),
    [],
  );
});

test("an EPA figure comes back as the whole mpg on the car's label", () => {
  const mpgOf = ({ consumption }) =>
    convertConsumption({ value: String(consumption), unit: "L100" }, "MPG_US").value;
  const burnsFuel = (entry) => entry.source === "EPA" && entry.energyType !== "electric";
  assert.deepEqual(
    refsWhere((entry) => burnsFuel(entry) && mpgOf(entry).includes(".")),
    [],
  );
});

test("each make and model has one spelling", () => {
  for (const nameOf of [({ make }) => make, ({ make, model }) => `${make} ${model}`]) {
    const spellings = [...new Set(entries.map(nameOf))];
    const squashed = spellings.map((name) =>
      name
        .normalize("NFD")
        .toLowerCase()
        .replace(/[^a-z0-9+]/g, ""),
    );
    assert.deepEqual(
      spellings.filter((name, place) => squashed.indexOf(squashed[place]) !== place),
      [],
    );
  }
});

test("names carry no model year, engine or gearbox", () => {
  const debris = /\bMY\s?\d|\b20[12]\d\b|\d\.\d|\b(new|euro ?\d|door|auto|manual|[2a4f]wd|tdi)\b/i;
  assert.deepEqual(
    refsWhere(({ model }) => debris.test(model)),
    [],
  );
});

test("a car's entries on one cycle never share a year", () => {
  const seen = new Set();
  for (const entry of entries) {
    const [first, last] = yearsOf(entry);
    assert.ok(first >= 2010 && first <= last, entry.ref);
    for (let year = first; year <= last; year += 1) {
      const key = `${carOf(entry)}|${entry.cycle}|${year}`;
      assert.ok(!seen.has(key), key);
      seen.add(key);
    }
  }
});
