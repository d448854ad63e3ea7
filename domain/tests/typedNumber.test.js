import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  attempt,
  readConsumption,
  readDistance,
  readExtraAmount,
  readOdometer,
  readPrice,
} from "../index.js";

const SEEDED = { seed: 20270106, numRuns: 500 };

test("reads amounts as people write them", () => {
  const spellings = {
    1234.5: ["1234,5", "1.234,50", "1,234.50", "1 234,5", "1'234.50", "1\u202f234,50 €", "١٢٣٤٫٥"],
    12.5: ["€12.50", "EUR 12,5", "12.5 eur", " 12,50 ", "１２．５", "१२.५", "R$ 12,50", "12,5 zł"],
    100000: ["1,00,000", "100.000", "100 000", "١٠٠٬٠٠٠"],
    0.5: [".5", ",50", "00.5"],
    12: ["12.", "012"],
  };
  for (const [value, texts] of Object.entries(spellings)) {
    for (const text of texts)
      assert.equal(Number(readExtraAmount(text, "EUR")), Number(value), text);
  }
});

test("refuses text that is not wholly a number", () => {
  const texts = ["", "abc", "12abc", "1.2.3", "1,2,3", "1 2", "12 50", "1e3", "5k", "50¢", "30p"];
  for (const text of [...texts, "-5", "1/2", "1,23.4", ".", "1.234.56", "1_000", "½", "10²"]) {
    assert.ok(attempt(() => readExtraAmount(text, "EUR")).error, text);
  }
});

test("three digits after one mark take the reading that the field allows", () => {
  assert.equal(readPrice("1,799", "L", "EUR").value, "1.799");
  assert.equal(readConsumption("6.500", "L100").value, "6.500");
  assert.equal(readExtraAmount("1,000", "JPY"), "1000");
  assert.equal(readExtraAmount("1.000", "EUR"), "1000");
  assert.equal(readExtraAmount("0,845", "JOD"), "0.845");
  assert.equal(readOdometer("45,200", "km").value, "45200");
});

test("asks when both readings are allowed, and each offered answer reads one way", () => {
  const { choices } = attempt(() => readDistance("1,200", "km")).error;
  assert.deepEqual(
    choices.map(({ text }) => readDistance(text, "km").value),
    ["1.2", "1200"],
  );
  const dinars = attempt(() => readExtraAmount("1.255", "KWD")).error.choices;
  assert.equal(Number(readExtraAmount(dinars[0].text, "KWD")), 1.255);
});

test("a number written in any locale is read rightly or refused", () => {
  const locales = ["en", "de", "fr", "de-CH", "en-IN", "ar-EG", "fa", "bn", "sv", "pt-BR", "my"];
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 49_999_999 }),
      fc.integer({ min: 0, max: 3 }),
      fc.constantFrom(...locales),
      (steps, places, locale) => {
        const number = (steps % (49_999 * 10 ** places)) / 10 ** places || 1;
        const text = number.toLocaleString(locale, { minimumFractionDigits: places });
        const { value, error } = attempt(() => readDistance(text, "km"));
        if (error)
          assert.ok(
            error.choices.some((choice) => Number(choice.value) === number),
            text,
          );
        else assert.equal(Number(value.value), number, text);
      },
    ),
    SEEDED,
  );
});

test("no digit is ever dropped from what was typed", () => {
  const digitsOf = (text) => text.replace(/\D/g, "").replace(/^0+/, "");
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' €-ek") }), (text) => {
      const { value } = attempt(() => readExtraAmount(text, "KWD"));
      if (value) assert.equal(digitsOf(value), digitsOf(text));
    }),
    SEEDED,
  );
});
