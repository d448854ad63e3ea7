import { haversineKm } from "../geo/distance.js";

const WORST_ACCURACY_M = 50;
const TOP_SPEED_KMH = 250;
const STANDING_RADIUS_M = 15;
const GAP_MS = 20_000;
const STRAY_LIMIT_MS = 30_000;
// Fixes older than the last one are a batch delivered late or twice, or else a clock set back.
const REPLAY_LIMIT_MS = 600_000;
const MS_PER_HOUR = 3_600_000;

/** Receivers with no position report (0, 0), or on iOS a negative accuracy. */
export function isUsableFix({ t, lat, lng, accuracyM }) {
  const accuracy = accuracyM ?? 0;
  return (
    [t, lat, lng].every(Number.isFinite) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180 &&
    (lat !== 0 || lng !== 0) &&
    accuracy >= 0 &&
    accuracy <= WORST_ACCURACY_M
  );
}

function speedKmh(from, to) {
  const km = haversineKm(from, to);
  if (to.t > from.t) return (km * MS_PER_HOUR) / (to.t - from.t);
  return km === 0 && to.t === from.t ? 0 : Infinity;
}

/**
 * Measures a drive one fix at a time, at a cost that does not grow with it.
 *
 * A fix that the car cannot have reached is a stray. Strays are dropped, unless they agree with
 * each other for so long that it must be the earlier fixes that were wrong.
 */
export class Track {
  /** The last point that counted, and the last believable fix, which may be standing still. */
  #kept = null;
  #seen = null;
  #fixCount = 0;
  #hasMoved = false;
  #strays = [];

  constructor({ distanceKm = 0, bridgedKm = 0 } = {}) {
    this.distanceKm = distanceKm;
    this.bridgedKm = bridgedKm;
  }

  /** Where the car is, or null before the first usable fix. */
  get position() {
    return this.#kept;
  }

  /** Takes `{ t, lat, lng, accuracyM, segment }`, and returns the points that it adds to the line. */
  add(fix) {
    if (!isUsableFix(fix)) return [];
    if (!this.#seen || fix.segment !== this.#seen.segment) return this.#anchorAt(fix);

    const lateMs = this.#seen.t - fix.t;
    if (this.#hasMoved && lateMs > 0 && lateMs < REPLAY_LIMIT_MS) return [];

    const speed = speedKmh(this.#seen, fix);
    const straySpeed = this.#speedFromStray(fix);
    if (speed <= TOP_SPEED_KMH && speed <= straySpeed) {
      this.#strays = [];
      return this.#advanceTo(fix);
    }

    if (straySpeed > TOP_SPEED_KMH) this.#strays = [];
    this.#strays.push(fix);
    const haveLasted = fix.t - this.#strays[0].t >= STRAY_LIMIT_MS;
    return haveLasted || this.#strays.length > this.#fixCount ? this.#followStrays() : [];
  }

  #speedFromStray(fix) {
    const stray = this.#strays[this.#strays.length - 1];
    const wasOnlyLate = stray?.t < this.#seen.t && this.#seen.t <= fix.t;
    return stray && !wasOnlyLate ? speedKmh(stray, fix) : Infinity;
  }

  #anchorAt(fix) {
    this.#kept = fix;
    this.#seen = fix;
    this.#fixCount = 1;
    this.#hasMoved = false;
    this.#strays = [];
    return [];
  }

  #advanceTo(fix, isGap = fix.t - this.#seen.t > GAP_MS) {
    const from = this.#kept;
    const km = haversineKm(from, fix);
    this.#seen = fix;
    this.#fixCount += 1;
    if (km * 1000 <= Math.max(STANDING_RADIUS_M, fix.accuracyM ?? 0)) return [];

    this.distanceKm += km;
    if (isGap) this.bridgedKm += km;
    // An anchor joins the line only once the car has driven away from it.
    const added = this.#hasMoved ? [fix] : [from, fix];
    this.#kept = fix;
    this.#hasMoved = true;
    return added;
  }

  #followStrays() {
    const [first, ...rest] = this.#strays;
    this.#strays = [];
    // In a tunnel some receivers repeat their last position, then jump. That jump was driven.
    const wasFrozen = this.#hasMoved && speedKmh(this.#kept, first) <= TOP_SPEED_KMH;
    const added = wasFrozen ? this.#advanceTo(first, true) : this.#anchorAt(first);
    return [...added, ...rest.flatMap((fix) => this.#advanceTo(fix))];
  }
}

/** The distance of raw fixes, and how much of it was bridged across gaps in a straight line. */
export function measureTrack(fixes) {
  const track = new Track();
  for (const fix of fixes) track.add(fix);
  return { distanceKm: track.distanceKm, bridgedKm: track.bridgedKm };
}
