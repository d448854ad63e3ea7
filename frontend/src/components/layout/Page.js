import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles } from "../../theme";

/** In a browser, the keyboard starts at the top of a screen that opens, and skips those behind. */
function useKeyboardHome() {
  const ref = useRef(null);
  const isFocused = useIsFocused();
  const isWeb = Platform.OS === "web";
  useEffect(() => {
    if (isWeb && isFocused) ref.current.focus({ preventScroll: true });
  }, [isWeb, isFocused]);
  return isWeb && { ref, tabIndex: -1, inert: !isFocused };
}

/** The ivory ground of a screen, clear of the status bar and of notches at the sides. */
export default function Page({ children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      {...useKeyboardHome()}
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.behindStatusBar, { height: top }]} />
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  behindStatusBar: { backgroundColor: colors.header },
}));
