import { Platform } from "react-native";

const WITHIN_MS = 350;
const WITHIN_POINTS = 24;

let last = null;

function followsLast({ detail, timestamp, pageX, pageY }) {
  // A browser counts the clicks itself.
  if (Platform.OS === "web") return detail > 1;
  const apart = Math.hypot(pageX - last.pageX, pageY - last.pageY);
  return timestamp - last.timestamp < WITHIN_MS && apart < WITHIN_POINTS;
}

/** Whether a press is the second half of a double tap, on a control that the first half revealed. */
export function isStrayTap(control, event = {}) {
  if (last && last.control !== control && followsLast(event)) return true;
  last = { control, timestamp: event.timestamp, pageX: event.pageX, pageY: event.pageY };
  return false;
}
