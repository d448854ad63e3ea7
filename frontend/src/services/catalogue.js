import { createCatalogueSearch } from "@tripcost/domain/catalogue/search.js";

import entries from "../../assets/catalogue.json";

let search;

/** The index is built by the first search. */
export function searchCatalogue(text, limit) {
  search ??= createCatalogueSearch(entries);
  return search(text, { limit });
}
