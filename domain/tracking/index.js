export { chunkSchema, packPoints, unpackPoints } from "./chunks.js";
export * from "./rides.js";
export { Track, isUsableFix, measureTrack } from "./Track.js";
