// The range of each quantity. Every function takes plain decimal text with its unit, and returns
// the exact value in km, litres or kWh.
import { InputError } from "../InputError.js";
import { LIMITS } from "../limits.js";
import { toMinorUnits } from "./amounts.js";
import { minorDigits, priceCap } from "./currency.js";
import { exact, roundShort } from "./decimal.js";
import { CONSUMPTION_UNITS, ENERGY_UNITS, baseEnergyPer, flipConsumption, kmPer } from "./units.js";

const CONSUMPTION_RANGE = [exact("0.5"), exact("60")];

// Bounds are rounded inwards, so that the figure a message names is itself accepted.
const highest = (bound, places) => roundShort(bound.floor(places), places);
const lowest = (bound, places) => roundShort(bound.ceil(places), places);

function positive(quantity, name) {
  const value = exact(quantity?.value, name);
  if (value.lte(0)) throw new InputError(`${name} must be more than 0.`);
  return value;
}

export function checkedKm(distance) {
  const km = positive(distance, "Distance").mul(kmPer(distance.unit));
  if (km.gt(LIMITS.distanceKm)) {
    const limit = highest(exact(LIMITS.distanceKm).div(kmPer(distance.unit)), 0);
    throw new InputError(`Distance can be at most ${limit} ${distance.unit}.`);
  }
  return km;
}

export function checkedPer100Km(consumption) {
  const per100km = flipConsumption(positive(consumption, "Consumption"), consumption.unit);
  if (per100km.lt(CONSUMPTION_RANGE[0]) || per100km.gt(CONSUMPTION_RANGE[1])) {
    const [low, high] = CONSUMPTION_RANGE.map((end) => flipConsumption(end, consumption.unit)).sort(
      (first, second) => first.compare(second),
    );
    const { label } = CONSUMPTION_UNITS[consumption.unit];
    throw new InputError(
      `Consumption must be between ${lowest(low, 1)} and ${highest(high, 1)} ${label}.`,
    );
  }
  return per100km;
}

export function checkedUnitPrice(price, currency) {
  const typed = positive(price, "Price");
  const cap = baseEnergyPer(price.unit).mul(priceCap(currency));
  if (typed.gt(cap)) {
    const rule = `Price can be at most ${highest(cap, 2)} ${currency} per ${ENERGY_UNITS[price.unit].name}.`;
    // Pumps and tariffs are often shown in pence or cents. For fuel, 18 is more likely a lost point.
    const inWholeUnits = typed.div(100);
    const isLikely = ENERGY_UNITS[price.unit].electric || inWholeUnits.gte(cap.div(20));
    const looksLikeCents = minorDigits(currency) > 0 && isLikely && inWholeUnits.lte(cap);
    throw new InputError(
      looksLikeCents ? `${rule} Did you mean ${roundShort(inWholeUnits, 6)}?` : rule,
    );
  }
  return typed.div(baseEnergyPer(price.unit));
}

export function checkedEnergyUsed(energyUsed) {
  const amount = positive(energyUsed, "Energy used").mul(baseEnergyPer(energyUsed.unit));
  if (amount.gt(LIMITS.energyUsed)) {
    const limit = highest(exact(LIMITS.energyUsed).div(baseEnergyPer(energyUsed.unit)), 0);
    const { label } = ENERGY_UNITS[energyUsed.unit];
    throw new InputError(`Energy used can be at most ${limit} ${label}.`);
  }
  return amount;
}

/** Returns the amount in the currency's smallest unit. */
export function checkedExtra(amount, currency) {
  const units = toMinorUnits(amount, currency, "Amount");
  if (exact(amount).gt(LIMITS.extraAmount)) {
    throw new InputError(`Amount can be at most ${LIMITS.extraAmount} ${currency}.`);
  }
  return units;
}
