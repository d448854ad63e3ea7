import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { Eta } from "eta";

import { fixDistance, isZeroAmount, minorDigits } from "#domain";

import { standingOf } from "../services/shares/payments.js";

const eta = new Eta({
  views: fileURLToPath(new URL(".", import.meta.url)),
  cache: true,
  rmWhitespace: true,
});

const STYLE = readFileSync(new URL("page.css", import.meta.url), "utf8").replace(
  /\s*([{};])\s*/g,
  "$1",
);

// The data: image is an empty icon, which saves the browser a request for one.
export const CONTENT_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash("sha256").update(STYLE).digest("base64")}'`,
  "img-src data:",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join("; ");

// A page without scripts cannot learn the reader's time zone.
const EXPIRY_FORMAT = new Intl.DateTimeFormat("en-GB", {
  dateStyle: "long",
  timeStyle: "short",
  timeZone: "UTC",
});
const DISTANCE_FORMAT = new Intl.NumberFormat("en");
const currencyFormats = new Map();

const PROBLEMS = {
  400: { heading: "That did not work", advice: "Open the link that you were sent, and try again." },
  404: {
    heading: "This result is expired or not found",
    advice: "The trip may have been deleted. Check the link, or ask the organiser for a new one.",
  },
  410: {
    heading: "This result has expired",
    advice:
      "A link lasts seven days, and then its details are erased. Ask the organiser for a new one.",
  },
  429: { heading: "Too many requests", advice: "Wait a minute, then reload this page." },
  500: { heading: "Something went wrong", advice: "Reload this page in a moment." },
};

/** Intl reads decimal text exactly. Its own idea of a currency's decimals is not always ISO's. */
function amountWriter(currency) {
  if (!currencyFormats.has(currency)) {
    const options = { style: "currency", currency, minimumFractionDigits: minorDigits(currency) };
    currencyFormats.set(currency, new Intl.NumberFormat("en", options));
  }
  return currencyFormats.get(currency).format;
}

function describePerson(share, line) {
  const { participantId, name, amount } = line;
  const { status, balance, paid, owing } = standingOf(share, line);
  return { participantId, name, amount, status, balance, paid, owing };
}

function render(template, title, data) {
  return eta.render("layout", { title, style: STYLE, body: eta.render(template, data) });
}

/** `marked` is the id of someone who has just confirmed; `outdated` says that a claim was not taken. */
export function resultPage(share, path, { marked, outdated }) {
  const { title, total, currency, distanceKm, distanceUnit = "km", lines } = share.payload;
  const people = lines.map((line) => describePerson(share, line));
  const payers = people.filter((person) => !isZeroAmount(person.amount));
  const settled = payers.filter((person) => !person.owing);
  return render("result", title, {
    title,
    path,
    total,
    people,
    outdated,
    money: amountWriter(currency),
    drawing: share.drawing,
    distance: `${DISTANCE_FORMAT.format(fixDistance(distanceKm, distanceUnit).value)} ${distanceUnit}`,
    paidCount: payers.length > 0 && `${settled.length} of ${payers.length} paid`,
    justMarked: settled.find((person) => person.participantId === marked),
    expiry: `${EXPIRY_FORMAT.format(share.expiresAt)} UTC`,
  });
}

export function confirmPage(share, path, line) {
  const { title, currency } = share.payload;
  return render("confirm", `Confirm: ${title}`, {
    title,
    path,
    person: describePerson(share, line),
    money: amountWriter(currency),
  });
}

export function problemPage(statusCode) {
  const problem = PROBLEMS[statusCode] ?? PROBLEMS[statusCode < 500 ? 400 : 500];
  return render("problem", problem.heading, problem);
}
