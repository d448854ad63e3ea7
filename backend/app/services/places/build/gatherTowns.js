import { boxAround, haversineKm } from "#domain";

import { reachKmOf, remoteness, sortedBy, townOf } from "../geography.js";
import { isNearRoad } from "../roadCells.js";
import { spellingsOf } from "../words.js";

const SAME_TOWN_KM = 4;
const SAME_NODE_KM = 1.5;
const NEAREST_TOWNS = 12;
const MARGIN_DEGREES = 0.05;
const ARTICLE = /^(?:[a-z]{1,3}) (?=.{3})/;

const withoutArticle = (folded) => folded.replace(ARTICLE, "");
const listOf = (joined) => joined.split("|").filter(Boolean);

/** The towns that share the smallest boundary with a point; all of them when none does. */
export function onSameSide(boundaries, towns) {
  const within = ({ id }) =>
    towns.filter((town) => town.reachKm > 0 && town.boundaryIds.includes(id));
  return boundaries.map(within).find((found) => found.length > 0) ?? towns;
}

const boundaryIdsAt = (index, point) => index.boundaries.containing(point).map(({ id }) => id);

/** The nearest of the world's towns, however far and if possible not across a border. */
export function worldTownNear(index, world, point) {
  for (let km = 10; ; km *= 4) {
    const around = sortedBy([...world.townsIn(boxAround(point, km))], (town) =>
      remoteness(point, town),
    )
      .slice(0, NEAREST_TOWNS)
      .map((town) => ({ ...town, boundaryIds: boundaryIdsAt(index, town) }));
    const town = townOf(point, onSameSide(index.boundaries.containing(point), around));
    if (town) return town;
  }
}

export function fromWorld(town) {
  const { name, lat, lng, importance, reachKm, worldId, region, country, areaWords } = town;
  const spellings = { names: listOf(town.names), aliases: listOf(town.aliases) };
  return {
    name,
    lat,
    lng,
    importance,
    reachKm,
    worldId,
    region,
    country,
    areaWords,
    ...spellings,
    boundaryIds: [],
  };
}

/** The town already gathered that `names` at `point` is another record of. Main names count most. */
function twinOf(scratch, point, names) {
  const bare = new Set(names.map(withoutArticle));
  const around = sortedBy(scratch.townsIn(boxAround(point, SAME_TOWN_KM)), (town) =>
    haversineKm(point, town),
  ).map(({ id }) => scratch.town(id));
  const sharing = (list) =>
    around.find((town) => town[list].some((name) => bare.has(withoutArticle(name))));
  return sharing("names") ?? sharing("aliases");
}

function addMapTown(index, world, { names, englishName, population, isDistrict, lat, lng }) {
  const spellings = names.flatMap(spellingsOf);
  const point = { lat, lng };
  const twin = twinOf(index.scratch, point, spellings);
  // A town may be mapped as both a point and an area, or lie in two extracts.
  const isRepeat = twin?.onMap && twin.names.includes(spellings[0]);
  if (isRepeat && haversineKm(point, twin) < SAME_NODE_KM) return;
  const known = twin?.onMap ? undefined : twin;
  const { region, country, areaWords } = known ?? worldTownNear(index, world, point);
  const mainNames = [names[0], englishName].filter(Boolean).flatMap(spellingsOf);
  index.scratch.saveTown({
    ...known,
    ...point,
    region,
    country,
    areaWords,
    onMap: true,
    boundaryIds: boundaryIdsAt(index, point),
    name: englishName ?? known?.name ?? names[0],
    names: [...mainNames, ...(known?.names ?? [])],
    aliases: [...spellings, ...(known?.aliases ?? [])],
    importance: known?.importance ?? Math.log10(population),
    reachKm: isDistrict ? 0 : known?.reachKm || reachKmOf(population),
  });
}

/**
 * Collects the towns on the road map: GeoNames' that a road reaches, merged with OpenStreetMap's.
 * A town with no reach is a district, which only helps to tell places apart.
 */
export function gatherTowns(index, world, extents) {
  for (const { south, north, west, east } of extents) {
    const box = {
      south: south - MARGIN_DEGREES,
      north: north + MARGIN_DEGREES,
      west: west - MARGIN_DEGREES,
      east: east + MARGIN_DEGREES,
    };
    for (const town of world.townsIn(box)) {
      if (!isNearRoad(index, town)) continue;
      const boundaryIds = boundaryIdsAt(index, town);
      index.scratch.saveTown({ ...fromWorld(town), id: town.worldId, boundaryIds });
    }
  }
  for (const town of index.scratch.features("town")) addMapTown(index, world, town);
}
