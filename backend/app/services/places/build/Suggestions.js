import { kmToNearest, sortedBy } from "../geography.js";

const COUNT = 6;
const POOL = 200;

/** Picks well-known places that lie far apart, from places offered most important first. */
export class Suggestions {
  #pool = [];

  consider(id, { name, lat, lng, importance, routable }) {
    if (routable && this.#pool.length < POOL && !/\d/.test(name)) {
      this.#pool.push({ id, lat, lng, importance });
    }
  }

  choose() {
    const chosen = this.#pool.splice(0, 1);
    const merit = (place) => place.importance + Math.log10(kmToNearest(place, chosen));
    while (chosen.length < COUNT && this.#pool.length > 0) {
      this.#pool = sortedBy(this.#pool, merit);
      chosen.push(this.#pool.pop());
    }
    return chosen.map(({ id }) => id);
  }
}
