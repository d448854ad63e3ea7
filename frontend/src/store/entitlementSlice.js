export default function entitlementReducer(state = { isPro: false }) {
  return state;
}

export const selectIsPro = (state) => state.entitlement.isPro;

export const loadEntitlement = () => async () => {};
