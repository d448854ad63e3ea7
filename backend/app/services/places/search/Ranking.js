import { sortedBy } from "../geography.js";
import { houseKeyOf } from "../words.js";
import { candidatesFor } from "./candidates.js";
import { compoundsOf, partsOf, readingsOf, withoutFillers } from "./readings.js";
import { WHOLLY_NAMED, placeScore, textScore } from "./score.js";
import { Slips } from "./slips.js";

const MAX_RESULTS = 8;

// With its region and country.
const MOST_TOWN_WORDS = 8;

// On the scale of score.js.
const HOUSE = { exact: 2, lettered: 1, missing: -0.5, notAStreet: -4.5 };
const TRAILING = { asTyped: 6.5, guess: 2 };

/** One search: reads the query in ever looser ways, and keeps each place's best score. */
export class Ranking {
  #regional;
  #world;
  #near;
  #hits = new Map();

  constructor(regional, world, near) {
    this.#regional = regional;
    this.#world = world;
    this.#near = near;
  }

  bestFor(query) {
    const readings = readingsOf(query);
    for (const reading of readings) this.#collect(reading);

    if (!this.#isSettled()) {
      const looser = readings.flatMap(withoutFillers);
      const slips = new Slips([this.#regional, this.#world], this.#hits.size === 0);
      const slipped = readings.flatMap((reading) => slips.applyTo(reading));
      for (const reading of [...looser, ...slipped]) this.#collect(reading, true);
    }
    if (this.#hits.size === 0) {
      for (const reading of compoundsOf(query).flatMap(readingsOf)) this.#collect(reading, true);
    }
    if (this.#hits.size === 0 && readings.length > 0) {
      for (const part of partsOf(readings.at(-1))) this.#collect(part);
    }

    const ranked = this.#ranked();
    const keepsUp = ({ score, isGuess }) =>
      score > ranked[0].score - (isGuess ? TRAILING.guess : TRAILING.asTyped);
    return ranked.filter(keepsUp).slice(0, MAX_RESULTS);
  }

  #ranked() {
    return sortedBy([...this.#hits.values()], ({ score }) => -score);
  }

  /** Whether the best place is on the map and named in full, so that no guess could beat it. */
  #isSettled() {
    const [best] = this.#ranked();
    return best?.routable && best.fit >= WHOLLY_NAMED && best.kind !== "poi" && !best.note;
  }

  #collect(reading, isGuess = false) {
    const { terms, number, penalty, ignores } = reading;
    const towns =
      terms.length <= MOST_TOWN_WORDS ? candidatesFor(this.#world, reading, this.#near) : [];
    // A town on the road map is in both indexes, and the regional record says more.
    const elsewhere = towns.filter(({ worldId }) => !this.#regional.holdsWorldTown(worldId));
    for (const candidate of [...candidatesFor(this.#regional, reading, this.#near), ...elsewhere]) {
      const fit = textScore(candidate, terms);
      if (fit === -Infinity || (ignores && fit < WHOLLY_NAMED)) continue;
      if (ignores) candidate.note = `Nothing here matches “${ignores}”.`;
      for (const place of number ? this.#housesOn(candidate, number) : [candidate]) {
        const score = fit - penalty + (place.bonus ?? 0) + placeScore(place, this.#near);
        const key = `${place.name} ${place.lat} ${place.lng}`;
        if (this.#hits.get(key)?.score >= score) continue;
        this.#hits.set(key, Object.assign(place, { score, fit, isGuess }));
      }
    }
  }

  #housesOn(place, number) {
    if (place.kind !== "street") return [{ ...place, bonus: HOUSE.notAStreet }];
    const key = houseKeyOf(number);
    const houses = this.#regional.addresses(place.draftId, key).map((house) => ({
      ...place,
      ...house,
      kind: "address",
      name: `${place.name} ${house.number}`,
      bonus: house.key === key ? HOUSE.exact : HOUSE.lettered,
    }));
    if (houses.some(({ bonus }) => bonus === HOUSE.exact)) return houses;
    const note = [place.note, `No number ${number} here, so this is the street.`].join(" ").trim();
    return [...houses, { ...place, note, bonus: HOUSE.missing }];
  }
}
