// Usage: npm test [-- STEP [ARGUMENT…]]
import { CommandError, main } from "./lib/commands.js";
import { setUp } from "./lib/install.js";
import { runSteps } from "./lib/steps.js";
import { DEFAULT_STEPS, INSTALL_STEPS } from "./lib/testSteps.js";

const [chosen, ...args] = process.argv.slice(2);
const steps = { ...DEFAULT_STEPS, ...INSTALL_STEPS };

// The web app under test must talk to the backend that serves it.
delete process.env.EXPO_PUBLIC_API_URL;

await main(async () => {
  if (chosen && !Object.hasOwn(steps, chosen)) {
    throw new CommandError(`There is no step "${chosen}". Use ${Object.keys(steps).join(", ")}.`);
  }
  await setUp({ dev: true });
  const names = chosen ? [chosen] : Object.keys(DEFAULT_STEPS);
  await runSteps(names.map((name) => [name, () => steps[name](args)]));
});
