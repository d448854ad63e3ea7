import { boxAround, haversineKm } from "#domain";

import { centreOf, nearestTo } from "../geography.js";
import { isNearRoad } from "../roadCells.js";
import { fold, houseKeyOf, keyOf, spellingsOf } from "../words.js";
import { categoryWords } from "./categoryWords.js";

const ADDRESS_VOTE_KM = 0.25;
const SAME_STREET_KM = 1.5;
const SAME_POI_KM = 0.25;
const UNMAPPED_STREET_IMPORTANCE = 2.1;
const LONGEST_RANGE = 20;

/** The numbers under which a house is found: "12-16" under 12, 14 and 16, and "3;5" under both. */
function numberKeys(number) {
  const parts = number.split(/[;,+&-]/).map(houseKeyOf);
  const [first, last] = /^(\d+) ?- ?(\d+)$/.exec(number)?.slice(1).map(Number) ?? [];
  if (last - first <= LONGEST_RANGE) {
    for (let between = first + 2; between < last; between += 2) parts.push(String(between));
  }
  return parts.filter(Boolean);
}

/** Gives each feature its town. Addresses go first, since a road follows the houses along it. */
function sortIntoTowns(scratch, finder) {
  for (const type of ["address", "road", "poi"]) {
    for (const feature of scratch.features(type)) {
      // Houses may say Aeulestrasse where the road says Äulestrasse.
      const key = keyOf(feature.names[0]).replace(/(?<=[aou])e/g, "");
      if (!key) continue;
      const houses =
        type === "road" ? scratch.addressesIn(key, boxAround(feature, ADDRESS_VOTE_KM)) : [];
      const townId = nearestTo(feature, houses)?.townId ?? finder.townIdAt(feature, feature.city);
      scratch.addPiece({ ...feature, key, townId });
    }
  }
}

function* namesakesInOneTown(scratch) {
  let group = [];
  for (const piece of scratch.piecesByNameAndTown()) {
    if (group.length > 0 && (group[0].key !== piece.key || group[0].townId !== piece.townId)) {
      yield group;
      group = [];
    }
    group.push(piece);
  }
  if (group.length > 0) yield group;
}

/** Splits pieces into the groups that hang together with gaps under `km`. */
function clusters(pieces, km) {
  const groups = [];
  let rest = pieces;
  while (rest.length > 0) {
    const group = [rest.pop()];
    for (const member of group) {
      const apart = [];
      for (const piece of rest) (haversineKm(member, piece) < km ? group : apart).push(piece);
      rest = apart;
    }
    groups.push(group);
  }
  return groups;
}

function draftOf(index, finder, kind, pieces, { names, lat, lng, townId }) {
  const point = { lat, lng };
  const otherNames = new Set(pieces.flatMap((piece) => piece.names));
  return {
    kind,
    name: names[0],
    names: spellingsOf(names[0]),
    aliases: [...otherNames].flatMap(spellingsOf),
    ...point,
    routable: isNearRoad(index, point),
    ...finder.areaAt(point, townId),
  };
}

const mostImportant = (pieces) =>
  pieces.reduce((best, piece) => (piece.importance > best.importance ? piece : best));

function draftStreet(index, finder, pieces) {
  const roads = pieces.filter(({ type }) => type === "road");
  const lead = roads.length > 0 ? mostImportant(roads) : { importance: UNMAPPED_STREET_IMPORTANCE };
  const main =
    roads.length > 0 ? roads.filter((road) => road.importance > lead.importance - 0.5) : pieces;
  const draftId = index.scratch.addDraft({
    ...draftOf(index, finder, "street", pieces, nearestTo(centreOf(main), main)),
    // A long street is better known than a short one.
    importance: lead.importance + Math.log10(pieces.length) / 5,
  });
  // A house with a number of its own is kept over a range that includes it.
  const houses = pieces.filter(({ type }) => type === "address");
  for (const house of houses.sort((first, second) => first.number.length - second.number.length)) {
    const routable = Number(isNearRoad(index, house));
    for (const key of numberKeys(house.number))
      index.addAddress({ ...house, draftId, key, routable });
  }
}

function draftPoi(index, finder, pieces) {
  const lead = mostImportant(pieces);
  const draft = draftOf(index, finder, "poi", pieces, lead);
  const category = categoryWords(lead.category);
  index.scratch.addDraft({
    ...draft,
    aliases: [...draft.aliases, ...category.map((word) => `${word} ${draft.names[0]}`)],
    importance: lead.importance,
    category: lead.category,
    street: lead.street,
  });
}

function draftTown(index, finder, town) {
  const area =
    town.reachKm > 0 ? finder.areaOfTown(town) : finder.areaAt(town, finder.townIdAt(town));
  index.scratch.addDraft({ ...town, ...area, kind: "town", routable: isNearRoad(index, town) });
}

/** Drafts the map's towns, and joins its pieces into one place for each street or point of interest. */
export function draftPlaces(index, finder) {
  for (const town of index.scratch.towns()) draftTown(index, finder, town);
  sortIntoTowns(index.scratch, finder);
  for (const namesakes of namesakesInOneTown(index.scratch)) {
    const streetPieces = namesakes.filter(({ type }) => type !== "poi");
    // A bus stop is named after its street or town, and would only repeat it.
    const isRepeat = ({ category, names, townId }) =>
      category === "bus_stop" &&
      (streetPieces.length > 0 || finder.town(townId).names.includes(fold(names[0])));
    const pois = namesakes.filter((piece) => piece.type === "poi" && !isRepeat(piece));
    for (const pieces of clusters(streetPieces, SAME_STREET_KM)) draftStreet(index, finder, pieces);
    for (const pieces of clusters(pois, SAME_POI_KM)) draftPoi(index, finder, pieces);
  }
}
