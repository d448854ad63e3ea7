import { fromMinorUnits, toMinorUnits } from "./amounts.js";

/**
 * Where one person stands, given their share and the amount that was marked paid (or null).
 * `status` is "free", "unpaid", "paid", "short" or "over"; `balance` is owed, or due back if over.
 */
export function paymentStanding(share, paidAmount, currency) {
  const owed = toMinorUnits(share, currency);
  const paid = paidAmount == null ? 0n : toMinorUnits(paidAmount, currency);
  const standing = (status, units) => ({ status, balance: fromMinorUnits(units, currency) });

  if (paid > owed) return standing("over", paid - owed);
  if (owed === 0n) return standing("free", 0n);
  if (paid === owed) return standing("paid", 0n);
  return standing(paid === 0n ? "unpaid" : "short", owed - paid);
}
