import { useContext } from "react";
import { StyleSheet } from "react-native";

import { size } from "../../theme";
import Icon from "../ui/Icon";
import Tap from "../ui/Tap";
import { WaypointListContext } from "./listContext";

const ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
  { name: "activate", label: "Show move buttons" },
];
const STEPS = { ArrowUp: -1, ArrowDown: 1, moveUp: -1, moveDown: 1 };

/** Moves a row by drag, by the arrow keys or by a screen reader's actions. A tap shows buttons. */
export default function Grip({ label, isOpen, onStep, onToggle }) {
  const { Handle } = useContext(WaypointListContext);

  function act(name) {
    if (name in STEPS) onStep(STEPS[name]);
    else onToggle();
  }

  function actOnKey(event) {
    if (!["ArrowUp", "ArrowDown", "Enter", " "].includes(event.key)) return;
    event.preventDefault();
    act(event.key);
  }

  const icon = <Icon name="grip-vertical" tone="secondary" />;
  const control = { "aria-label": label, "aria-expanded": isOpen, style: styles.grip };
  if (!Handle) {
    return (
      <Tap
        {...control}
        onPress={onToggle}
        onKeyDown={(event) => event.key in STEPS && actOnKey(event)}
      >
        {icon}
      </Tap>
    );
  }
  return (
    <Handle
      {...control}
      accessible
      role="button"
      tabIndex={0}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
      onKeyDown={actOnKey}
      onTap={onToggle}
    >
      {icon}
    </Handle>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: size.target,
    height: size.field,
    alignItems: "center",
    justifyContent: "center",
    touchAction: "none",
  },
});
