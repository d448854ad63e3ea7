// Usage: node scripts/backend.js COMMAND [ARGUMENT…]. Runs a backend command after the set-up.
import { main } from "./lib/commands.js";
import { setUp } from "./lib/install.js";

await main(async () => {
  await setUp();
  await import("../bin/trip-cost-splitting.js");
});
