import { setImmediate as letRequestsIn } from "node:timers/promises";

import { dropOldRowVersions } from "../../db/database.js";
import { eraseExpiredShares } from "../../db/shares.js";

const SWEEP_INTERVAL_MS = 60_000;
const BATCH_SIZE = 200;

/** Erases expired links now and every minute, whether or not anyone opens them. Returns `stop`. */
export function startExpirySweep(db, log) {
  let stopped = false;
  let running;

  async function sweep() {
    while (!stopped && (await eraseExpiredShares(db, Date.now(), BATCH_SIZE)) === BATCH_SIZE) {
      await letRequestsIn();
    }
    await dropOldRowVersions(db);
  }

  function start() {
    running ??= sweep()
      .catch((error) => log.error({ err: error }, "Expired links could not be erased."))
      .finally(() => (running = undefined));
  }

  start();
  const timer = setInterval(start, SWEEP_INTERVAL_MS).unref();
  return async function stop() {
    stopped = true;
    clearInterval(timer);
    await running;
  };
}
