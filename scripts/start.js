import { main } from "./lib/commands.js";
import { setUp } from "./lib/install.js";
import { buildWeb } from "./lib/webBuild.js";

await main(async () => {
  await setUp();
  await buildWeb();
  await import("../backend/scripts/serve.js");
});
