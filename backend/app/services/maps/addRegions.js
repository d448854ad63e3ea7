import { buildMap } from "./buildMap.js";
import { checkSource, fetchRegion } from "./fetchRegion.js";
import { MapStore } from "./MapStore.js";
import { announceWait } from "./progress.js";

/**
 * Adds `.osm.pbf` files or URLs to the map: all of them or, on any failure, none.
 * Returns the map's `regions`, and whether it `changed`.
 */
export async function addRegions({ dataDir }, sources) {
  for (const source of sources) await checkSource(source);

  const store = new MapStore(dataDir);
  return store.exclusively(async () => {
    const earlier = store.current()?.regions ?? [];
    const regions = [...earlier];
    for (const source of sources) {
      const region = await fetchRegion(source, store.regionsFolder);
      if (!regions.some(({ file }) => file === region.file)) regions.push(region);
    }
    const changed = regions.length > earlier.length;
    return { changed, regions: changed ? await buildMap(store, regions) : earlier };
  }, announceWait);
}
