import assert from "node:assert/strict";
import { test } from "node:test";

import { describeOnEachDatabase } from "./support/server.js";
import { TRIP, shareClient, tripWith } from "./support/shares.js";

const DEARER = tripWith("36.00", ["12.00", "12.00", "12.00"]);
const CHEAPER = tripWith("24.00", ["8.00", "8.00", "8.00"]);
const DRIVER_FREE = tripWith("31.60", ["0.00", "15.80", "15.80"]);
const HOUR_MS = 3_600_000;

const marking = (participantId, amount, ageMs) => ({
  ...TRIP,
  marks: [{ participantId, amount, ageMs }],
});
const refusal = ({ status, body }) => [status, body.error.code];

describeOnEachDatabase("paid marks", (backend) => {
  const api = shareClient(backend);

  async function linkPaidBy(participantId) {
    const link = await api.newLink();
    assert.equal((await api.claim(link, participantId)).status, 200);
    return link;
  }

  test("a repeated claim keeps the first one", async () => {
    const link = await linkPaidBy("ben");
    const { payments } = (await api.read(link)).body;
    assert.deepEqual(await api.paid(link), { ben: "10.53" });
    assert.deepEqual((await api.claim(link, "ben", 10.53)).body.payments, payments);
  });

  test("a stranger, or someone who owes nothing, cannot be marked", async () => {
    const link = await api.newLink(DRIVER_FREE);
    assert.deepEqual(refusal(await api.claim(link, "zed")), [422, "unknown_participant"]);
    assert.deepEqual(refusal(await api.claim(link, "ann")), [422, "nothing_to_pay"]);
    assert.deepEqual(await api.paid(link), {});
  });

  test("a payment keeps its amount through an edit, until the new one is claimed", async () => {
    const link = await linkPaidBy("ben");
    await api.update(link, DEARER);
    assert.deepEqual(refusal(await api.claim(link, "ben", "10.53")), [409, "outdated"]);
    assert.deepEqual(await api.paid(link), { ben: "10.53" });
    await api.claim(link, "ben", "12");
    assert.deepEqual(await api.paid(link), { ben: "12.00" });
  });

  test("a claim never wipes out money that is due back", async () => {
    const link = await linkPaidBy("ann");
    for (const edit of [CHEAPER, DRIVER_FREE]) {
      await api.update(link, edit);
      await api.claim(link, "ann");
      assert.deepEqual(await api.paid(link), { ann: "10.54" });
    }
  });

  test("the payment of someone taken off the trip is dropped", async () => {
    const link = await linkPaidBy("cy");
    await api.update(link, tripWith("31.60", ["15.80", "15.80"]));
    await api.update(link, TRIP);
    assert.deepEqual(await api.paid(link), {});
  });

  test("the currency cannot change under a payment", async () => {
    const answer = await api.update(await linkPaidBy("ben"), { ...TRIP, currency: "GBP" });
    assert.deepEqual(refusal(answer), [409, "currency_changed"]);
  });

  test("the organiser's mark is dated by its age, and is no part of the payload", async () => {
    const link = await api.newLink(marking("ben", 9.5, HOUR_MS));
    const { payload, payments, now } = (await api.read(link)).body;
    assert.deepEqual(payload, TRIP);
    assert.equal(payments[0].amount, "9.50");
    assert.ok(Math.abs(Date.parse(now) - Date.parse(payments[0].paidAt) - HOUR_MS) < 60_000);
  });

  test("a mark beats an earlier claim", async () => {
    const link = await linkPaidBy("ben");
    await api.update(link, marking("ben", "5.00", 0));
    assert.deepEqual(await api.paid(link), { ben: "5.00" });
    await api.update(link, marking("ben", null, 0));
    assert.deepEqual(await api.paid(link), {});
  });

  test("a later claim beats a mark", async () => {
    const link = await linkPaidBy("ben");
    for (const amount of [null, "5.00"]) {
      await api.update(link, marking("ben", amount, HOUR_MS));
      assert.deepEqual(await api.paid(link), { ben: "10.53" });
    }
  });

  test("a mark from a phone with a wrong clock is still taken", async () => {
    for (const ageMs of [-HOUR_MS, 1e300, 0.5]) {
      const { body } = await api.read(await api.newLink(marking("ben", "10.53", ageMs)));
      assert.ok(body.payments[0].paidAt <= body.now);
    }
  });

  test("a mark for someone who is not listed is ignored", async () => {
    assert.deepEqual(await api.paid(await api.newLink(marking("zed", "1.00", 0))), {});
  });
});
