// A trip's vehicle is one of three choices. Each keeps its own input while another is in use.
import { InputError } from "../InputError.js";
import { readConsumption } from "../money/fields.js";
import { LIMITS } from "../limits.js";
import { exact, roundShort } from "../money/decimal.js";
import { convertConsumption } from "../money/units.js";

/** Fuels share their units with each other, and never with electricity. */
export const energyFamily = (energyType) => (energyType === "electric" ? "electric" : "fuel");

export const preferredConsumptionUnit = (energyType, settings) =>
  energyType === "electric" ? settings.electricUnit : settings.fuelUnit;

/** "DS 7" and "MG4" already name their makes. */
export const catalogueName = ({ make, model }) =>
  model.startsWith(make) ? model : `${make} ${model}`;

/** The entry's name, shortened by whole words to fit a saved vehicle. */
export function vehicleNameOf(entry) {
  const words = catalogueName(entry)
    .replace(/ \(.*\)$/, "")
    .split(" ");
  while (words.join(" ").length > LIMITS.vehicleName) words.pop();
  return words.join(" ");
}

export function catalogueConsumption({ consumption, energyType }, unit) {
  const listed = {
    value: String(consumption),
    unit: energyType === "electric" ? "KWH100" : "L100",
  };
  return { value: roundShort(exact(convertConsumption(listed, unit).value), 2), unit };
}

/** What a field shows for a stored quantity. */
export const toEntry = ({ value, unit, typed }) => ({ text: typed ?? value, unit });

export const snapshotOf = ({ id, name, energyType, consumption }) => ({
  id,
  name,
  energyType,
  consumption,
});

export function emptyVehicleChoice(settings) {
  return {
    source: "custom",
    saved: null,
    catalogue: null,
    custom: {
      energyType: "petrol",
      fuel: { text: "", unit: settings.fuelUnit },
      electric: { text: "", unit: settings.electricUnit },
    },
  };
}

/** The choice that gives a trip's vehicle again. */
export function restoreVehicleChoice(vehicle, settings) {
  const choice = { ...emptyVehicleChoice(settings), source: vehicle.source };
  const { energyType, entry } = vehicle;
  const typed = toEntry(vehicle.consumption);
  if (vehicle.source === "saved") return { ...choice, saved: snapshotOf(vehicle) };
  if (vehicle.source === "catalogue") return { ...choice, catalogue: { ...typed, entry } };
  return { ...choice, custom: { ...choice.custom, energyType, [energyFamily(energyType)]: typed } };
}

export function chosenEnergyType({ source, saved, catalogue, custom }) {
  return ({ saved, catalogue: catalogue?.entry }[source] ?? custom).energyType;
}

/** The snapshot that a trip keeps of its vehicle. */
export function readVehicleChoice({ source, saved, catalogue, custom }) {
  if (source === "saved") {
    if (!saved) throw new InputError("Choose a saved vehicle, or add one.");
    return { source, ...saved };
  }
  if (source === "catalogue") {
    if (!catalogue) throw new InputError("Search for your car and choose it from the list.");
    const { entry, text, unit } = catalogue;
    const consumption = readConsumption(text, unit);
    return { source, name: catalogueName(entry), energyType: entry.energyType, consumption, entry };
  }
  const { text, unit } = custom[energyFamily(custom.energyType)];
  const consumption = readConsumption(text, unit);
  return { source, name: "", energyType: custom.energyType, consumption };
}
