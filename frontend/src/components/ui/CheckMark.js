import { View } from "react-native";

import { radius, themedStyles } from "../../theme";
import Icon from "./Icon";

/** The drawn box of a checkbox, or the circle of a radio button. */
export default function CheckMark({ checked, round }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, round && styles.round, checked && styles.checked]}>
      {checked && <Icon name="check" size={12} tone="onAction" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.fieldEdge,
  },
  round: { borderRadius: radius.round },
  checked: { backgroundColor: colors.action, borderColor: colors.action },
}));
