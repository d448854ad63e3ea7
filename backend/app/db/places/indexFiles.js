import path from "node:path";

/** The world's towns, the same for every map. */
export const worldFile = (directory) => path.join(directory, "towns.sqlite");

/** Everything on the road map: its towns, streets, addresses and points of interest. */
export const regionalFile = (directory) => path.join(directory, "places.sqlite");
