// The phone configuration as Expo's plugins resolve it, with no native build.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { describe, test } from "node:test";
import { promisify } from "node:util";

import { EXPO_ENVIRONMENT } from "../lib/expo.js";
import { fromRoot } from "../lib/paths.js";

const STORE_SETTINGS = {
  STORE_BUILD: "android",
  APP_NAME: "Lift Share",
  APP_ID: "org.example.lifts",
  APP_BUILD_NUMBER: "7",
  ANDROID_MAPS_API_KEY: "maps-key",
  EXPO_PUBLIC_API_URL: "https://trips.example.org",
};
const UNSET = Object.fromEntries(Object.keys(STORE_SETTINGS).map((name) => [name, ""]));

async function resolveConfig(settings) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [fromRoot("node_modules/expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: fromRoot("frontend"),
      env: { ...process.env, ...EXPO_ENVIRONMENT, ...UNSET, ...settings },
    },
  );
  const config = JSON.parse(stdout);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  return {
    config,
    application,
    infoPlist: ios.infoPlist,
    gradleProperties: android.gradleProperties,
    metaData: Object.fromEntries(
      application["meta-data"].map(({ $ }) => [$["android:name"], $["android:value"]]),
    ),
    permissions: manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].split(".").at(-1)),
  };
}

const [development, store] = await Promise.all([resolveConfig({}), resolveConfig(STORE_SETTINGS)]);

describe("the phone configuration", () => {
  test("takes its name, identifiers and maps key from the settings", () => {
    const { name, ios, android } = store.config;
    assert.deepEqual(
      [name, ios.bundleIdentifier, ios.buildNumber, android.package, android.versionCode],
      ["Lift Share", "org.example.lifts", "7", "org.example.lifts", 7],
    );
    assert.equal(store.metaData["com.google.android.geo.API_KEY"], "maps-key");
  });

  test("gives Android's map a key even when none is set, so that it cannot crash", () => {
    assert.ok(development.metaData["com.google.android.geo.API_KEY"]);
  });

  test("names only images that exist", () => {
    const images = JSON.stringify(store.config).match(/assets\/images\/[\w-]+\.png/g);
    assert.equal(new Set(images).size, 4);
    for (const image of images) assert.ok(existsSync(fromRoot("frontend", image)), image);
  });

  test("follows the system's dark mode", () => {
    assert.equal(store.infoPlist.UIUserInterfaceStyle, "Automatic");
  });

  test("raises Android's storage limit", () => {
    const limit = store.gradleProperties.find(({ key }) => key === "AsyncStorage_db_size_in_MB");
    assert.equal(limit.value, "512");
  });

  test("asks for location only while in use, and for nothing else that prompts the user", () => {
    assert.deepEqual(store.permissions.toSorted(), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "BILLING",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
    assert.deepEqual(store.infoPlist.UIBackgroundModes, ["location"]);
    assert.deepEqual(
      Object.keys(store.infoPlist).filter((key) => key.endsWith("UsageDescription")),
      ["NSLocationWhenInUseUsageDescription"],
    );
  });

  test("has no update service, no backup and no third party's address", () => {
    assert.equal(store.metaData["expo.modules.updates.ENABLED"], "false");
    assert.equal(store.application.$["android:allowBackup"], "false");
    const addresses = JSON.stringify(store.config).match(/https?:\/\/[^/"]+/g);
    assert.deepEqual([...new Set(addresses)], ["http://schemas.android.com"]);
  });

  test("allows plain HTTP on the local network in development only", () => {
    assert.equal(development.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
    assert.deepEqual(store.infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
    assert.equal(store.application.$["android:usesCleartextTraffic"], undefined);
  });

  test("refuses a store build that could not work, and names each cause", async () => {
    const unfit = { STORE_BUILD: "android", EXPO_PUBLIC_API_URL: "http://192.168.1.20:3000" };
    await assert.rejects(resolveConfig(unfit), ({ stderr }) => {
      for (const name of ["APP_ID", "ANDROID_MAPS_API_KEY", "EXPO_PUBLIC_API_URL"]) {
        assert.match(stderr, new RegExp(name));
      }
      return true;
    });
  });
});
