import { InputError } from "#domain";

import { REASONS, faultIn, fuelOfBiFuelRow } from "../figures.js";
import { figureIn, readTable } from "../table.js";

const FIRST_WLTP_YEAR = 2019;
const FIRST_UTF8_YEAR = 2025;

const CAR_COLUMNS = {
  make: ["Manufacturer"],
  model: ["Model"],
  description: ["Description"],
  fuel: ["Fuel Type"],
};
const ELECTRIC_COLUMNS = {
  whPerKm: ["wh/km"],
  milesPerKwh: ["Electric energy consumption Miles/kWh", "Electrical energy consumption miles/kWh"],
};
const NEDC_LAYOUT = {
  columns: {
    ...CAR_COLUMNS,
    litres: ["Metric Combined"],
    mpg: ["Imperial Combined"],
    co2: ["CO2 g/km"],
  },
  // The 2012 tables list no electric cars.
  optionalColumns: ELECTRIC_COLUMNS,
};
const WLTP_LAYOUT = {
  columns: {
    ...CAR_COLUMNS,
    ...ELECTRIC_COLUMNS,
    scheme: ["Testing Scheme"],
    litres: ["WLTP Metric Combined"],
    mpg: ["WLTP Imperial Combined"],
    co2: ["WLTP CO2", "WLTP CO2 g/km"],
  },
  optionalColumns: { powertrain: ["Powertrain"] },
};

/** "Petrol / E85" rows give the figure on petrol. */
function energyTypeOf({ fuel, litres, co2 }) {
  if (/lpg/i.test(fuel)) return fuelOfBiFuelRow(figureIn(litres), figureIn(co2));
  if (/petrol/i.test(fuel)) return "petrol";
  if (/diesel/i.test(fuel)) return "diesel";
  if (/electricity/i.test(fuel)) return "electric";
}

function figuresOf(row, energyType) {
  const [consumption, figure, unit] =
    energyType === "electric"
      ? [figureIn(row.whPerKm) / 10, figureIn(row.milesPerKwh), "MI_KWH"]
      : [figureIn(row.litres), figureIn(row.mpg), "MPG_UK"];
  return { consumption, restated: { figure, unit }, co2: figureIn(row.co2) };
}

/** Some plug-ins are labelled as plain hybrids, but only a plug-in draws from the mains. */
const isPlugIn = ({ fuel, powertrain = "", whPerKm }) =>
  /electricity|plug-in/i.test(`${fuel} ${powertrain}`) || figureIn(whPerKm) > 0;

function driveOf({ fuel, powertrain = "" }) {
  if (/mild|micro/i.test(powertrain)) return "mild";
  if (/hybrid|electric\b/i.test(`${fuel} ${powertrain}`)) return "hybrid";
}

function cycleOf({ scheme = "NEDC" }) {
  const cycle = scheme.toUpperCase();
  if (cycle !== "NEDC" && cycle !== "WLTP")
    throw new InputError(`"${scheme}" is not a test cycle.`);
  return cycle;
}

function toReading(row, year) {
  const car = { make: row.make, labels: [row.model, row.description] };
  const energyType = energyTypeOf(row);
  if (!energyType) return { ...car, dropped: REASONS.otherFuel };
  if (energyType !== "electric" && isPlugIn(row)) return { ...car, dropped: REASONS.plugIn };

  const figures = figuresOf(row, energyType);
  return {
    ...car,
    energyType,
    drive: energyType === "electric" ? undefined : driveOf(row),
    years: [year],
    consumption: figures.consumption,
    source: "VCA",
    cycle: cycleOf(row),
    dropped: faultIn({ ...figures, energyType }),
  };
}

/** Reads the Vehicle Certification Agency's table of the cars on sale in `year`. */
export function readVca(bytes, year) {
  const text = new TextDecoder(year < FIRST_UTF8_YEAR ? "windows-1252" : "utf-8").decode(bytes);
  const layout = year < FIRST_WLTP_YEAR ? NEDC_LAYOUT : WLTP_LAYOUT;
  return readTable(text, layout).map((row) => toReading(row, year));
}
