import { groupBySite } from "./sites.js";
import { joinParts } from "./values.js";

const LONGEST_NAME = 160;
// More addresses than this on one spot were all put there by default, as in the middle of Rome.
const MOST_ADDRESSES_ON_A_SITE = 2;

const isInside = ({ lat, lng }, { south, north, west, east }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

const addressOf = ({ street, town }) => joinParts([street, town]).toLowerCase();

const nameOf = ({ brand, street, town }) =>
  joinParts([brand, street, town]).slice(0, LONGEST_NAME).toWellFormed() || "Station";

function faultOf(row, bounds) {
  if (!row.id || Number.isNaN(row.lat + row.lng)) return "unreadable";
  if (!isInside(row, bounds)) return "outside the country";
  return row.isRestricted ? "not open to the public" : undefined;
}

function usableRows(rows, bounds, skip) {
  const ids = new Set();
  return rows.filter((row) => {
    const fault = ids.has(row.id) ? "listed twice" : faultOf(row, bounds);
    if (fault) skip(fault, `id ${row.id} at ${row.lat}, ${row.lng}`);
    else ids.add(row.id);
    return !fault;
  });
}

/**
 * The `stations` to keep, and the `listings` that lead to them from each published id. A station
 * that changes hands is often listed under its old and its new id, so one site is one station.
 */
export function sortOutStations(rows, bounds, skip) {
  const stations = [];
  const listings = new Map();
  for (const site of groupBySite(usableRows(rows, bounds, skip))) {
    if (site.length > 1 && new Set(site.map(addressOf)).size > MOST_ADDRESSES_ON_A_SITE) {
      site.forEach(() => skip("at a default position"));
      continue;
    }
    const [{ lat, lng }, ...repeats] = site;
    const names = site.map(nameOf);
    const station = { name: names[0], lat, lng, prices: {}, namedAt: 0 };
    stations.push(station);
    site.forEach(({ id }, index) => listings.set(id, { station, name: names[index] }));
    repeats.forEach(() => skip("listed twice"));
  }
  return { stations, listings };
}

/** Keeps the better offer for its fuel. A merged station goes by the name that reported last. */
export function addOffer({ station, name }, offer) {
  const kept = station.prices[offer.fuel];
  const isBetter = !kept || (kept.rank - offer.rank || offer.updatedAt - kept.updatedAt) > 0;
  if (isBetter) station.prices[offer.fuel] = offer;
  if (offer.updatedAt > station.namedAt) Object.assign(station, { name, namedAt: offer.updatedAt });
}
