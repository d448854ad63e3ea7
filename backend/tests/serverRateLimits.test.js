import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { backendForSuite } from "./support/server.js";
import { TRIP, shareClient } from "./support/shares.js";

const LIMIT = 3;
const PUBLIC_URL = "https://trips.example";

/** Whether more than the limit gets through, when each request has `forwardedFor(index)`. */
async function passesLimit(server, remoteAddress, forwardedFor) {
  let answer;
  for (let index = 1; index <= LIMIT + 1; index++) {
    const headers = { "x-forwarded-for": forwardedFor(index) };
    answer = await server.inject({ url: "/shares/unknown", remoteAddress, headers });
  }
  return answer.statusCode !== 429;
}

const manyClients = (index) => `192.0.2.${index}`;
const forgedThen = (client) => (index) => `192.0.2.${index}, ${client}`;

for (const [situation, settings, peer, forwardedFor, countedApart] of [
  ["a forged header, by default", {}, "127.0.0.1", manyClients, false],
  ["clients of a proxy on this machine", { PUBLIC_URL }, "127.0.0.1", manyClients, true],
  ["a header forged through it", { PUBLIC_URL }, "::1", forgedThen("203.0.113.9"), false],
  ["the same from this machine", { PUBLIC_URL }, "127.0.0.1", forgedThen("127.0.0.1"), false],
  ["a header forged from elsewhere", { PUBLIC_URL }, "203.0.113.9", manyClients, false],
  ["a proxy that is not trusted", { PUBLIC_URL, TRUST_PROXY: "none" }, "::1", manyClients, false],
  ["clients of a named proxy", { TRUST_PROXY: "::1, 10.0.0.0/8" }, "10.1.2.3", manyClients, true],
  ["addresses of one IPv6 network", { PUBLIC_URL }, "::1", (index) => `2001:db8::${index}`, false],
]) {
  describe(situation, () => {
    const backend = backendForSuite({ settings: { RATE_LIMIT: String(LIMIT), ...settings } });

    test(countedApart ? "each has an allowance" : "one allowance holds", async () => {
      assert.equal(await passesLimit(backend.server, peer, forwardedFor), countedApart);
    });
  });
}

describe("a client at its limit", () => {
  const backend = backendForSuite({ settings: { RATE_LIMIT: "20" } });
  const api = shareClient(backend);

  test("can make a tenth as many links as other requests, and is told when to retry", async () => {
    const [link] = [await api.newLink(), await api.newLink()];
    const { status, body } = await api.create(TRIP);
    assert.deepEqual([status, body.error.code], [429, "rate_limited"]);

    for (let count = 0; count < 20; count++) assert.equal((await api.read(link)).status, 200);
    const page = await backend.server.inject(`/s/${link.id}`);
    assert.equal(page.statusCode, 429);
    assert.match(page.body, /<h1>Too many requests/);
    assert.ok(Number(page.headers["retry-after"]) > 0);
    assert.equal((await backend.server.inject("/health")).statusCode, 200);
  });
});
