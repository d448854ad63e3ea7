import { flipConsumption } from "../../domain/money/units.js";

/** Why a row is left out, in the words of the build's report. */
export const REASONS = {
  tooOld: "model year before 2010",
  otherFuel: "no fuel that the app prices",
  plugIn: "plug-in hybrid, whose figure assumes a charged battery",
  noFigure: "no consumption figure",
  unitsDisagree: "figure disagrees with the same row in another unit",
  co2Disagrees: "figure disagrees with the row's CO2",
  implausible: "figure that no such car reaches",
  unknownModel: "make or model not in models.txt",
};

/** Grams of CO2 a kilometre for each L/100km. Burning a litre always gives about the same. */
const CO2_PER_LITRE = { petrol: 23, diesel: 26.3, lpg: 16.2 };

const PLAUSIBLE = { petrol: [3, 30], diesel: [2.9, 20], lpg: [4, 20], electric: [10, 50] };

const isNear = (figure, other, share) => Math.abs(figure / other - 1) <= share;

/** From one of the app's consumption units to litres or kWh per 100 km, or back again. */
export const flip = (figure, unit) => flipConsumption(figure, unit).valueOf();

const fitsCo2 = (consumption, co2, energyType) =>
  isNear(consumption * CO2_PER_LITRE[energyType], co2, 0.1);

/** A bi-fuel car's row may give either fuel's figure, and only its CO2 tells which. */
export const fuelOfBiFuelRow = (consumption, co2) =>
  fitsCo2(consumption, co2, "lpg") ? "lpg" : "petrol";

/** Some tables round miles per kWh to a whole number, which is more than 5% of it. */
function fitsRestated(consumption, { figure, unit }) {
  const expected = flip(consumption, unit);
  const isRounded = Number.isInteger(figure) && Math.abs(expected - figure) <= 0.55;
  return isRounded || isNear(expected, figure, 0.05);
}

/**
 * Why a figure cannot be trusted, if it cannot. `restated` is the same figure as the row gives it
 * in another unit, as `{ figure, unit }`.
 */
export function faultIn({ consumption, energyType, restated, co2 }) {
  if (!consumption) return REASONS.noFigure;
  if (restated?.figure && !fitsRestated(consumption, restated)) return REASONS.unitsDisagree;
  const [least, most] = PLAUSIBLE[energyType];
  if (consumption < least || consumption > most) return REASONS.implausible;
  if (co2 && energyType !== "electric" && !fitsCo2(consumption, co2, energyType)) {
    return REASONS.co2Disagrees;
  }
}
