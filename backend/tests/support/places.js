import assert from "node:assert/strict";

import { backendOn } from "./routing.js";

/** Like `backendOn`, with `find` for an answer's places and `best` for the first of them. */
export function searchOn(makeDataDir) {
  const backend = backendOn(makeDataDir);
  const get = (query) => backend.server.inject({ url: "/places", query });
  async function find(q, near) {
    const response = await get({ q, ...(near && { near }) });
    assert.equal(response.statusCode, 200, response.body);
    return response.json();
  }
  const best = async (q, near) => (await find(q, near))[0];

  /** Checks the first label for each of `{ label: [queries] }`. */
  async function assertFinds(wanted) {
    for (const [label, queries] of Object.entries(wanted)) {
      for (const q of queries) assert.equal((await best(q))?.label, label, `for "${q}"`);
    }
  }
  return Object.assign(backend, { get, find, best, assertFinds });
}

/** The share of `items` for which `isTrue` resolves to true. */
export async function shareOf(items, isTrue) {
  let count = 0;
  for (const item of items) if (await isTrue(item)) count++;
  return count / items.length;
}

/** Whether `POST /routes` finds a road for a waypoint at this place. */
export async function engineAccepts(backend, { lat, lng }) {
  const [, code] = await backend.refusal([
    { lat, lng },
    { lat: lat + 0.00001, lng },
  ]);
  return code !== "off_map";
}
