import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "../theme";

/** The padding that keeps the end of a screen clear of the floating tab bar or the home bar. */
export function useBottomClearance() {
  const { bottom } = useSafeAreaInsets();
  return (useContext(BottomTabBarHeightContext) ?? bottom) + space.lg;
}
