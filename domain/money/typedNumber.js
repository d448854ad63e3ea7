import { InputError, attempt } from "../InputError.js";
import { dropTrailingZeros } from "./decimal.js";

const LONGEST_TEXT = 40;

// The zero of each script's digits.
const SCRIPT_ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50,
  0xed0, 0xf20, 0x1040, 0x1090, 0x17e0, 0x1810, 0xff10,
];
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// Cent and penny signs are left out: they change the value.
const CURRENCY_SIGN = String.raw`(?:[a-z]{0,3}\$|[£¤¥฿៛֏؋৳円元원\u20a1-\u20c1]|(?:kr|zł|kč|ft|lei|лв|руб|грн|rs|rp|rm|fr|tl)\.?|r)`;
const WIDE_MARKS = { "．": ".", "。": ".", "，": ",", "،": ",", "￥": "¥" };
const GROUP_ONLY_MARKS = /[\s'’\u066c]+/g;
// Groups of three, or the Indian pattern 1,00,000.
const GROUPED = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$|^[1-9]\d?([, ])(\d{2}\3)+\d{3}$/;

function toLatin(character) {
  const point = character.codePointAt(0);
  const zero = SCRIPT_ZEROS.find((start) => point >= start && point <= start + 9);
  return zero ? String(point - zero) : (WIDE_MARKS[character] ?? character);
}

function stripCurrency(text, currency) {
  const sign = currency ? `(?:${currency}|${CURRENCY_SIGN})` : CURRENCY_SIGN;
  return text.replace(new RegExp(`^${sign}\\s*|\\s*${sign}$`, "i"), "");
}

/** The digits before the decimal mark, or null when their grouping is not a real one. */
function readWhole(text) {
  if (/^\d*$/.test(text)) return text.replace(/^0+/, "") || "0";
  return GROUPED.test(text) ? text.replace(/\D/g, "") : null;
}

function readWithDecimalMark(text) {
  const match = /^(.*)([.,\u066b])(\d*)$/.exec(text);
  if (!match || match[1].includes(match[2])) return null;
  const whole = readWhole(match[1]);
  return whole && (match[3] ? `${whole}.${match[3]}` : whole);
}

/** Every value that the text could mean, as plain decimal text. The smaller comes first. */
function possibleReadings(typed, currency) {
  const latin = [...typed.replace(DIRECTION_MARKS, "").trim()].map(toLatin).join("");
  const text = stripCurrency(latin, currency).replace(GROUP_ONLY_MARKS, " ");
  return /\d/.test(text) ? [readWithDecimalMark(text), readWhole(text)].filter(Boolean) : [];
}

/** Spells a reading so that it reads one way only: 1.255 becomes "1.2550". */
function unambiguousText(reading) {
  const short = dropTrailingZeros(reading);
  return possibleReadings(short).length > 1 ? `${short}0` : short;
}

/**
 * Reads a number as people type it and returns plain decimal text. `check` throws for a value that
 * the field refuses; that, and `decimals`, settle whether "1,200" is 1.2 or 1200.
 */
export function readTypedNumber(typed, { name, check, currency, decimals = Infinity }) {
  if (typed.trim() === "") throw new InputError(`${name} is missing.`);
  if (/^\s*[-−]/.test(typed)) throw new InputError(`${name} cannot be negative.`);
  const all = typed.length > LONGEST_TEXT ? [] : possibleReadings(typed, currency);
  if (all.length === 0) throw new InputError(`${name} must be a number, such as 12 or 6.5.`);

  const readings = all.length > 1 && decimals < 3 ? all.slice(1) : all;
  const verdicts = readings.map((reading) => attempt(() => check(reading)));
  const valid = readings.filter((_, index) => !verdicts[index].error);
  if (valid.length === 0) throw verdicts[0].error;
  if (valid.length === 1) return valid[0];

  const choices = valid.map((value) => ({
    value: dropTrailingZeros(value),
    text: unambiguousText(value),
  }));
  throw new InputError(
    `${name} could be ${choices[0].value} or ${choices[1].value}. Which is it?`,
    {
      choices,
    },
  );
}
