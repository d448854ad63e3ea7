import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { shareLock, tryLock } from "./fileLock.js";

const LOCK_POLL_MS = 200;

const remove = (target) => fs.rmSync(target, { recursive: true, force: true, maxRetries: 3 });
const entriesOf = (folder) => fs.readdirSync(folder).map((name) => path.join(folder, name));
const isFolder = (target) => fs.statSync(target).isDirectory();
const leaseOf = (directory) => path.join(directory, "in-use.lock");

/**
 * The maps in a data folder. Each build has a folder of its own, and `current.json` names the one
 * to serve, so the switch to a new map is a single rename.
 */
export class MapStore {
  #root;
  #pointer;
  #builds;
  #buildLock;

  constructor(dataDir) {
    this.#root = path.join(dataDir, "maps");
    this.#pointer = path.join(this.#root, "current.json");
    this.#builds = path.join(this.#root, "builds");
    this.#buildLock = path.join(this.#root, "build.lock");
    this.regionsFolder = path.join(this.#root, "regions");
  }

  /** `{ directory, regions }`, or undefined before the first build. */
  current() {
    if (!fs.existsSync(this.#pointer)) return undefined;
    const { build, regions } = JSON.parse(fs.readFileSync(this.#pointer, "utf8"));
    return {
      directory: path.join(this.#builds, build),
      regions: regions.map((region) =>
        region.file ? { ...region, file: path.join(this.regionsFolder, region.file) } : region,
      ),
    };
  }

  /** The current map, which no later build removes until its `release` is called. */
  open() {
    const map = this.current();
    if (!map) return undefined;
    const release = shareLock(leaseOf(map.directory));
    if (this.current().directory === map.directory) return { ...map, release };
    // A build finished just now, and may be removing that folder.
    release();
    return this.open();
  }

  /** Runs `work` while no other build runs, and clears what any build left behind. */
  async exclusively(work, onWait) {
    for (const folder of [this.#builds, this.regionsFolder]) {
      fs.mkdirSync(folder, { recursive: true });
    }
    let release = tryLock(this.#buildLock);
    if (!release) onWait();
    while (!release) {
      await sleep(LOCK_POLL_MS);
      release = tryLock(this.#buildLock);
    }
    const sweep = () => this.#sweep();
    process.on("exit", sweep);
    try {
      sweep();
      return await work().finally(sweep);
    } finally {
      process.off("exit", sweep);
      release();
    }
  }

  /** Clears what builds left behind, unless one is running. */
  tidy() {
    const release = tryLock(this.#buildLock);
    if (!release) return;
    try {
      this.#sweep();
    } finally {
      release();
    }
  }

  stage() {
    return fs.mkdtempSync(path.join(this.#builds, "map-"));
  }

  switchTo({ directory, regions }) {
    const record = {
      build: path.basename(directory),
      regions: regions.map(({ name, sample, file }) => ({
        name,
        sample,
        file: file && path.basename(file),
      })),
    };
    const draft = `${this.#pointer}.new`;
    fs.writeFileSync(draft, JSON.stringify(record, null, 2), { flush: true });
    fs.renameSync(draft, this.#pointer);
  }

  /** Removes what neither the current map nor a running backend needs. */
  #sweep() {
    const map = this.current();
    for (const file of entriesOf(this.regionsFolder)) {
      if (!map?.regions.some((region) => region.file === file)) remove(file);
    }
    for (const directory of entriesOf(this.#builds).filter(isFolder)) {
      if (directory === map?.directory) continue;
      const release = tryLock(leaseOf(directory));
      release?.();
      if (release) remove(directory);
    }
  }
}
