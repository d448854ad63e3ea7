import { useEffect, useRef } from "react";
import { Platform } from "react-native";

// Long enough for the drag library to put a new row in place, and for Android to set new text.
const SETTLE_MS = 150;

function useOnceSettled(isDue, input, act) {
  useEffect(() => {
    if (!isDue) return undefined;
    if (Platform.OS === "web") return void act(input.current);
    const timer = setTimeout(() => input.current && act(input.current), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isDue, input, act]);
}

const focus = (input) => input.focus();
const showStart = (input) => input.setSelection(0, 0);

/** The ref for a waypoint's input. It takes the focus when asked, and shows a place's start. */
export function useRowInput({ wantsFocus, hasPlace }) {
  const input = useRef(null);
  // Focused before it is in place, a new row would be left under a phone's keyboard.
  useOnceSettled(wantsFocus, input, focus);
  useOnceSettled(hasPlace && Platform.OS === "android", input, showStart);
  return input;
}
