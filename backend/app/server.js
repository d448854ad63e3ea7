import { existsSync } from "node:fs";

import fastifyStatic from "@fastify/static";
import Fastify from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";

import { sendError } from "./api/errorHandler.js";
import mapRoutes from "./api/routes/maps.js";
import priceRoutes from "./api/routes/prices.js";
import { openDatabase } from "./db/database.js";

export async function buildServer(config) {
  const server = Fastify();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);

  const db = await openDatabase(config);
  server.addHook("onClose", () => db.destroy());

  server.get("/health", () => ({ status: "ok" }));
  await server.register(mapRoutes, { config });
  await server.register(priceRoutes, { db });
  if (existsSync(config.webDir)) {
    await server.register(fastifyStatic, { root: config.webDir, preCompressed: true });
  }
  return server;
}
