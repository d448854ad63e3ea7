import { REASONS, faultIn, fitsCo2 } from "../figures.js";
import { figureIn, readTable } from "../table.js";

/** The table carries no dates. These are the years in which its cars were on sale. */
const YEARS = [2022, 2023];

// A row spans a version's lightest and heaviest equipment. The top is nearer to real use.
const COLUMNS = {
  make: ["Marque"],
  label: ["Libellé modèle"],
  model: ["Modèle"],
  description: ["Description Commerciale"],
  fuel: ["Energie"],
  litres: ["Conso vitesse mixte Max"],
  whPerKm: ["Conso elec Max"],
  co2: ["CO2 vitesse mixte Max"],
};

const FUELS = {
  ESSENCE: { energyType: "petrol" },
  GAZOLE: { energyType: "diesel" },
  ELECTRIC: { energyType: "electric" },
  "ESS+ELEC HNR": { energyType: "petrol", drive: "hybrid" },
  "GAZ+ELEC HNR": { energyType: "diesel", drive: "hybrid" },
};

/** A bi-fuel car has a petrol row and an LPG row under one label, and only CO2 tells them apart. */
function fuelOf(row) {
  const fuel = row.fuel.toUpperCase();
  if (fuel !== "ESS+G.P.L.") return FUELS[fuel];
  return { energyType: fitsCo2(figureIn(row.litres), figureIn(row.co2), "lpg") ? "lpg" : "petrol" };
}

function toReading(row) {
  const car = { make: row.make, labels: [row.label, row.model, row.description] };
  if (/ HR$/i.test(row.fuel)) return { ...car, dropped: REASONS.plugIn };
  const fuel = fuelOf(row);
  if (!fuel) return { ...car, dropped: REASONS.otherFuel };

  const { energyType } = fuel;
  const consumption = energyType === "electric" ? figureIn(row.whPerKm) / 10 : figureIn(row.litres);
  return {
    ...car,
    ...fuel,
    years: YEARS,
    consumption,
    source: "ADEME",
    cycle: "WLTP",
    dropped: faultIn({ consumption, energyType, co2: figureIn(row.co2) }),
  };
}

/** Reads ADEME's Car Labelling table. */
export function readAdeme(bytes) {
  const text = new TextDecoder().decode(bytes);
  return readTable(text, { delimiter: ";", columns: COLUMNS }).map(toReading);
}
