/* global __dirname */
const { existsSync } = require("node:fs");
const path = require("node:path");

// Expo looks for `.env` beside the app only, and the project keeps one file for app and backend.
const file = path.join(__dirname, "..", "..", ".env");
if (!process.env.EXPO_NO_DOTENV && existsSync(file)) process.loadEnvFile(file);

module.exports = process.env;
