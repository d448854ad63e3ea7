import { InputError, attempt } from "../InputError.js";
import { exact, roundShort } from "../money/decimal.js";
import { readDistance, readOdometer } from "../money/fields.js";
import { checkedKm } from "../money/quantities.js";
import { distanceInKm, doubleDistance, fixDistance } from "../money/units.js";
import { isBlank } from "./text.js";

const ODOMETER_TOLERANCE = 0.2;

/** A position along a tracked drive, as the decimal text that pickups and drop-offs use. */
export const trackPosition = (kilometres) => kilometres.toFixed(3);

function measured(kilometres, unit, source) {
  const distance = fixDistance(kilometres, unit);
  if (distance.value === "0") {
    throw new InputError(`The distance is under 0.1 ${unit}. Type the distance instead.`);
  }
  checkedKm(distance);
  return { distance, source };
}

function typed({ manualDistance: { text, unit }, roundTrip }) {
  const oneWay = readDistance(text, unit);
  const distance = roundTrip ? { ...oneWay, ...doubleDistance(oneWay) } : oneWay;
  checkedKm(distance);
  return { distance, source: "manual" };
}

/** Both odometer readings as `{ value }` or `{ error }`, or null when neither was entered. */
export function readOdometerPair({ odometer, manualDistance: { unit } }) {
  if (isBlank(odometer.start) && isBlank(odometer.end)) return null;
  const start = attempt(() => readOdometer(odometer.start, unit));
  const end = attempt(() => {
    const reading = readOdometer(odometer.end, unit);
    if (start.error) return reading;
    const driven = exact(reading.value).sub(exact(start.value.value));
    if (driven.lte(0)) throw new InputError("The end reading must be more than the start reading.");
    const distance = { value: roundShort(driven, 20), unit };
    checkedKm(distance);
    return { ...reading, distance };
  });
  return { start, end };
}

function tracked(draft) {
  const readings = readOdometerPair(draft);
  const gpsKm = draft.drive?.distanceKm ?? 0;
  if (!readings) return measured(gpsKm, draft.manualDistance.unit, "gps");

  const error = readings.start.error ?? readings.end.error;
  if (error) throw error;
  const { distance } = readings.end.value;
  const differsFromGps = Math.abs(distanceInKm(distance) - gpsKm) > gpsKm * ODOMETER_TOLERANCE;
  return { distance, source: "odometer", differsFromGps };
}

/** The distance to charge and where it came from: `{ distance, source }`. */
export function readTripDistance(draft) {
  if (draft.isManual) return typed(draft);
  if (draft.kind === "tracked") return tracked(draft);
  if (!draft.route) throw new InputError("Choose a route, or type the distance.");
  return measured(draft.route.distanceKm, draft.manualDistance.unit, "route");
}
