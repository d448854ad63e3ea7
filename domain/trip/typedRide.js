// A pickup or drop-off that is corrected by hand is typed in the user's unit, along the GPS distance.
import { InputError, attempt } from "../InputError.js";
import { exact } from "../money/decimal.js";
import { readTypedNumber } from "../money/typedNumber.js";
import { distanceInKm, fixDistance } from "../money/units.js";
import { isBlank } from "./text.js";
import { trackPosition } from "./tripDistance.js";

/** The recorded ride as the text of its two fields. */
export function typedRideOf({ pickupKm, dropoffKm }, unit) {
  const show = (position) => (position === null ? "" : fixDistance(Number(position), unit).value);
  return { pickup: show(pickupKm), dropoff: show(dropoffKm) };
}

function readPosition(text, name, { drive, manualDistance: { unit } }) {
  if (isBlank(text)) return null;
  const length = fixDistance(drive.distanceKm, unit).value;
  function check(value) {
    if (exact(value, name).gt(exact(length))) {
      throw new InputError(`${name} can be at most ${length} ${unit}, the GPS distance.`);
    }
  }
  const value = readTypedNumber(text, { name, check, decimals: 1 });
  return trackPosition(Math.min(distanceInKm({ value, unit }), drive.distanceKm));
}

/** Each end of a person's ride as `{ value }` or `{ error }`: as typed, or else as recorded. */
export function readTypedRide({ pickupKm, dropoffKm, typedRide = {} }, draft) {
  const read = (text, name, recorded) =>
    text === undefined ? recorded : readPosition(text, name, draft);
  const pickup = attempt(() => read(typedRide.pickup, "Pickup", pickupKm));
  const dropoff = attempt(() => {
    const position = read(typedRide.dropoff, "Drop-off", dropoffKm);
    if (position !== null && Number(position) < Number(pickup.value)) {
      throw new InputError("Drop-off cannot come before the pickup.");
    }
    return position;
  });
  return { pickup, dropoff };
}
