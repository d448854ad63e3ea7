import { TAG_DEGREES, cellTag } from "../geography.js";
import { wholeNameTag } from "../words.js";

// A longer alias starts few other names, so it is found without a tag of its own.
const SHORT_ALIAS = 6;

/** Makes a draft a searchable place and returns its id. Publish the most important first. */
export function publish(index, draft) {
  const names = [...new Set(draft.names)];
  const aliases = [...new Set(draft.aliases)].filter((alias) => alias && !names.includes(alias));
  const tags = [
    ...[...names, ...aliases.filter((alias) => alias.length <= SHORT_ALIAS)].map(wholeNameTag),
    ...TAG_DEGREES.map((degrees) => cellTag(draft, degrees)),
  ];
  const { draftId, kind, name, lat, lng, importance, areaId, category, street, worldId, reachKm } =
    draft;
  const place = {
    draftId,
    kind,
    name,
    lat,
    lng,
    importance,
    areaId,
    category,
    street,
    worldId,
    reachKm,
    routable: Number(draft.routable),
    names: names.join("|"),
    aliases: aliases.join("|"),
  };
  return index.addPlace(place, {
    name: place.names,
    alias: place.aliases,
    area: draft.areaWords,
    tag: tags.join(" "),
  });
}
