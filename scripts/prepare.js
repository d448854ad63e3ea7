// npm runs this after every install in the checkout, and before it packs the project for a tarball
// or from a git URL. It sets the variable below only when packing, and only then is a build needed.
import { main } from "./lib/commands.js";
import { ensurePackages } from "./lib/install.js";
import { buildWeb } from "./lib/webBuild.js";

if (process.env.npm_package_resolved) {
  await main(async () => {
    await ensurePackages();
    await buildWeb();
  });
}
