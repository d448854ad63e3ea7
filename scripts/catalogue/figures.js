import { flipConsumption } from "../../domain/money/units.js";

/** Why a row is left out, in the words of the build's report. */
export const REASONS = {
  tooOld: "model year before 2010",
  otherFuel: "runs on a fuel that the app does not price",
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

export const isNear = (figure, other, share) => Math.abs(figure / other - 1) <= share;

/** Litres or kWh per 100 km, from one of the app's consumption units. */
export const per100Km = (figure, unit) => flipConsumption(figure, unit).valueOf();

export const fitsCo2 = (consumption, co2, energyType) =>
  isNear(consumption * CO2_PER_LITRE[energyType], co2, 0.1);

/**
 * Why a figure cannot be trusted, if it cannot. `restated` is the same figure from the row's column
 * in another unit. Tables round both, so they may differ a little.
 */
export function faultIn({ consumption, energyType, restated, co2 }) {
  if (!consumption) return REASONS.noFigure;
  if (restated && !isNear(consumption, restated, 0.05)) return REASONS.unitsDisagree;
  const [least, most] = PLAUSIBLE[energyType];
  if (consumption < least || consumption > most) return REASONS.implausible;
  if (co2 && energyType !== "electric" && !fitsCo2(consumption, co2, energyType)) {
    return REASONS.co2Disagrees;
  }
}
