import { LogController } from "fastify";

// An error's message can quote what a user sent, so only its kind and its place are logged.
function describeError(error) {
  const lines = String(error.stack).replace(error.message, "").split("\n");
  return {
    type: error.name,
    code: error.code,
    stack: lines.filter((line) => line.startsWith("    at ")).map((line) => line.trim()),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

// Left alone, Pino and Fastify copy an error's message into the line's text.
function withoutErrorMessage([subject, text, ...rest], write) {
  const error = subject instanceof Error ? subject : subject?.err;
  const quotesError = error && (text === undefined || text === error.message);
  write.call(this, subject, quotesError ? "Something failed." : text, ...rest);
}

class AddressFreeLogController extends LogController {
  // Fastify's own line quotes the URL.
  headersAlreadySent(error, request) {
    request.log.warn({ req: request }, "A reply was sent twice.");
  }
}

/** Fastify options for a log of failures that holds no URL, client address or content. */
export const privateLogging = () => ({
  logController: new AddressFreeLogController(),
  logger: {
    level: "warn",
    base: null,
    serializers: {
      err: describeError,
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    },
    hooks: { logMethod: withoutErrorMessage },
  },
});
