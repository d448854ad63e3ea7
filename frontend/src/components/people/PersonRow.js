import { View } from "react-native";

import { showMoney } from "../../services/display";
import { space, themedStyles } from "../../theme";
import AppText from "../ui/AppText";
import RoundButton from "../ui/RoundButton";
import Row from "../ui/Row";
import TextField from "../ui/TextField";
import Toggle from "../ui/Toggle";
import PaidNote from "./PaidNote";
import RideFields from "./RideFields";

/** `onRemove` is left out for the only person. */
export default function PersonRow({
  form: { draft, reading, edit },
  index,
  paid,
  isNew,
  onSubmit,
  onRemove,
}) {
  const styles = useStyles();
  const person = draft.participants[index];
  const who = person.name.trim() || `Person ${index + 1}`;
  const share = reading.quote?.shares[reading.counted.findIndex(({ id }) => id === person.id)];
  const change = (fields) => edit((next) => Object.assign(next.participants[index], fields));
  const makeDriver = () =>
    edit((next) => next.participants.forEach((other) => (other.isDriver = other.id === person.id)));

  return (
    <View testID="person" style={styles.person}>
      <TextField
        bare
        label={`Name ${index + 1}`}
        placeholder={person.isDriver ? "Driver's name" : "Name"}
        autoCapitalize="words"
        autoFocus={isNew}
        enterKeyHint="next"
        submitBehavior="submit"
        value={person.name}
        error={reading.people[index].name.error}
        onChangeText={(name) => change({ name })}
        onSubmitEditing={onSubmit}
        suffix={onRemove && <RoundButton icon="xmark" label={`Remove ${who}`} onPress={onRemove} />}
      />
      {draft.drive && draft.participants.length > 1 && (
        <RideFields
          {...{ person, who }}
          unit={draft.manualDistance.unit}
          reading={reading.people[index]}
          onChange={change}
        />
      )}
      <PaidNote person={person} paid={paid} onChange={change} />
      <Row style={styles.choices}>
        <Toggle
          role="radio"
          label="Driver"
          aria-label={`Driver: ${who}`}
          checked={person.isDriver}
          onPress={makeDriver}
        />
        {draft.splitMode === "selected" && (
          <Toggle
            label="Pays"
            aria-label={`Pays: ${who}`}
            checked={person.pays}
            onPress={() => change({ pays: !person.pays })}
          />
        )}
        {share && (
          <AppText variant="strong" style={styles.share}>
            {showMoney(share, draft.currency)}
          </AppText>
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  person: { gap: space.xxs, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.hairline },
  choices: { rowGap: 0, marginBottom: -space.xs },
  share: { marginLeft: "auto", maxWidth: "100%" },
}));
