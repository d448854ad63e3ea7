// Installs the product outside the checkout with one command, as a user would.
// INSTALL_FROM is `tarball` (the working tree, packed) or `git` (the last commit).
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { mkdir, mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { pathToFileURL } from "node:url";

import { run } from "../scripts/lib/commands.js";
import { ROOT } from "../scripts/lib/paths.js";
import { routeAcrossSample, startServing } from "./support/backend.js";

const SOURCES = {
  async tarball() {
    await run("npm", ["pack", "--loglevel=warn", "--pack-destination", folder]);
    const tarball = (await readdir(folder)).find((name) => name.endsWith(".tgz"));
    return `file:${path.join(folder, tarball)}`;
  },
  git: () => `git+${pathToFileURL(ROOT)}`,
};

const source = process.env.INSTALL_FROM ?? "tarball";
const skip = process.platform !== "linux" && "only Linux lets a test move the user's data folder";

const folder = await mkdtemp(path.join(tmpdir(), "trip-cost-install-"));
after(() => rm(folder, { recursive: true, force: true }));

test(`one command serves the app from ${source}`, { skip, timeout: 1_800_000 }, async (t) => {
  const npx = ["--yes", await SOURCES[source]()];
  const cwd = path.join(folder, "empty");
  await mkdir(cwd);
  const env = {
    // What `npm test` adds to the environment would point npx back at the checkout.
    npm_config_local_prefix: undefined,
    npm_config_cache: path.join(folder, "npm"),
    XDG_DATA_HOME: path.join(folder, "user-data"),
    DATA_DIR: undefined,
    WEB_DIR: undefined,
  };
  const app = await startServing("npx", npx, { cwd, env });
  t.after(() => app.stop());

  await t.test("the web app and its script are served, compressed", async () => {
    const page = await (await fetch(app.url)).text();
    const [, script] = /<script src="([^"]+)"/.exec(page);
    const answer = await fetch(app.url + script, { headers: { "accept-encoding": "br" } });
    assert.equal(answer.headers.get("content-encoding"), "br");

    const assets = [...(await answer.text()).matchAll(/"(\/assets\/[^"]+)"/g)];
    assert.ok(assets.length > 0);
    for (const [, asset] of assets) {
      assert.equal((await fetch(app.url + asset, { method: "HEAD" })).status, 200, asset);
    }
  });

  await t.test("it searches and routes on the sample", async () => {
    const places = await (await fetch(`${app.url}/places?q=Gothenburg`)).json();
    assert.ok(places.some((place) => place.routable));
    const [{ distanceKm }] = await routeAcrossSample(app.url);
    assert.ok(distanceKm > 13 && distanceKm < 17, `${distanceKm} km`);
  });

  await t.test("its data is in the user's data folder, and not where it was started", async () => {
    assert.notDeepEqual(await readdir(path.join(env.XDG_DATA_HOME, "trip-cost-splitting")), []);
    assert.deepEqual(await readdir(cwd), []);
  });

  for (const command of ["map:add", "prices:import"]) {
    await t.test(`${command} is there too, and explains its arguments`, () => {
      const options = { cwd, env: { ...process.env, ...env }, encoding: "utf8" };
      const { stdout, stderr } = spawnSync("npx", [...npx, command], options);
      assert.match(stdout + stderr, new RegExp(`${command} -- `));
    });
  }
});
