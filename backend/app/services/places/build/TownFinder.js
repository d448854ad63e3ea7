import { boxAround, haversineKm } from "#domain";

import { cellOf, centreOfCell, remoteness, sortedBy, townOf } from "../geography.js";
import { distinctWords, fold } from "../words.js";
import { fromWorld, onSameSide, worldTownNear } from "./gatherTowns.js";

const PATCH_DEGREES = 0.02;
const SEARCH_KM = 25;
const SHORTLIST = 20;
const DISTRICT_KM = 1.5;
const NEIGHBOURS = 3;
const NEIGHBOUR_KM = 2;
const CACHE_ENTRIES = 500;

/** Points in one patch, about 2 km wide, share a shortlist of towns. */
export const patchOf = (point) => cellOf(point, PATCH_DEGREES);

/** Keeps recent results only, so that memory stays flat. */
function remembering() {
  const results = new Map();
  return (key, compute) => {
    if (results.size > CACHE_ENTRIES) results.clear();
    if (!results.has(key)) results.set(key, compute());
    return results.get(key);
  };
}

// A city has names in dozens of scripts, too many to repeat for each of its streets.
const wordsOf = (town) => [
  ...town.names,
  ...town.aliases.filter((alias) => /^[ -~]+$/.test(alias)),
];

/** Tells which town and district a point lies in, by boundaries where the map has them, and by the towns' centres and sizes. */
export class TownFinder {
  #index;
  #world;
  #shortlists = remembering();
  #towns = remembering();
  #areas = remembering();

  constructor(index, world) {
    this.#index = index;
    this.#world = world;
  }

  /** Ids below zero stand for the world's towns, which serve where the map has none near. */
  town(id) {
    return this.#towns(id, () =>
      id > 0 ? this.#index.scratch.town(id) : { ...fromWorld(this.#world.places([-id])[0]), id },
    );
  }

  #around(point) {
    const patch = patchOf(point);
    return this.#shortlists(patch, () => {
      const centre = centreOfCell(patch, PATCH_DEGREES);
      const all = this.#index.scratch.townsIn(boxAround(centre, SEARCH_KM));
      const best = (towns) =>
        sortedBy(towns, (town) => remoteness(centre, town))
          .slice(0, SHORTLIST)
          .map(({ id }) => this.town(id));
      const towns = best(all.filter((town) => town.reachKm > 0));
      if (towns.length === 0)
        towns.push(this.town(-worldTownNear(this.#index, this.#world, centre).id));
      return { towns, districts: best(all.filter((town) => town.reachKm === 0)) };
    });
  }

  /** `statedName` is the town that an address gives, which wins when such a town is near. */
  townIdAt(point, statedName) {
    const { towns } = this.#around(point);
    const stated = statedName && fold(statedName);
    const named = (list) => towns.find((town) => town[list].includes(stated));
    const town = stated && (named("names") ?? named("aliases"));
    return (town || townOf(point, onSameSide(this.#index.boundaries.containing(point), towns))).id;
  }

  /** The stored area of a point in a town: its label's parts, and the words that narrow a search to it. */
  areaAt(point, townId) {
    const { towns, districts } = this.#around(point);
    const isNear = (town) => remoteness(point, town) < NEIGHBOUR_KM;
    const closest = (list) => sortedBy(list, (town) => remoteness(point, town));
    const district = closest(districts).find((town) => haversineKm(point, town) < DISTRICT_KM);
    // A street can run on into the next town, so a search may name a neighbour instead.
    const neighbours = closest(towns.filter((town) => town.id !== townId && isNear(town))).slice(
      0,
      NEIGHBOURS,
    );
    const boundaries = this.#index.boundaries.containing(point);
    const ids = (list) => list.map(({ id }) => id).sort();
    return this.#areas([townId, district?.id, ids(neighbours), ids(boundaries)].join(" "), () =>
      this.#storeArea(this.town(townId), district, neighbours, boundaries),
    );
  }

  /** The area of a town itself, which is only its region and country. */
  areaOfTown(town) {
    const { region, country } = town;
    const boundaries = this.#index.boundaries.containing(town);
    const words = distinctWords([town.areaWords, ...boundaries.map(({ words }) => words)]);
    const areaId = this.#index.addArea({ region, country, words, nearbyWords: "" });
    return { areaId, areaWords: words };
  }

  #storeArea(town, district, neighbours, boundaries) {
    const words = distinctWords([...wordsOf(town), ...(district?.names ?? []), town.areaWords]);
    const nearbyWords = distinctWords([
      ...boundaries.map((boundary) => boundary.words),
      ...neighbours.flatMap(wordsOf),
    ]);
    const areaId = this.#index.addArea({
      district: district?.name ?? null,
      town: town.name,
      region: town.region,
      country: town.country,
      townLat: town.lat,
      townLng: town.lng,
      words,
      nearbyWords,
    });
    return { areaId, areaWords: `${words} ${nearbyWords}` };
  }
}
