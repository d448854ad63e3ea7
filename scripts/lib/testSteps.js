import { readFileSync, readdirSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { ensureBrowser } from "./browser.js";
import { CommandError, runNode, runTool } from "./commands.js";
import { exportApp } from "./expo.js";
import { fromRoot } from "./paths.js";
import { buildWeb } from "./webBuild.js";

const NODE_TEST_FOLDERS = ["domain", "backend", "scripts"];

const TEST_PURCHASE_TEXT = "It unlocks Pro on this device";

// Hermes ships no compiler for Linux on Arm.
const BUNDLE_FLAGS =
  process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

const findNodeTests = () =>
  NODE_TEST_FOLDERS.flatMap((folder) =>
    readdirSync(fromRoot(folder), { recursive: true })
      .filter((name) => name.endsWith(".test.js"))
      .map((name) => path.join(folder, name)),
  );

const runNodeTests = (files, env) => runNode(["--test", "--test-reporter=spec", ...files], { env });

async function lint() {
  await runTool("eslint", ["."]);
  await runTool("prettier", ["--check", "."]);
}

/** A release build must not be able to hand out Pro. Its texts are in the bundle as they are. */
function refuseTestPurchase(folder) {
  for (const name of readdirSync(folder)) {
    if (readFileSync(path.join(folder, name)).includes(TEST_PURCHASE_TEXT)) {
      throw new CommandError(`The test purchase is in the release bundle ${name}.`);
    }
  }
}

async function bundles() {
  const folder = await mkdtemp(path.join(tmpdir(), "trip-cost-bundles-"));
  try {
    for (const platform of ["ios", "android"]) {
      await exportApp(platform, folder, BUNDLE_FLAGS);
      refuseTestPurchase(path.join(folder, "_expo/static/js", platform));
    }
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
  await buildWeb();
}

/** Gets what a run in a browser needs. `WEB_DIR` names a build to use as it is. */
export async function prepareBrowserRun() {
  await ensureBrowser();
  if (!process.env.WEB_DIR) await buildWeb();
}

async function browser(args) {
  await prepareBrowserRun();
  await runTool("@playwright/test", ["test", "--config", "e2e/playwright.config.js", ...args]);
}

/** What `npm test` runs, in order. A step gets the arguments that follow its name. */
export const DEFAULT_STEPS = {
  lint,
  node: (files) => runNodeTests(files.length > 0 ? files : findNodeTests()),
  app: (args) => runTool("jest", args, { cwd: fromRoot("frontend") }),
  bundles,
  browser,
};

/** These download and compile the backend's packages anew, so they run only when named. */
export const INSTALL_STEPS = {
  tarball: () => runNodeTests(["e2e/install.test.js"], { INSTALL_FROM: "tarball" }),
  "git-url": () => runNodeTests(["e2e/install.test.js"], { INSTALL_FROM: "git" }),
};
