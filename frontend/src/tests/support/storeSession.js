import { AppState } from "react-native";

import { makeStore } from "../../store";
import { selectIsPro } from "../../store/entitlementSlice";
import { loadDevice } from "../../store/launchSlice";

/** Lets the stand-in's answers, and the writes that follow them, come in. */
export const settle = () => new Promise((resolve) => setTimeout(resolve, 20));

/** Launches the app's state, with no screens, on what the device holds. */
export async function launchState() {
  const { dispatch, getState } = makeStore();
  await dispatch(loadDevice());
  await settle();
  return { dispatch, getState, isPro: () => selectIsPro(getState()) };
}

export async function returnToApp() {
  for (const [event, listener] of AppState.addEventListener.mock.calls) {
    if (event === "change") listener("active");
  }
  await settle();
}
