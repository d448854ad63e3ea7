// A mark is `{ amount, at }`: what a person had paid (null for nothing) as of a time on this
// device's clock. Between the organiser's toggle and a claim from the link, the later one wins.
import { isZeroAmount, padAmount } from "../money/amounts.js";
import { paymentStanding } from "../money/standing.js";

/** Each person with their share, and where they stand. */
export function tripLines({ participants, quote, marks, currency }) {
  return participants.map((person, index) => ({
    person,
    share: quote.shares[index],
    tookLeftover: quote.tookLeftover[index],
    ...paymentStanding(quote.shares[index], marks[person.id]?.amount, currency),
  }));
}

/** `paid` of `owing` people have covered their share. A line of zero is in neither count. */
export function paidCount(trip) {
  const lines = tripLines(trip);
  const owing = lines.filter(({ share }) => !isZeroAmount(share));
  return {
    owing: owing.length,
    paid: owing.filter(({ status }) => status === "paid" || status === "over").length,
    isSettled: lines.every(({ status }) => status === "paid" || status === "free"),
  };
}

/** Marks a line as settled at its current amount, or puts a settled one back as it was. */
export function togglePaid(trip, personId, now) {
  const { share, status } = tripLines(trip).find(({ person }) => person.id === personId);
  const { amount: paid, before } = trip.marks[personId] ?? {};
  const mark =
    status === "paid"
      ? { amount: before && before !== share ? before : null }
      : { amount: isZeroAmount(share) ? null : share, ...(paid && { before: paid }) };
  return {
    ...trip,
    revision: trip.revision + 1,
    marks: { ...trip.marks, [personId]: { ...mark, at: now } },
  };
}

/** Takes in the server's payments. Times are compared as ages, so the two clocks may differ. */
export function mergeClaims(trip, { payments, now: serverNow }, now) {
  const marks = { ...trip.marks };
  for (const { participantId, amount, paidAt } of payments) {
    const at = now - (Date.parse(serverNow) - Date.parse(paidAt));
    const paid = padAmount(amount, trip.currency);
    const mark = marks[participantId];
    const isNews = !mark || (mark.at < at && mark.amount !== paid);
    if (isNews && trip.participants.some(({ id }) => id === participantId)) {
      marks[participantId] = { amount: paid, at };
    }
  }
  return { ...trip, marks };
}
