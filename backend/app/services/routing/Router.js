import PQueue from "p-queue";

import { ApiError } from "../../core/ApiError.js";
import { planRoutes } from "./planRoutes.js";
import { ENGINE_THREADS, RoadEngine } from "./RoadEngine.js";
import { suggestOrder } from "./suggestOrder.js";

export const MOST_QUEUED = 32;

/** Answers route requests in turn. A request leaves the queue when its `signal` aborts. */
export class Router {
  #engine;
  #refusal;
  #requests = new PQueue({ concurrency: ENGINE_THREADS });

  /** Always opens. Where there can be no routes, each request is refused with the reason. */
  static async open(mapDirectory) {
    const router = new Router();
    try {
      router.#engine = await RoadEngine.open(mapDirectory);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      router.#refusal = error;
    }
    return router;
  }

  routes(trip, signal) {
    return this.#enqueue(planRoutes, trip, signal);
  }

  order(trip, signal) {
    return this.#enqueue(suggestOrder, trip, signal);
  }

  async close() {
    await this.#requests.onIdle();
    await this.#engine?.idle();
  }

  async #enqueue(job, trip, signal) {
    if (this.#refusal) throw this.#refusal;
    if (this.#requests.size >= MOST_QUEUED) {
      throw new ApiError(503, "busy", "The server is busy with other routes. Try again shortly.");
    }
    return this.#requests.add(() => job(this.#engine, trip, signal), { signal });
  }
}
