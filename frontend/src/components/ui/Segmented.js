import { View } from "react-native";

import { radius, space, themedStyles } from "../../theme";
import AppText from "./AppText";
import FieldLabel from "./FieldLabel";
import Tap from "./Tap";

/** One choice among a few. `options` maps each value to its label. */
export default function Segmented({ label, bare, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {!bare && <FieldLabel>{label}</FieldLabel>}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {Object.entries(options).map(([option, optionLabel]) => (
          <Tap
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, option === value && styles.chosen]}
          >
            <AppText
              variant="smallStrong"
              tone={option === value ? "onAction" : "secondary"}
              style={styles.text}
            >
              {optionLabel}
            </AppText>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: space.xxs,
    borderRadius: radius.field,
    backgroundColor: colors.raised,
  },
  segment: {
    flexGrow: 1,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radius.field - space.xxs,
  },
  chosen: { backgroundColor: colors.action },
  text: { textAlign: "center" },
}));
