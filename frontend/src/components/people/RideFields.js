import { typedRideOf } from "@tripcost/domain";
import { StyleSheet } from "react-native";

import { showTyped } from "../../services/display";
import { textWidth, space } from "../../theme";
import NumberField from "../ui/NumberField";
import Row from "../ui/Row";

const ENDS = {
  pickup: { label: "In at", placeholder: "The start" },
  dropoff: { label: "Out at", placeholder: "The end" },
};

/** After a tracked drive, corrects a pickup or a drop-off that was missed. */
export default function RideFields({ person, who, unit, reading, onChange }) {
  const shown = typedRideOf(person, unit);
  return (
    <Row style={styles.fields}>
      {Object.entries(ENDS).map(([end, { label, placeholder }]) => (
        <NumberField
          key={end}
          label={label}
          aria-label={`${label}, ${unit}: ${who}`}
          placeholder={placeholder}
          suffix={unit}
          value={person.typedRide?.[end] ?? showTyped(shown[end])}
          error={reading[end].error}
          onChangeText={(text) => onChange({ typedRide: { ...person.typedRide, [end]: text } })}
          style={styles.field}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: "flex-start", paddingTop: space.xxs },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(130) },
});
