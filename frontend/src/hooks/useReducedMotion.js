import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Starts as true, so that nothing moves before the system has answered. */
export function useReducedMotion() {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription?.remove();
  }, []);
  return isReduced;
}
