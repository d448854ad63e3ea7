import { loadConfig } from "../app/core/config.js";
import { buildServer } from "../app/server.js";

const config = loadConfig();
const server = await buildServer(config);
const address = await server.listen({ port: config.port, host: config.host });
console.log(`Trip Cost Splitting is running at ${address}`);
