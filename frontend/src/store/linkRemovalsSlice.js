// The ids of links whose trips are gone from the device, until the server has deleted them too.
import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";

import { collection } from "../services/storage/collections";

const stored = collection("link-removal", z.object({ id: z.string() }));

const slice = createSlice({
  name: "linkRemovals",
  initialState: [],
  reducers: {
    queued: (ids, { payload }) => [...new Set([...ids, ...payload])],
    done: (ids, { payload }) => ids.filter((id) => id !== payload),
  },
});

export default slice.reducer;

export const selectLinkRemovals = (state) => state.linkRemovals;

export const loadLinkRemovals = () => async (dispatch) => {
  dispatch(slice.actions.queued((await stored.readAll()).map(({ id }) => id)));
};

export const queueLinkRemoval = (id) => async (dispatch) => {
  await stored.write({ id });
  dispatch(slice.actions.queued([id]));
};

export const finishLinkRemoval = (id) => async (dispatch) => {
  await stored.remove(id);
  dispatch(slice.actions.done(id));
};
