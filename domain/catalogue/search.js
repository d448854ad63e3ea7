import MiniSearch from "minisearch";

import { wordsOf } from "./words.js";

export function createCatalogueSearch(entries) {
  const index = new MiniSearch({ fields: ["make", "model", "energyType"], tokenize: wordsOf });
  index.addAll(entries.map((entry, id) => ({ ...entry, id })));
  return (text, { limit = 20 } = {}) =>
    index
      .search(text, { prefix: true, fuzzy: 0.25, combineWith: "AND" })
      .slice(0, limit)
      .map(({ id }) => entries[id]);
}
