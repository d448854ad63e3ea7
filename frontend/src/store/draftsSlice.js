import { createNextState, createSelector, createSlice } from "@reduxjs/toolkit";
import { draftToEdit, draftToRepeat, newDraft, routeKey } from "@tripcost/domain";

import { toDay } from "../services/calendarDay";
import { newId } from "../services/ids";
import { storedDrafts } from "../services/storage/collections";
import { selectSettings } from "./settingsSlice";
import { selectTripsByEntry } from "./tripsSlice";
import { selectVehicles } from "./vehiclesSlice";

const slice = createSlice({
  name: "drafts",
  initialState: { byId: {}, writeProblem: null },
  reducers: {
    put(state, { payload }) {
      state.byId[payload.id] = payload;
    },
    removed(state, { payload }) {
      delete state.byId[payload];
    },
    writeEnded(state, { payload }) {
      state.writeProblem = payload;
    },
  },
});

export default slice.reducer;

export const selectDraft = (state, id) => state.drafts.byId[id];

export const selectDraftWriteProblem = (state) => state.drafts.writeProblem;

/** Drafts that someone has typed into, the latest first. */
export const selectUnfinished = createSelector(
  (state) => state.drafts.byId,
  (byId) =>
    Object.values(byId)
      .filter(({ touchedAt }) => touchedAt)
      .sort((first, second) => second.touchedAt - first.touchedAt),
);

export const loadDrafts = () => async (dispatch) => {
  for (const draft of await storedDrafts.readAll()) dispatch(slice.actions.put(draft));
};

export const reloadDraft = (id) => async (dispatch) => {
  const draft = await storedDrafts.read(id);
  dispatch(draft ? slice.actions.put(draft) : slice.actions.removed(id));
};

/** Makes a draft and returns its id. It is stored from its first change on. */
const open = (make) => (dispatch, getState) => {
  const state = getState();
  const draft = make({
    settings: selectSettings(state),
    vehicles: selectVehicles(state),
    pastTrips: selectTripsByEntry(state),
    today: toDay(new Date()),
    newId,
  });
  dispatch(slice.actions.put(draft));
  return draft.id;
};

const resumeOr = (isWanted, make) => (dispatch, getState) =>
  selectUnfinished(getState()).find(isWanted)?.id ?? dispatch(open(make));

export const openBlankDraft = (kind) => open((context) => newDraft(kind, context));

/** The half-entered trip of that kind ("planned" or "tracked"), or a new one. */
export const openDraft = (kind) =>
  resumeOr(
    (draft) => draft.kind === kind && !draft.isEdit && !draft.drive,
    (context) => newDraft(kind, context),
  );

export const openEdit = (trip) =>
  resumeOr(
    ({ id }) => id === trip.id,
    (context) => draftToEdit(trip, context),
  );

export const openRepeat = (trip) => open((context) => draftToRepeat(trip, context));

/**
 * Applies `recipe`, which changes the draft in place. The change shows at once, and the promise
 * resolves to whether it was stored too.
 */
export const editDraft = (id, recipe) => async (dispatch, getState) => {
  const before = selectDraft(getState(), id);
  if (!before) return false;
  const draft = createNextState(before, (next) => {
    recipe(next);
    next.touchedAt = Date.now();
    if (routeKey(next) !== routeKey(before)) next.route = null;
  });
  dispatch(slice.actions.put(draft));

  const problem = await storedDrafts.write(draft).then(
    () => null,
    (error) => error.message,
  );
  dispatch(slice.actions.writeEnded(problem));
  return !problem;
};

export const discardDraft = (id) => async (dispatch) => {
  await storedDrafts.remove(id);
  dispatch(slice.actions.removed(id));
};
