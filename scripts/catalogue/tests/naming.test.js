import assert from "node:assert/strict";
import { test } from "node:test";

import { REASONS } from "../figures.js";
import { nameCar } from "../naming.js";

/** Each case is "MAKE|label|label", and the name or reason that it should get. */
function assertNames(cases, facts = {}) {
  for (const [row, expected] of Object.entries(cases)) {
    const [make, ...labels] = row.split("|");
    const named = nameCar({ make, labels, energyType: "petrol", source: "VCA", ...facts });
    assert.equal(named.dropped ?? `${named.make} ${named.model}`, expected, row);
  }
}

test("makes and models get one spelling, without years, bodies or trims", () => {
  assertNames({
    "SKODA|New Octavia Estate 2013|1.4 TSI SE": "Škoda Octavia",
    "LAMBORGHIN|URUS|URUS": "Lamborghini Urus",
    "NISSAN|XTrail Euro6, 2015|DIG-T 163": "Nissan X-Trail",
    "KIA|New cee'd SW|'2' 1.6": "Kia Ceed",
    "PEUGEOT|New 2008 SUV|1.2": "Peugeot 2008",
    "CITROEN|C3 Aircross SUV|110": "Citroën C3 Aircross",
    "MAZDA|Mazda3 5 door|2.0 SE": "Mazda 3",
    "MINI|MINI Hatchback R56|MINI Cooper S": "Mini Cooper S",
    "CHRYSLER JEEP|Renegade|1.0": "Jeep Renegade",
    "SEAT|CUPRA Formentor|V1": "Cupra Formentor",
    "PEUGEOT|509 SW|1.2": REASONS.unknownModel,
    "NOBODY|Golf|1.2": REASONS.unknownModel,
  });
});

test("fast versions stand apart, and trims named after them do not", () => {
  assertNames({
    "VOLKSWAGEN|Golf|2.0 TSI 300PS R": "Volkswagen Golf R",
    "VOLKSWAGEN|Golf|1.5 TSI R-Line": "Volkswagen Golf",
    "AUDI|A6 Avant|S6 4.0 TFSI": "Audi S6",
    "PORSCHE|Cayenne|Tiptronic S": "Porsche Cayenne",
    "LEXUS|RC|RC 200t F SPORT": "Lexus RC 200t",
  });
});

test("badges are kept where drivers use them", () => {
  assertNames({
    "B.M.W.|SERIE 3|320|320i Touring": "BMW 3 Series 320i",
    "BMW|228 xDrive Gran Coupe|2 Series": "BMW 2 Series 228i",
    "BMW|X3 Series F25|X3 xDrive20i 225/60 R17": "BMW X3 20i",
    "MERCEDES|CLASSE C|C 200|C 200 4MATIC": "Mercedes-Benz C-Class C200",
    "MERCEDES-BENZ|GLC Coupé Model Year 2020|AMG GLC 63 S": "Mercedes-Benz GLC 63 AMG",
  });
});

test("full hybrids say so, mild ones do not, and plug-ins among them are dropped", () => {
  const cases = {
    "TOYOTA|Yaris|Icon 1.5": "Toyota Yaris Hybrid",
    "FORD|Puma|1.0 EcoBoost Hybrid": "Ford Puma",
    "VOLVO|XC60|B5 AWD": "Volvo XC60",
    "VOLVO|XC60|T8 Twin Engine": REASONS.plugIn,
    "PORSCHE|Cayenne|S E-Hybrid": REASONS.plugIn,
  };
  assertNames(cases, { drive: "hybrid" });
  assertNames(
    { "Toyota|Prius Prime|Prius": "Toyota Prius Prime Plug-in Hybrid (fuel only)" },
    { drive: "plugIn", source: "EPA" },
  );
});

test("an electric version takes its own name", () => {
  assertNames({ "PEUGEOT|208|Electric 136": "Peugeot e-208" }, { energyType: "electric" });
});
