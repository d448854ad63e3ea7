// A ride is a person's `{ pickupKm, dropoffKm }`, where null is the drive's start or its end.
import { trackPosition } from "../trip/tripDistance.js";

const START = trackPosition(0);

export const WHOLE_RIDE = { pickupKm: null, dropoffKm: null };

/** A ride of no length, so that someone who is never picked up has ridden nothing. */
export const AWAITED_RIDE = { pickupKm: START, dropoffKm: START };

/** "fromStart", "awaited", "pickedUp" or "droppedOff". */
export function rideStage({ pickupKm, dropoffKm }) {
  if (dropoffKm === null) return pickupKm === null ? "fromStart" : "pickedUp";
  return pickupKm === START && dropoffKm === START ? "awaited" : "droppedOff";
}

export const pickedUpAt = (km) => ({ pickupKm: trackPosition(km), dropoffKm: null });

export const droppedOffAt = (km, { pickupKm }) => ({
  pickupKm,
  dropoffKm: trackPosition(Math.max(km, Number(pickupKm))),
});

/** The ride as it was one step earlier. */
export function rideUndone(ride) {
  const stage = rideStage(ride);
  if (stage === "droppedOff") return { pickupKm: ride.pickupKm, dropoffKm: null };
  return stage === "awaited" ? WHOLE_RIDE : AWAITED_RIDE;
}

/** A killed app can lose the last metres of a drive, but not the pickup that was made in them. */
export function rideWithin(km, { pickupKm, dropoffKm }) {
  const within = (position) => position && trackPosition(Math.min(Number(position), km));
  return { pickupKm: within(pickupKm), dropoffKm: within(dropoffKm) };
}
