import { TAG_DEGREES, cellTag } from "../geography.js";
import { wholeNameTag } from "../words.js";

/** Turns the drafts into searchable places, most important first. */
export function publishDrafts(index, onPlace) {
  for (const draft of index.scratch.draftsByImportance()) {
    const names = [...new Set(draft.names)];
    const aliases = [...new Set(draft.aliases)].filter((alias) => alias && !names.includes(alias));
    const tags = [
      ...[...names, ...aliases].map(wholeNameTag),
      ...TAG_DEGREES.map((degrees) => cellTag(draft, degrees)),
    ];
    const place = {
      ...draft,
      routable: Number(draft.routable),
      names: names.join("|"),
      aliases: aliases.join("|"),
    };
    const id = index.addPlace(place, {
      name: place.names,
      alias: place.aliases,
      area: draft.areaWords,
      tag: tags.join(" "),
    });
    onPlace?.(id, draft);
  }
}
