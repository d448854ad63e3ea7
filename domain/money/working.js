import { CONSUMPTION_UNITS, DISTANCE_UNITS, ENERGY_UNITS } from "./units.js";

const KM_PER_MILE = { value: DISTANCE_UNITS.mi.size, label: "km/mi" };

function energyConversion(fromUnit, toUnit) {
  if (fromUnit === toUnit) return [];
  return [
    { operator: "×", unit: fromUnit },
    { operator: "÷", unit: toUnit },
  ]
    .filter(({ unit }) => unit !== "L")
    .map(({ operator, unit }) => ({
      operator,
      value: ENERGY_UNITS[unit].size,
      label: `L/${ENERGY_UNITS[unit].label}`,
    }));
}

function estimateTerms(distance, consumption, priceUnit) {
  const unit = CONSUMPTION_UNITS[consumption.unit];
  const mileConversion = { ...KM_PER_MILE, operator: distance.unit === "mi" ? "×" : "÷" };
  return [
    { value: distance.value, label: distance.unit },
    ...(distance.unit === unit.distance ? [] : [mileConversion]),
    { operator: unit.per100 ? "×" : "÷", value: consumption.value, label: unit.label },
    ...energyConversion(unit.energy, priceUnit),
  ];
}

/**
 * The energy cost as terms `{ operator, value, label }` that give the same figure on a pocket
 * calculator, unit conversions included.
 */
export function energyWorking({ distance, consumption, price, energyUsed }) {
  const amount = energyUsed
    ? [
        { value: energyUsed.value, label: ENERGY_UNITS[energyUsed.unit].label },
        ...energyConversion(energyUsed.unit, price.unit),
      ]
    : estimateTerms(distance, consumption, price.unit);
  return [...amount, { operator: "×", value: price.value }];
}
