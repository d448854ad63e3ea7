import { paidCount } from "@tripcost/domain";

// Trips never change in place, so each is counted once however long the history is.
const counts = new WeakMap();

export function countOf(trip) {
  if (!counts.has(trip)) counts.set(trip, paidCount(trip));
  return counts.get(trip);
}

/** The label and tone of a trip's paid count. */
export function paidSummary(trip) {
  const { paid, owing, isSettled } = countOf(trip);
  return {
    label: owing === 0 ? "Nothing to pay" : `${paid} of ${owing} paid`,
    tone: isSettled ? "success" : "warning",
  };
}
