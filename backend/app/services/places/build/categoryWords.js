const WORDS = new Map(
  Object.entries({
    aerodrome: ["airport"],
    station: ["railway train station"],
    halt: ["railway train station"],
    bus_station: ["bus station"],
    ferry_terminal: ["ferry terminal"],
    fuel: ["petrol gas fuel station"],
    camp_site: ["campsite camping"],
    townhall: ["town hall"],
  }),
);

const SELF_NAMED = new Set(
  "beach castle hospital hostel hotel museum parking pharmacy restaurant stadium supermarket university zoo".split(
    " ",
  ),
);

/** The English words for a kind of place, so that "vaduz castle" finds Schloss Vaduz. */
export const categoryWords = (category) =>
  WORDS.get(category) ?? (SELF_NAMED.has(category) ? [category] : []);
