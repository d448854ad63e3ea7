import { View } from "react-native";

import { radius, themedStyles } from "../../theme";
import AppText from "../ui/AppText";

export const PIN_SIZE = 26;

/** A waypoint's number, the same on the map and in the list. */
export default function Pin({ label, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.pin, style]}>
      <AppText variant="tiny" tone="onAccent" allowFontScaling={false} style={styles.number}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.mapInk,
    backgroundColor: colors.accent,
  },
  number: { fontSize: 12, lineHeight: 16 },
}));
