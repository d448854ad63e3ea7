import { useEffect, useRef } from "react";
import { Platform } from "react-native";

// Long enough for the drag library to put a new row in place, and for Android to set new text.
const SETTLE_MS = 150;

function useOnceSettled(isDue, input, act) {
  useEffect(() => {
    if (!isDue) return undefined;
    const timer = setTimeout(() => input.current && act(input.current), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isDue, input, act]);
}

const focus = (input) => input.focus();
const showStart = (input) => input.setSelection(0, 0);

/** Props for a waypoint's input: a new row takes the focus, and a chosen place shows its start. */
export function useRowInput({ isNew, hasPlace }) {
  const ref = useRef(null);
  const isWeb = Platform.OS === "web";
  // Focused before it is in place, the field would be left under a phone's keyboard.
  useOnceSettled(isNew && !isWeb, ref, focus);
  useOnceSettled(hasPlace && Platform.OS === "android", ref, showStart);
  return [ref, { autoFocus: isNew && isWeb, selectTextOnFocus: hasPlace }];
}
