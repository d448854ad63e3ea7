import { InputError, attempt } from "../InputError.js";
import { LIMITS } from "../limits.js";
import { readEnergyUsed, readExtraAmount, readPrice } from "../money/fields.js";
import { explainTrip, priceTrip } from "../money/quote.js";
import { findPayers } from "../money/split.js";
import { isBlank, readText, tidyText } from "./text.js";
import { defaultTitle } from "./title.js";
import { readTripDistance, trackPosition } from "./tripDistance.js";
import { chosenEnergyType, energyFamily, readVehicleChoice } from "./vehicleChoice.js";

const hasNoError = (readings) => readings.every(({ error }) => !error);
const valuesOf = (readings) => readings.map(({ value }) => value).filter(Boolean);

function readExtra(extra, currency) {
  const label = attempt(() =>
    readText(extra.label, { name: "Note", longest: LIMITS.extraLabel, optional: true }),
  );
  if (isBlank(extra.text) && isBlank(extra.label)) return { label, amount: {}, value: null };
  const amount = attempt(() => readExtraAmount(extra.text, currency));
  const error = amount.error ?? label.error;
  const value = error ? null : { ...extra, label: label.value, amount: amount.value };
  return { label, amount, value, error };
}

const nameKey = (name) => tidyText(name).normalize("NFKC").toLowerCase().replace(/ /g, "");

/** One reading for each row. An empty row is passed over, unless it is the driver's. */
function readPeople(participants) {
  const keys = participants.map(({ name }) => nameKey(name));
  return participants.map((person, index) =>
    attempt(() => {
      if (isBlank(person.name) && !person.isDriver) return null;
      const name = readText(person.name, { name: "Name", longest: LIMITS.personName });
      if (keys.indexOf(keys[index]) < index) {
        throw new InputError("Name is already in the list. Add an initial to tell them apart.");
      }
      return { ...person, name };
    }),
  );
}

function readCosts(draft) {
  const energyType = chosenEnergyType(draft.vehicle);
  const { text, unit } = draft.prices[energyType];
  const usedText = draft.kind === "tracked" ? draft.energyUsed[energyFamily(energyType)] : "";
  return {
    energyType,
    distance: attempt(() => readTripDistance(draft)),
    vehicle: attempt(() => readVehicleChoice(draft.vehicle)),
    price: attempt(() => readPrice(text, unit, draft.currency)),
    energyUsed: attempt(() => (isBlank(usedText) ? null : readEnergyUsed(usedText, unit))),
    extras: draft.extras.map((extra) => readExtra(extra, draft.currency)),
  };
}

function quoteInput(draft, { distance, vehicle, price, energyUsed, extras }) {
  if (!hasNoError([distance, vehicle, price, energyUsed, ...extras])) return null;
  return {
    currency: draft.currency,
    distance: distance.value.distance,
    consumption: vehicle.value.consumption,
    price: price.value,
    energyUsed: energyUsed.value,
    trackedKm: draft.drive && trackPosition(draft.drive.distanceKm),
    extras: valuesOf(extras),
    splitMode: draft.splitMode,
  };
}

/**
 * Reads every field of a draft as `{ value }` or `{ error }`. `cost` is there once the costs are
 * valid, and `quote` once someone pays; its shares follow `counted`, the rows that have a name.
 */
export function readDraft(draft) {
  const costs = readCosts(draft);
  const people = readPeople(draft.participants);
  const counted = draft.participants.filter((_, index) => people[index].value !== null);
  const payers = attempt(() => findPayers(counted, draft.splitMode));
  const title = attempt(() =>
    readText(draft.title, { name: "Title", longest: LIMITS.title, optional: true }),
  );

  const input = quoteInput(draft, costs);
  const quote = input && !payers.error ? explainTrip({ ...input, participants: counted }) : null;
  const arePeopleValid = hasNoError([payers, ...people]);
  return {
    ...costs,
    people,
    counted,
    payers,
    title,
    defaultTitle: defaultTitle(draft, costs.distance.value?.distance),
    cost: quote ?? (input && priceTrip(input)),
    quote,
    arePeopleValid,
    isComplete: Boolean(quote) && arePeopleValid && !title.error,
  };
}

/** The trip to store. An edit keeps the `previous` version's paid marks and link. */
export function tripFromDraft(draft, { previous, now }) {
  const reading = readDraft(draft);
  if (!reading.isComplete) throw new InputError("Some of the trip's fields are not valid yet.");
  const { distance, source } = reading.distance.value;
  const participants = valuesOf(reading.people);
  const isEnd = (index) => index === 0 || index === draft.waypoints.length - 1;
  const stillListed = ([personId]) => participants.some(({ id }) => id === personId);
  return {
    id: draft.id,
    kind: draft.kind,
    title: reading.title.value || reading.defaultTitle,
    hasOwnTitle: reading.title.value !== "",
    date: draft.date,
    createdAt: previous?.createdAt ?? now.toISOString(),
    revision: (previous?.revision ?? 0) + 1,
    currency: draft.currency,
    waypoints: draft.waypoints
      .filter(({ text }, index) => isEnd(index) || !isBlank(text))
      .map(({ text, place }) => ({ text, place })),
    roundTrip: draft.roundTrip,
    route: source === "route" ? draft.route : null,
    drive: draft.drive,
    distance,
    distanceSource: source,
    odometer: source === "odometer" ? draft.odometer : null,
    vehicle: reading.vehicle.value,
    price: reading.price.value,
    energyUsed: reading.energyUsed.value,
    extras: valuesOf(reading.extras),
    splitMode: draft.splitMode,
    participants,
    quote: reading.quote,
    marks: Object.fromEntries(Object.entries(previous?.marks ?? {}).filter(stillListed)),
    share: previous?.share ?? null,
  };
}
