import { View } from "react-native";

import { textWidth, space, themedStyles } from "../../theme";
import NumberField from "../ui/NumberField";
import RoundButton from "../ui/RoundButton";
import Row from "../ui/Row";
import TextField from "../ui/TextField";
import Toggle from "../ui/Toggle";

/** `name` tells the row apart from others of its type: "Toll", "Toll 2". */
export default function ExtraRow({ name, extra, reading, currency, isNew, onChange, onRemove }) {
  const styles = useStyles();
  return (
    <View style={styles.extra}>
      <Row style={styles.fields}>
        <NumberField
          label={name}
          suffix={currency}
          value={extra.text}
          error={reading.amount.error}
          autoFocus={isNew}
          onChangeText={(text) => onChange({ text })}
          style={styles.field}
        />
        <TextField
          label="Note"
          aria-label={`Note for ${name}`}
          placeholder="Optional"
          value={extra.label}
          error={reading.label.error}
          onChangeText={(label) => onChange({ label })}
          style={styles.field}
        />
      </Row>
      <Row spread>
        <Toggle
          label="Included"
          aria-label={`${name} included`}
          checked={extra.included}
          onPress={() => onChange({ included: !extra.included })}
        />
        <RoundButton icon="trash" label={`Remove ${name}`} onPress={onRemove} />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  extra: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.hairline },
  fields: { alignItems: "flex-start" },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(130) },
}));
