import { InputError } from "#domain";

const MOST_FAULTY_SHARE = 0.1;
// A handful of bad rows says nothing about a file, however short it is.
const FEW_ROWS = 3;

/** Counts skipped rows by reason, and keeps the first of each as an example. */
export class SkippedRows {
  counts = {};
  #examples = {};

  add = (reason, example) => {
    this.counts[reason] = (this.counts[reason] ?? 0) + 1;
    this.#examples[reason] ??= example;
  };

  /** Many rows with these faults mean that the file is misread, so the rest is not trusted. */
  refuseIfMany(reasons, total, noun) {
    const countOf = (reason) => this.counts[reason] ?? 0;
    const faulty = reasons.reduce((sum, reason) => sum + countOf(reason), 0);
    if (faulty < total && faulty <= Math.max(FEW_ROWS, total * MOST_FAULTY_SHARE)) return;
    const [reason] = reasons.toSorted((first, second) => countOf(second) - countOf(first));
    const example = this.#examples[reason].replace(/\p{Cc}/gu, " ").slice(0, 120);
    throw new InputError(
      `${countOf(reason)} of ${total} ${noun} are ${reason}, such as ${example}.`,
    );
  }
}
