import { InputError } from "#domain";

import { hasPricesSince, replaceStations } from "../../db/prices.js";
import { downloadFile, readLocalFile } from "./files.js";
import { freshSince } from "./freshness.js";
import { TOO_OLD, sortOutOffers } from "./offers.js";
import { PUBLISHERS } from "./publishers/index.js";
import { SkippedRows } from "./SkippedRows.js";
import { addOffer, sortOutStations } from "./stations.js";

function publisherOf(country) {
  if (Object.hasOwn(PUBLISHERS, country)) return PUBLISHERS[country];
  throw new InputError(`The country must be one of ${Object.keys(PUBLISHERS).join(", ")}.`);
}

/** The bytes of a country's files: those at `paths`, or with none given, the publisher's own. */
export async function loadPriceFiles(country, paths) {
  const { urls, country: name } = publisherOf(country);
  if (paths.length === 0) return Promise.all(urls.map(downloadFile));
  if (paths.length === urls.length) return Promise.all(paths.map(readLocalFile));
  const needed = urls.length === 1 ? "one file" : "two files, the stations and the prices";
  throw new InputError(`${name} needs ${needed}.`);
}

function readStations({ read, bounds, timeZone }, files, now) {
  const rows = read(files);
  if (rows.stations.length === 0) throw new InputError("It lists no stations.");
  if (rows.offers.length === 0) throw new InputError("It lists no petrol, diesel or LPG prices.");

  const skippedStations = new SkippedRows();
  const { stations, listings } = sortOutStations(rows.stations, bounds, skippedStations.add);
  const stationFaults = ["unreadable", "outside the country"];
  skippedStations.refuseIfMany(stationFaults, rows.stations.length, "stations");

  const skippedPrices = new SkippedRows();
  for (const offer of sortOutOffers(rows.offers, { timeZone, now }, skippedPrices.add)) {
    const listing = listings.get(offer.stationId);
    if (listing) addOffer(listing, offer);
    else skippedPrices.add("without a usable station");
  }
  const priceFaults = ["unreadable", "dated in the future", "plainly wrong"];
  skippedPrices.refuseIfMany(priceFaults, rows.offers.length, "prices");

  return { stations, skipped: { stations: skippedStations.counts, prices: skippedPrices.counts } };
}

/**
 * Replaces a country's prices with those in `files`, or throws an `InputError` and changes nothing.
 * Returns how many `stations` and `prices` were kept, and the `skipped` rows of each by reason.
 */
export async function importPrices(db, country, files) {
  const publisher = publisherOf(country);
  const now = Date.now();
  try {
    const { stations, skipped } = readStations(publisher, files, now);
    const prices = stations.reduce((sum, station) => sum + Object.keys(station.prices).length, 0);
    if (prices === 0 && (await hasPricesSince(db, country, freshSince(now)))) {
      throw new InputError(`Its prices are ${TOO_OLD} or unusable, and fresh ones are loaded.`);
    }
    await replaceStations(db, country, stations);
    return { country: publisher.country, stations: stations.length, prices, skipped };
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    throw new InputError(
      `This is not a usable price file for ${publisher.country}. ${error.message}`,
    );
  }
}
