import { AppState, Platform } from "react-native";

const isWeb = Platform.OS === "web";

/** Calls `listener` when the user comes back to the app. Returns a function that stops it. */
export function onAppReturn(listener) {
  const onFocus = () => listener();
  const subscriptions = [
    AppState.addEventListener("change", (state) => state === "active" && listener()),
    // Android's quick settings and a browser's site settings cover the app, which stays active.
    Platform.OS === "android" && AppState.addEventListener("focus", onFocus),
  ];
  if (isWeb) window.addEventListener("focus", onFocus);
  return () => {
    for (const subscription of subscriptions) if (subscription) subscription.remove();
    if (isWeb) window.removeEventListener("focus", onFocus);
  };
}
