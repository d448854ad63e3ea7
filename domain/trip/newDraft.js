// A draft is a trip as it is being entered: its numbers are still the text in their fields.
import { ENERGY_TYPES } from "../money/units.js";
import {
  emptyVehicleChoice,
  energyFamily,
  restoreVehicleChoice,
  snapshotOf,
  toEntry,
} from "./vehicleChoice.js";
import { emptyWaypoint } from "./waypoints.js";

export const emptyPerson = (id) => ({
  id,
  name: "",
  isDriver: false,
  pays: true,
  pickupKm: null,
  dropoffKm: null,
});

export const emptyExtra = (id, type) => ({ id, type, label: "", text: "", included: true });

const withFreshIds = (people, newId) =>
  people.map(({ name, isDriver, pays }) => ({ ...emptyPerson(newId()), name, isDriver, pays }));

/** Each energy type's price: the default in Settings, else what the last trip paid for it. */
function startingPrices(settings, currency, lastTrip) {
  const startingPrice = (energyType) => {
    const electric = energyType === "electric";
    const preset = electric ? settings.defaultKwhPrice : settings.defaultFuelPrice;
    // LPG costs about half of what petrol and diesel do, so their default would be far out.
    if (preset && energyType !== "lpg" && settings.currency === currency) return toEntry(preset);
    if (lastTrip?.currency === currency && lastTrip.vehicle.energyType === energyType) {
      return toEntry(lastTrip.price);
    }
    return { text: "", unit: electric ? "KWH" : settings.fuelPriceUnit };
  };
  return Object.fromEntries(ENERGY_TYPES.map((type) => [type, startingPrice(type)]));
}

/** The last trip's vehicle as it is now, with the saved one that was used last preselected. */
function startingVehicle({ settings, vehicles, pastTrips }) {
  const stillSaved = ({ vehicle }) => vehicles.find(({ id }) => id === vehicle.id);
  const lastSavedTrip = pastTrips.find(stillSaved);
  const current = lastSavedTrip ? stillSaved(lastSavedTrip) : vehicles[vehicles.length - 1];
  const saved = current ? snapshotOf(current) : null;

  const last = pastTrips[0]?.vehicle;
  if (last && last.source !== "saved") return { ...restoreVehicleChoice(last, settings), saved };
  return { ...emptyVehicleChoice(settings), source: saved ? "saved" : "custom", saved };
}

/** `context` is `{ settings, vehicles, pastTrips, today, newId }`, with the latest trip first. */
export function newDraft(kind, context) {
  const { settings, pastTrips, today, newId } = context;
  const [lastTrip] = pastTrips;
  return {
    id: newId(),
    kind,
    isEdit: false,
    touchedAt: null,
    title: "",
    date: today,
    currency: settings.currency,
    waypoints: [emptyWaypoint(newId()), emptyWaypoint(newId())],
    roundTrip: false,
    route: null,
    drive: null,
    isManual: false,
    manualDistance: { text: "", unit: settings.distanceUnit },
    odometer: { start: "", end: "" },
    vehicle: startingVehicle(context),
    prices: startingPrices(settings, settings.currency, lastTrip),
    energyUsed: {
      fuel: { text: "", unit: settings.fuelPriceUnit },
      electric: { text: "", unit: "KWH" },
    },
    extras: [],
    splitMode: lastTrip?.splitMode ?? "equal",
    participants: lastTrip
      ? withFreshIds(lastTrip.participants, newId)
      : [{ ...emptyPerson(newId()), isDriver: true }],
  };
}

/** The draft that, saved unchanged, gives the trip again. */
export function draftToEdit(trip, context) {
  const { settings, newId } = context;
  const blank = newDraft(trip.kind, context);
  const { energyType } = trip.vehicle;
  const restored = restoreVehicleChoice(trip.vehicle, settings);
  return {
    ...blank,
    id: trip.id,
    isEdit: true,
    title: trip.hasOwnTitle ? trip.title : "",
    date: trip.date,
    currency: trip.currency,
    waypoints: trip.waypoints.map((waypoint) => ({ ...waypoint, id: newId() })),
    roundTrip: trip.roundTrip,
    route: trip.route,
    drive: trip.drive,
    isManual: trip.distanceSource === "manual",
    manualDistance: { text: trip.distance.typed ?? "", unit: trip.distance.unit },
    odometer: trip.odometer ?? blank.odometer,
    vehicle: { ...restored, saved: restored.saved ?? blank.vehicle.saved },
    prices: { ...startingPrices(settings, trip.currency), [energyType]: toEntry(trip.price) },
    energyUsed: {
      ...blank.energyUsed,
      ...(trip.energyUsed && { [energyFamily(energyType)]: toEntry(trip.energyUsed) }),
    },
    extras: trip.extras.map(({ amount, ...extra }) => extra),
    splitMode: trip.splitMode,
    participants: trip.participants,
  };
}

/** The same journey as a new planned trip, for today. What was measured becomes a typed distance. */
export function draftToRepeat(trip, context) {
  const copy = draftToEdit(trip, context);
  const { id, date, odometer, energyUsed } = newDraft("planned", context);
  const current = context.vehicles.find((vehicle) => vehicle.id === copy.vehicle.saved?.id);
  return {
    ...copy,
    ...{ id, date, odometer, energyUsed },
    kind: "planned",
    isEdit: false,
    drive: null,
    vehicle: current ? { ...copy.vehicle, saved: snapshotOf(current) } : copy.vehicle,
    participants: withFreshIds(trip.participants, context.newId),
    ...(trip.kind === "tracked" && { isManual: true, manualDistance: toEntry(trip.distance) }),
  };
}
