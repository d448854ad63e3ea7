import fastifySwagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

/** Serves a description of the routes registered after this, made from their schemas. */
export async function describeApi(server) {
  await server.register(fastifySwagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Trip Cost Splitting", version: "1" },
      components: { securitySchemes: { claimToken: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  server.get("/openapi.json", { schema: { hide: true } }, () => server.swagger());
}
