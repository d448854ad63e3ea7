// A payment is `{ participantId, amount, paidAt }`, with the time in milliseconds.
import { isSameAmount, isZeroAmount, padAmount, paymentStanding } from "#domain";

import { ApiError } from "../../core/ApiError.js";

const entryOf = (entries, participantId) =>
  entries.find((entry) => entry.participantId === participantId);

/** A line's `status` and `balance`, the amount marked `paid` if any, and whether it is `owing`. */
export function standingOf({ payload, payments }, line) {
  const paid = entryOf(payments, line.participantId)?.amount;
  const { status, balance } = paymentStanding(line.amount, paid, payload.currency);
  return { status, balance, paid, owing: status === "unpaid" || status === "short" };
}

/** The line that a claim is for. Refuses a claim that does not fit the link as it is now. */
export function claimedLine({ payload }, { participantId, amount }) {
  const line = entryOf(payload.lines, participantId);
  if (!line) throw new ApiError(422, "unknown_participant", "That person is not on this trip.");
  if (amount !== undefined && !isSameAmount(amount, line.amount)) {
    throw new ApiError(409, "outdated", "That person's share has changed. Check the new amount.");
  }
  if (isZeroAmount(line.amount)) {
    throw new ApiError(422, "nothing_to_pay", "That person has nothing to pay.");
  }
  return line;
}

/** The payments after someone says that they have paid their share. */
export function withClaim(share, claim, now) {
  const line = claimedLine(share, claim);
  // A repeat keeps its first time, and money that is due back stays on record.
  if (!standingOf(share, line).owing) return share.payments;
  const { participantId } = line;
  return [
    ...share.payments.filter((payment) => payment.participantId !== participantId),
    { participantId, amount: padAmount(line.amount, share.payload.currency), paidAt: now },
  ];
}

/** The payments after an upload: for each person still listed, the later of payment and mark. */
export function withMarks({ payload, payments }, marks, now) {
  return payload.lines.flatMap(({ participantId }) => {
    const payment = entryOf(payments, participantId);
    const mark = entryOf(marks, participantId);
    if (!mark) return payment ?? [];

    // A phone whose clock was put back gives a negative age.
    const markedAt = now - Math.min(Math.max(Math.round(mark.ageMs), 0), now);
    if (payment?.paidAt > markedAt) return payment;
    if (mark.amount === null || isZeroAmount(mark.amount)) return [];
    return { participantId, amount: padAmount(mark.amount, payload.currency), paidAt: markedAt };
  });
}
