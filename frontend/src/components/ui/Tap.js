import { useId } from "react";
import { Pressable, StyleSheet } from "react-native";

import { isStrayTap } from "../../services/doubleTap";
import { size } from "../../theme";

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export default function Tap({ role = "button", style, disabled, onPress, ...props }) {
  // A button whose label has changed, as from Pause to Resume, is another control.
  const control = useId() + props["aria-label"];

  // react-native-web presses only buttons with the space bar.
  function pressOnSpace(event) {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => isStrayTap(control, event?.nativeEvent) || onPress()}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
