import { InputError } from "../InputError.js";

// Control characters can arrive by pasting, and have no place in a name.
// eslint-disable-next-line no-control-regex
const GAPS = /[\s\u0000-\u001f\u007f]+/g;

export const tidyText = (text) => text.replace(GAPS, " ").trim();

export const isBlank = (text) => tidyText(text) === "";

export const nameKey = (name) => tidyText(name).normalize("NFKC").toLowerCase().replace(/ /g, "");

export const isSameName = (first, second) => nameKey(first) === nameKey(second);

export function readText(text, { name, longest, optional = false }) {
  const tidy = tidyText(text);
  if (tidy === "" && !optional) throw new InputError(`${name} is missing.`);
  if (tidy.length > longest) throw new InputError(`${name} can be at most ${longest} characters.`);
  return tidy;
}
