import { createSlice } from "@reduxjs/toolkit";

import { countUnreadable } from "../services/storage/records";
import { loadDrafts, reloadDraft } from "./draftsSlice";
import { loadDrive } from "./driveSlice";
import { loadEntitlement } from "./entitlementSlice";
import { loadSettings } from "./settingsSlice";
import { loadLinkRemovals } from "./linkRemovalsSlice";
import { loadNewestTrips, reloadTrip } from "./tripsSlice";
import { loadVehicles } from "./vehiclesSlice";

const slice = createSlice({
  name: "launch",
  initialState: { isReady: false, hasFailed: false, unreadableCount: 0 },
  reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) },
});

export default slice.reducer;

export const selectLaunch = (state) => state.launch;

export const dismissUnreadable = () => slice.actions.changed({ unreadableCount: 0 });

/** Reads what the device holds. The app is ready before older trips have been read. */
export const loadDevice = () => async (dispatch) => {
  try {
    const loaders = [loadSettings, loadVehicles, loadDrafts, loadEntitlement, loadLinkRemovals];
    const [loadOlderTrips] = await Promise.all(
      [loadNewestTrips, ...loaders].map((load) => dispatch(load())),
    );
    await dispatch(loadDrive());
    dispatch(slice.actions.changed({ isReady: true, hasFailed: false }));

    await loadOlderTrips();
    dispatch(slice.actions.changed({ unreadableCount: await countUnreadable() }));
  } catch {
    dispatch(slice.actions.changed({ isReady: true, hasFailed: true }));
  }
};

const RELOADERS = new Map([
  ["trip", reloadTrip],
  ["draft", reloadDraft],
  ["vehicle", loadVehicles],
  ["settings", loadSettings],
  ["entitlement", loadEntitlement],
]);

/** Takes in a record that another browser tab has changed. */
export const reloadRecord = (name, id) => (dispatch) =>
  RELOADERS.has(name) && dispatch(RELOADERS.get(name)(id));
