import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

const PAUSE_MS = 400;

/** Has a phone's screen reader say `text` when it changes. Browsers use the element's role. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (!text) return undefined;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
