const { getDefaultConfig } = require("expo/metro-config");

const environment = require("./config/environment");

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push("woff2");

// Metro caches each file with its EXPO_PUBLIC values inlined, so they belong in the cache's key.
config.cacheVersion = JSON.stringify(
  Object.entries(environment)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort(),
);

module.exports = config;
