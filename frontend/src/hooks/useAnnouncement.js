import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

const PAUSE_MS = 400;

/** Has a phone's screen reader say `text` when it changes. Browsers use the element's role. */
export function useAnnouncement(text) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!text) return undefined;
    const announce = () =>
      navigation.isFocused() && AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(announce, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, navigation]);
}
