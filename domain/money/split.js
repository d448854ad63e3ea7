import { InputError } from "../InputError.js";
import { LIMITS } from "../limits.js";
import { ZERO, exact } from "./decimal.js";

const SPLIT_RULES = {
  equal: { pays: () => true },
  passengers: {
    pays: (person) => !person.isDriver,
    withoutPayers: "Splitting among passengers needs at least 1 passenger.",
  },
  selected: { pays: (person) => person.pays, withoutPayers: "Choose at least 1 person who pays." },
};

export const SPLIT_MODES = Object.keys(SPLIT_RULES);

export function findPayers(participants, splitMode) {
  if (!SPLIT_MODES.includes(splitMode)) throw new InputError(`${splitMode} is not a split mode.`);
  if (!participants?.length) throw new InputError("A trip needs at least 1 person.");
  if (participants.length > LIMITS.participants) {
    throw new InputError(`A trip can have at most ${LIMITS.participants} people.`);
  }
  const payers = participants.filter(SPLIT_RULES[splitMode].pays);
  if (payers.length === 0) throw new InputError(SPLIT_RULES[splitMode].withoutPayers);
  return payers;
}

export function readRide({ pickupKm, dropoffKm }, lengthKm) {
  const from = pickupKm == null ? ZERO : exact(pickupKm, "A pickup");
  const to = dropoffKm == null ? lengthKm : exact(dropoffKm, "A drop-off");
  if (from.lt(0) || from.gt(lengthKm) || to.gt(lengthKm)) {
    throw new InputError("Pickups and drop-offs must lie within the trip.");
  }
  if (to.lt(from)) throw new InputError("A drop-off cannot come before its pickup.");
  return { from, to };
}

/**
 * Each ride's part of the road, as fractions that sum to 1. A stretch is shared by those aboard;
 * `emptyPart` had nobody aboard and is shared by all.
 */
export function shareRoad(rides, lengthKm) {
  const events = rides
    .flatMap(({ from, to }, rider) => [
      { km: from, rider, change: 1 },
      { km: to, rider, change: -1 },
    ])
    .sort((first, second) => first.km.compare(second.km));

  // A rider's distance is the growth of `kmPerSeat` between getting in and getting out.
  const riddenKm = rides.map(() => ZERO);
  let kmPerSeat = ZERO;
  let emptyKm = ZERO;
  let position = ZERO;
  let aboard = 0;
  for (const { km, rider, change } of events) {
    if (aboard === 0) emptyKm = emptyKm.add(km.sub(position));
    else kmPerSeat = kmPerSeat.add(km.sub(position).div(aboard));
    riddenKm[rider] = riddenKm[rider].sub(kmPerSeat.mul(change));
    aboard += change;
    position = km;
  }
  emptyKm = emptyKm.add(lengthKm.sub(position));

  const emptyKmEach = emptyKm.div(rides.length);
  return {
    parts: riddenKm.map((km) => km.add(emptyKmEach).div(lengthKm)),
    emptyPart: emptyKm.div(lengthKm),
  };
}

/** Rounds exact shares down, then hands the leftover units to the first payers who owe anything. */
export function roundShares(exactShares, totalUnits) {
  const floors = exactShares.map((share) => share.n / share.d);
  let leftover = floors.reduce((left, units) => left - units, totalUnits);
  return floors.map((units, index) => {
    const tookLeftover = leftover > 0n && exactShares[index].n > 0n;
    if (tookLeftover) leftover -= 1n;
    return { units: tookLeftover ? units + 1n : units, tookLeftover };
  });
}
