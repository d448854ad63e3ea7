import { CommandError } from "./commands.js";

/** Runs every `[name, work]` step even after one fails, then lists how each went. */
export async function runSteps(steps) {
  const outcomes = [];
  for (const [name, work] of steps) {
    console.log(`\n=== ${name} ===`);
    const start = Date.now();
    let outcome = "ok";
    try {
      await work();
    } catch (error) {
      console.error(error instanceof CommandError ? error.message : error);
      outcome = "FAILED";
      process.exitCode = 1;
    }
    outcomes.push(`${outcome.padEnd(6)} ${name} (${Math.round((Date.now() - start) / 1000)} s)`);
  }
  console.log(`\n${outcomes.join("\n")}`);
}
