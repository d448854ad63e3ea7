// Usage: node scripts/buildWeb.js [--fast] [OUT_DIR]. `--fast` compresses lightly.
import path from "node:path";
import { parseArgs } from "node:util";

import { main } from "./lib/commands.js";
import { buildWeb } from "./lib/webBuild.js";

const { values, positionals } = parseArgs({
  options: { fast: { type: "boolean" } },
  allowPositionals: true,
});
const [folder] = positionals;

await main(() => buildWeb({ outDir: folder && path.resolve(folder), fast: values.fast }));
