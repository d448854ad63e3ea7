import { createSlice } from "@reduxjs/toolkit";

import { billing } from "../services/billing";
import { FREE, readEntitlement } from "../services/billing/entitlement";

const slice = createSlice({
  name: "entitlement",
  initialState: FREE,
  reducers: { replaced: (_, { payload }) => payload },
});

export default slice.reducer;

const { replaced } = slice.actions;

export const selectIsPro = (state) => state.entitlement.isPro;

export const selectIsTestPurchase = (state) => selectIsPro(state) && !state.entitlement.isFromStore;

/** Reads the device only. The store's answer follows whenever it comes. */
export const loadEntitlement = () => async (dispatch, getState) => {
  const stored = await readEntitlement();
  if (billing.honours(stored)) dispatch(replaced(stored));
  billing.watch({
    hasPro: () => selectIsPro(getState()),
    onChange: (entitlement) => dispatch(replaced(entitlement)),
  });
};

export const buyPro = () => async (dispatch) => dispatch(replaced(await billing.buy())).payload;

export const restorePro = () => async (dispatch) =>
  dispatch(replaced(await billing.restore())).payload;
