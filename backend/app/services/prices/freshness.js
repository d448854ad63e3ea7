export const FRESH_DAYS = 14;

/** The earliest time at which a price that is still offered `now` can have been published. */
export const freshSince = (now) => now - FRESH_DAYS * 24 * 60 * 60 * 1000;
