// The backend without the map build that `npm run serve` does first.
import { loadConfig } from "../../app/core/config.js";
import { buildServer } from "../../app/server.js";

const config = loadConfig(process.env);
const server = await buildServer(config);
console.log(`running at ${await server.listen({ port: config.port, host: config.host })}`);
