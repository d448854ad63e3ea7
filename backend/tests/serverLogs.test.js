import assert from "node:assert/strict";
import { test } from "node:test";

import Fastify from "fastify";

import { privateLogging } from "../app/core/logging.js";
import { describeOnEachDatabase, spawnBackend } from "./support/server.js";
import { TRIP, shareClient } from "./support/shares.js";

describeOnEachDatabase("the log", (backend) => {
  test("names the route that failed, and nothing that a user sent", async (t) => {
    const running = await spawnBackend(backend.settings);
    t.after(() => running.stop());
    const api = shareClient(running);
    const link = await api.newLink();

    async function useEverything() {
      const paths = [
        `/s/${link.id}`,
        `/s/${link.id}/confirm?participantId=ben&amount=10.53`,
        `/nowhere/${link.id}`,
        "/places?q=Kungsgatan",
        "/prices/nearby?lat=43.4623&lng=-3.8099&fuel=diesel",
      ];
      for (const path of paths) await (await fetch(running.url + path)).text();
      await api.create(TRIP);
      await api.claim(link, "ben");
      return api.update(link, TRIP);
    }
    assert.equal((await useEverything()).status, 200);
    // JSON.parse quotes the text that it fails on.
    await backend.db("shares").update({ payload: "Annika" });
    assert.equal((await useEverything()).status, 500);
    await backend.db.schema.dropTable("shares");
    const { body } = await useEverything();
    assert.doesNotMatch(body.error.message, /shares/);

    await running.stop();
    const log = running.output();
    assert.match(log, /"method":"PUT","route":"\/shares\/:id".*"type":"SyntaxError"/);
    assert.match(log, /"code":"(SQLITE_ERROR|42P01)"/);
    const secrets = [link.id, link.claimToken, "Annika", "Varberg", "Kungsgatan", "43.46", "3.80"];
    for (const secret of secrets) assert.ok(!log.includes(secret), `${secret} is in the log`);
  });
});

test("an error's message stays out, however the error is logged", () => {
  const lines = [];
  const { logger } = privateLogging();
  const { log } = Fastify({ logger: { ...logger, stream: { write: (line) => lines.push(line) } } });
  const error = new Error("No way\n    at Kungsgatan", { cause: new Error("Kungsgatan") });
  log.error(error);
  log.error({ err: error });
  log.error({ err: error }, error.message);
  assert.equal(lines.filter((line) => line.includes("serverLogs.test.js")).length, 3);
  assert.doesNotMatch(lines.join(), /Kungsgatan/);
});
