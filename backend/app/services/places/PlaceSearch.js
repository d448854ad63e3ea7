import { regionalFile, worldFile } from "../../db/places/indexFiles.js";
import { IndexReader } from "../../db/places/IndexReader.js";
import { boxAround, sortedBy, townOf } from "./geography.js";
import { isNearRoad } from "./roadCells.js";
import { candidatesFor } from "./search/candidates.js";
import { readCoordinates } from "./search/coordinates.js";
import { formatPoint, labelled } from "./search/labels.js";
import { readingsOf, withoutFillers } from "./search/readings.js";
import { placeScore, textScore } from "./search/score.js";
import { withSlips } from "./search/slips.js";

export const MAX_RESULTS = 8;

const TOWN_SEARCH_KM = 30;

// On the scale of search/score.js.
const HOUSE = { exact: 2, lettered: 1, missing: -0.5, notAStreet: -2.5 };
const TRAILING_BY = 6;

/** Searches the index that `buildPlaceIndex` wrote into a directory. */
export class PlaceSearch {
  #regional;
  #world;

  constructor(directory) {
    this.#regional = new IndexReader(regionalFile(directory));
    this.#world = new IndexReader(worldFile(directory));
  }

  /** The best places for what has been typed so far, favouring those around the `near` points. */
  find(query, near = []) {
    const point = readCoordinates(query);
    if (point) return labelled([this.#placeAt(point)]);

    const hits = new Map();
    const tryAll = (readings) => readings.forEach((reading) => this.#collect(hits, reading, near));
    const readings = readingsOf(query);
    tryAll(readings);
    if (hits.size < MAX_RESULTS) {
      const slips = new Map();
      const looser = readings.flatMap(withoutFillers);
      const indexes = [this.#regional, this.#world];
      tryAll(readings.flatMap((reading) => withSlips(reading, indexes, slips)));
      tryAll(looser);
    }
    const best = sortedBy([...hits.values()], ({ score }) => -score).slice(0, MAX_RESULTS);
    return labelled(best.filter(({ score }) => score > best[0].score - TRAILING_BY));
  }

  coverage() {
    const regions = this.#regional.fact("regions");
    return {
      sampleOnly: regions.every(({ sample }) => sample),
      regions: regions.map(({ name }) => name),
      suggestions: labelled(this.#regional.places(this.#regional.fact("suggestions"))),
    };
  }

  close() {
    this.#regional.close();
    this.#world.close();
  }

  #collect(hits, reading, near) {
    const { terms, number, penalty } = reading;
    // A town on the road map is in both indexes, and the regional record says more.
    const elsewhere = candidatesFor(this.#world, reading, near).filter(
      ({ worldId }) => !this.#regional.holdsWorldTown(worldId),
    );
    for (const candidate of [...candidatesFor(this.#regional, reading, near), ...elsewhere]) {
      const fit = textScore(candidate, terms) - penalty;
      if (fit === -Infinity) continue;
      for (const { bonus = 0, ...place } of number
        ? this.#housesOn(candidate, number)
        : [candidate]) {
        const score = fit + bonus + placeScore(place, near);
        const key = `${place.name} ${place.lat} ${place.lng}`;
        if (!(hits.get(key)?.score >= score)) hits.set(key, { ...place, score });
      }
    }
  }

  #housesOn(place, number) {
    if (place.kind !== "street") return [{ ...place, bonus: HOUSE.notAStreet }];
    const key = number.toLowerCase();
    const houses = this.#regional.addresses(place.draftId, key).map((house) => ({
      ...place,
      ...house,
      kind: "address",
      name: `${place.name} ${house.number}`,
      bonus: house.key === key ? HOUSE.exact : HOUSE.lettered,
    }));
    if (houses.some(({ bonus }) => bonus === HOUSE.exact)) return houses;
    const note = `No number ${number} here, so this is the street.`;
    return [...houses, { ...place, note, bonus: HOUSE.missing }];
  }

  #placeAt(point) {
    const box = boxAround(point, TOWN_SEARCH_KM);
    const routable = isNearRoad(this.#regional, point);
    const onMap = routable ? townOf(point, [...this.#regional.townsIn(box)]) : undefined;
    const town = onMap ?? townOf(point, [...this.#world.townsIn(box)]);
    return {
      ...point,
      kind: "coordinates",
      name: formatPoint(point),
      town: town?.name ?? null,
      country: town?.country,
      routable,
    };
  }
}
