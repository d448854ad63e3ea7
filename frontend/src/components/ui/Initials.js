import { View } from "react-native";

import { radius, themedStyles } from "../../theme";
import AppText from "./AppText";

const MOST_SHOWN = 4;

const initialsOf = (name) =>
  name
    .split(" ")
    .slice(0, 2)
    .map(([first]) => first.toUpperCase())
    .join("");

/** Overlapping discs, one for each name. Decoration: the names are given elsewhere. */
export default function Initials({ names }) {
  const styles = useStyles();
  const shown = names.length > MOST_SHOWN ? names.slice(0, MOST_SHOWN - 1) : names;
  const labels = shown.map(initialsOf);
  if (shown.length < names.length) labels.push(`+${names.length - shown.length}`);
  return (
    <View aria-hidden style={styles.row}>
      {labels.map((label, index) => (
        <View key={index} style={[styles.disc, index > 0 && styles.overlap]}>
          <AppText variant="tiny" tone="onAccent" allowFontScaling={false} style={styles.letters}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row" },
  disc: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
  overlap: { marginLeft: -7 },
  letters: { fontSize: 11, lineHeight: 14 },
}));
