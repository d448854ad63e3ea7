import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { describe, test } from "node:test";
import { brotliDecompressSync, gunzipSync } from "node:zlib";

import { encodeLine } from "#domain";

import { backendForSuite, describeOnEachDatabase } from "./support/server.js";
import {
  TRIP,
  ageLink,
  crowdedTrip,
  shareClient,
  tripWith,
  visibleText,
} from "./support/shares.js";

const DEARER = tripWith("36.00", ["12.00", "12.00", "12.00"]);

describeOnEachDatabase("the share page", (backend) => {
  const api = shareClient(backend);
  const open = (url, headers) => backend.server.inject({ url, headers });
  const textOf = async ({ id }) => visibleText((await open(`/s/${id}`)).body);
  const askToMark = ({ id }, fields) => open(`/s/${id}/confirm?${new URLSearchParams(fields)}`);
  const confirm = ({ id }, fields) =>
    backend.server.inject({
      method: "POST",
      url: `/s/${id}`,
      headers: { "content-type": "application/x-www-form-urlencoded" },
      body: String(new URLSearchParams(fields)),
    });
  const BEN = { participantId: "ben", amount: "10.53" };

  test("shows the trip, each share and the small print", async () => {
    const link = await api.newLink();
    const { body } = await open(`/s/${link.id}/?fbclid=added-by-a-chat`);
    assert.match(body, /<path d="M[\d. ]+L/);
    const text = visibleText(body);
    assert.match(text, /Gothenburg to Varberg Distance 200 km Total €31.60/);
    assert.match(text, /0 of 3 paid Annika €10.54 I've paid Benedikt €10.53 I've paid/);
    assert.match(text, /No money moves.*estimates.*expires on \d+ \w+ \d{4}/);
  });

  test("writes miles and each currency's own decimals", async () => {
    for (const [currency, total, written] of [
      ["JPY", 3160, "¥3,160"],
      ["IQD", "1.005", "IQD 1.005"],
      ["EUR", "90071992547409.93", "€90,071,992,547,409.93"],
    ]) {
      const trip = { ...tripWith(total, [total]), currency, distanceUnit: "mi", polyline: null };
      assert.ok((await textOf(await api.newLink(trip))).includes(`124.3 mi Total ${written} `));
    }
  });

  test("asks before it marks, and only the POST changes anything", async () => {
    const link = await api.newLink();
    const question = await askToMark(link, BEN);
    assert.match(visibleText(question.body), /Benedikt €10.53 .* Yes, mark as paid/);
    assert.deepEqual(await api.paid(link), {});

    const answer = await confirm(link, BEN);
    assert.equal(answer.statusCode, 303);
    const text = visibleText((await open(answer.headers.location)).body);
    assert.match(text, /Benedikt is marked as paid.* 1 of 3 paid .* Benedikt €10.53 Paid/);
    assert.deepEqual(await api.paid(link), { ben: "10.53" });
    assert.equal((await askToMark(link, BEN)).headers.location, answer.headers.location);
  });

  test("an address cannot make it say that someone has paid", async () => {
    const { id } = await api.newLink();
    assert.doesNotMatch((await open(`/s/${id}?marked=ben`)).body, /is marked as paid/);
  });

  test("a line of zero has no button and is not counted", async () => {
    const link = await api.newLink(tripWith("31.60", ["0.00", "15.80", "15.80"]));
    assert.match(await textOf(link), /0 of 2 paid Annika €0.00 Nothing to pay Benedikt/);
  });

  test("after an edit it shows the difference, not a tick", async () => {
    const link = await api.newLink();
    await api.claim(link, "ann");
    await api.claim(link, "ben");
    await api.update(link, tripWith("32.00", ["8.00", "12.00", "12.00"]));
    const text = await textOf(link);
    assert.match(text, /Annika €8.00 €2.54 due back/);
    assert.match(text, /Benedikt €12.00 I've paid €1.47 still owed/);
    assert.doesNotMatch(text, /Paid/);
  });

  test("a claim from an outdated page is explained and not taken", async () => {
    for (const edit of [DEARER, tripWith("36.00", ["36.00"])]) {
      const link = await api.newLink();
      await api.update(link, edit);
      for (const answer of [await askToMark(link, BEN), await confirm(link, BEN)]) {
        assert.equal(answer.statusCode, 409);
        assert.match(visibleText(answer.body), /Nothing was marked as paid.*Total €36.00/);
      }
      assert.equal((await confirm(link, { participantId: "ann" })).statusCode, 400);
      assert.deepEqual(await api.paid(link), {});
    }
  });

  test("says when a link has expired or is gone", async () => {
    const link = await api.newLink();
    await ageLink(backend.db, link, 8);
    for (const answer of [await confirm(link, BEN), await open(`/s/${link.id}`)]) {
      assert.equal(answer.statusCode, 410);
      assert.match(visibleText(answer.body), /This result has expired/);
    }
    await api.remove(link);
    for (const id of [link.id, "cut-sho", "", "a/b/c"]) {
      const answer = await open(`/s/${id}`);
      assert.equal(answer.statusCode, 404);
      assert.match(visibleText(answer.body), /expired or not found/);
    }
  });

  test("names stay text", async () => {
    const markup = `"><img src=x onerror='y'>`;
    const fields = { participantId: markup, amount: "31.60" };
    const link = await api.newLink({
      ...TRIP,
      title: markup,
      lines: [{ ...fields, name: markup }],
    });
    const pages = [await open(`/s/${link.id}`), await askToMark(link, fields)];
    pages.push(await open((await confirm(link, fields)).headers.location));
    for (const { body } of pages) {
      assert.doesNotMatch(body, /<img/);
      assert.match(body, /&quot;&gt;&lt;img src=x onerror=&#39;y&#39;&gt;/);
    }
  });

  test("allows only its own style, and keeps out of caches and search engines", async () => {
    const { headers, body } = await open(`/s/${(await api.newLink()).id}`);
    const [, style] = /<style>(.*)<\/style>/s.exec(body);
    const hash = createHash("sha256").update(style).digest("base64");
    const policy = `default-src 'none'; style-src 'sha256-${hash}';`;
    assert.ok(headers["content-security-policy"].startsWith(policy));
    assert.equal(headers["cache-control"], "no-store");
    assert.equal(headers["referrer-policy"], "no-referrer");
    assert.match(headers["x-robots-tag"], /noindex/);
    assert.equal(headers["set-cookie"], undefined);
  });

  test("is under 15 KB with 60 people and a long route", async () => {
    const points = Array.from({ length: 20_000 }, (_, step) => ({
      lat: 50 + Math.sin(step / 170) / 9,
      lng: step / 4000,
    }));
    const { id } = await api.newLink({ ...crowdedTrip(60), polyline: encodeLine(points) });
    const plain = await open(`/s/${id}`, { "accept-encoding": "gzip;q=0" });
    const readers = { gzip: gunzipSync, "gzip, br": brotliDecompressSync };
    for (const [accepted, decompress] of Object.entries(readers)) {
      const { rawPayload } = await open(`/s/${id}`, { "accept-encoding": accepted });
      assert.ok(rawPayload.length < 15_000);
      assert.equal(String(decompress(rawPayload)), plain.body);
    }
  });
});

describe("under a path of a larger site", () => {
  const backend = backendForSuite({ settings: { PUBLIC_URL: "https://club.example/trips" } });

  test("the page's forms keep that path", async () => {
    const { id, link } = await shareClient(backend).newLink();
    assert.equal(link, `https://club.example/trips/s/${id}`);
    const { body } = await backend.server.inject(`/s/${id}`);
    assert.ok(body.includes(`action="/trips/s/${id}/confirm"`));
  });
});
