// One reader for each field that takes a number. Each returns the value with its unit and the
// text as typed, or throws an InputError.
import { InputError } from "../InputError.js";
import { LIMITS } from "../limits.js";
import { minorDigits } from "./currency.js";
import { exact } from "./decimal.js";
import {
  checkedEnergyUsed,
  checkedExtra,
  checkedKm,
  checkedPer100Km,
  checkedUnitPrice,
} from "./quantities.js";
import { readTypedNumber } from "./typedNumber.js";

function readQuantity(typed, unit, { check, ...field }) {
  const value = readTypedNumber(typed, { ...field, check: (text) => check({ value: text, unit }) });
  return { value, unit, typed };
}

export const readDistance = (typed, unit) =>
  readQuantity(typed, unit, { name: "Distance", check: checkedKm });

export const readConsumption = (typed, unit) =>
  readQuantity(typed, unit, { name: "Consumption", check: checkedPer100Km });

export const readEnergyUsed = (typed, unit) =>
  readQuantity(typed, unit, { name: "Energy used", check: checkedEnergyUsed });

export const readPrice = (typed, unit, currency) =>
  readQuantity(typed, unit, {
    name: "Price",
    currency,
    check: (price) => checkedUnitPrice(price, currency),
  });

/** Odometers show one decimal at most, so "45,200" is never read as 45.2. */
export const readOdometer = (typed, unit) =>
  readQuantity(typed, unit, {
    name: "Odometer",
    decimals: 1,
    check: ({ value }) => {
      if (exact(value, "Odometer").gt(LIMITS.odometer)) {
        throw new InputError(`Odometer can be at most ${LIMITS.odometer}.`);
      }
    },
  });

/** Returns the amount as plain decimal text. */
export const readExtraAmount = (typed, currency) =>
  readTypedNumber(typed, {
    name: "Amount",
    currency,
    decimals: minorDigits(currency),
    check: (amount) => checkedExtra(amount, currency),
  });
