/** A rule broken by what someone entered. The message is written for them to read. */
export class InputError extends Error {
  /** `choices` holds the readings of an ambiguous number, as `{ value, text }`. */
  constructor(message, { choices } = {}) {
    super(message);
    this.name = "InputError";
    this.choices = choices;
  }
}

/** Runs a rule and returns `{ value }` or `{ error }`, for forms that show both. */
export function attempt(rule) {
  try {
    return { value: rule() };
  } catch (error) {
    if (error instanceof InputError) return { error };
    throw error;
  }
}
