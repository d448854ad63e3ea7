import { configureStore } from "@reduxjs/toolkit";

import drafts from "./draftsSlice";
import drive from "./driveSlice";
import entitlement from "./entitlementSlice";
import launch from "./launchSlice";
import linkRemovals from "./linkRemovalsSlice";
import settings from "./settingsSlice";
import trips from "./tripsSlice";
import vehicles from "./vehiclesSlice";

export function makeStore() {
  return configureStore({
    reducer: { drafts, drive, entitlement, launch, linkRemovals, settings, trips, vehicles },
    // These development checks walk the whole history on every keystroke.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}
