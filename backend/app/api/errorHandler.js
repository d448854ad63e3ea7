import { ApiError } from "../core/ApiError.js";

export function sendError(error, request, reply) {
  if (error instanceof ApiError) {
    const { code, message, details } = error;
    return reply.code(error.statusCode).send({ error: { code, message, ...details } });
  }
  if (error.statusCode < 500) {
    return reply
      .code(error.statusCode)
      .send({ error: { code: "bad_request", message: error.message } });
  }
  request.log.error(error);
  return reply.code(500).send({ error: { code: "internal", message: "The server failed." } });
}
