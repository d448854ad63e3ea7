import { View } from "react-native";

import { cardSurface, space, themedStyles } from "../../theme";
import AppText from "./AppText";

/** One headline figure. Put several in a Row. */
export default function StatTile({ value, label }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="small" tone="secondary">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    ...cardSurface(colors),
    flexGrow: 1,
    minWidth: "29%",
    alignItems: "center",
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
}));
