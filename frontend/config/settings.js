const { z } = require("zod");

const environment = require("./environment");

const appId = z
  .string()
  .regex(
    /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i,
    "Use letters, digits and dots, as in com.example.app",
  );

const developmentSettings = z.object({
  APP_NAME: z.string().default("Trip Cost Splitting"),
  APP_ID: appId.default("com.example.tripcostsplitting"),
  APP_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  // With no key at all, Android's map view ends the app. With a wrong one it only stays blank.
  ANDROID_MAPS_API_KEY: z.string().default("not-set"),
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https?$/ }).optional(),
  STORE_BUILD: z.enum(["ios", "android"]).optional(),
});

const iosStoreSettings = developmentSettings.extend({
  APP_ID: z.string("A store build needs your own identifier").pipe(appId),
  EXPO_PUBLIC_API_URL: z.url({
    protocol: /^https$/,
    error: "A store build needs an https address",
  }),
});

const STORE_SETTINGS = {
  ios: iosStoreSettings,
  android: iosStoreSettings.extend({
    ANDROID_MAPS_API_KEY: z.string("An Android store build needs a Google Maps key"),
  }),
};

const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ""));
const { data, error } = (STORE_SETTINGS[given.STORE_BUILD] ?? developmentSettings).safeParse(given);
if (error) throw new Error(`A setting is not valid.\n${z.prettifyError(error)}`);

module.exports = data;
