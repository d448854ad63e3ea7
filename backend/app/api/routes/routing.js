import { ApiError } from "../../core/ApiError.js";
import { routeOptionsSchema, suggestedOrderSchema, tripSchema } from "../../schemas/routing.js";

const RETRY_AFTER_SECONDS = 2;
const BODY_LIMIT_BYTES = 16 * 1024;

/** Aborts when the client goes away before it has its answer. */
function whileConnected(reply) {
  const controller = new AbortController();
  reply.raw.once("close", () => {
    if (reply.raw.writableEnded) return;
    controller.abort(new ApiError(499, "cancelled", "The client closed the request."));
  });
  return controller.signal;
}

export default async function routingRoutes(server, { router }) {
  server.addHook("onError", async (request, reply, error) => {
    if (error.code === "busy") reply.header("Retry-After", RETRY_AFTER_SECONDS);
  });

  const options = (summary, answer) => ({
    bodyLimit: BODY_LIMIT_BYTES,
    schema: { summary, tags: ["routing"], body: tripSchema, response: { 200: answer } },
  });

  server.post(
    "/routes",
    options("Up to three driving routes through the waypoints, fastest first", routeOptionsSchema),
    (request, reply) => router.routes(request.body, whileConnected(reply)),
  );

  server.post(
    "/routes/order",
    options("A shorter order for the stops, and what it saves", suggestedOrderSchema),
    (request, reply) => router.order(request.body, whileConnected(reply)),
  );
}
