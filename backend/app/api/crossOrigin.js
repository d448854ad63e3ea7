import fastifyCors from "@fastify/cors";

// Expo's development server runs on a port of its own.
const THIS_MACHINE = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export function allowOtherOrigins(server, config) {
  return server.register(fastifyCors, {
    origin: [THIS_MACHINE, ...config.corsOrigins],
    methods: ["GET", "POST", "PUT", "DELETE"],
    exposedHeaders: ["Price-Coverage", "Retry-After"],
    maxAge: 3600,
    strictPreflight: false,
  });
}
