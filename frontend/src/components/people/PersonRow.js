import { View } from "react-native";

import { space, themedStyles } from "../../theme";
import AppText from "../ui/AppText";
import RoundButton from "../ui/RoundButton";
import Row from "../ui/Row";
import TextField from "../ui/TextField";
import Toggle from "../ui/Toggle";

/** `onRemove` is left out for the only person, and `onPays` unless payers are being selected. */
export default function PersonRow({ person, number, share, error, isNew, ...on }) {
  const styles = useStyles();
  const who = person.name.trim() || `Person ${number}`;
  return (
    <View testID="person" style={styles.person}>
      <TextField
        bare
        label={`Name ${number}`}
        placeholder={person.isDriver ? "Driver's name" : "Name"}
        autoCapitalize="words"
        autoFocus={isNew}
        enterKeyHint="next"
        submitBehavior="submit"
        value={person.name}
        error={error}
        onChangeText={on.onRename}
        onSubmitEditing={on.onSubmit}
        suffix={
          on.onRemove && <RoundButton icon="xmark" label={`Remove ${who}`} onPress={on.onRemove} />
        }
      />
      <Row style={styles.choices}>
        <Toggle
          role="radio"
          label="Driver"
          aria-label={`Driver: ${who}`}
          checked={person.isDriver}
          onPress={on.onDrive}
        />
        {on.onPays && (
          <Toggle
            label="Pays"
            aria-label={`Pays: ${who}`}
            checked={person.pays}
            onPress={on.onPays}
          />
        )}
        {share && (
          <AppText variant="strong" style={styles.share}>
            {share}
          </AppText>
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  person: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.hairline },
  choices: { rowGap: 0, marginBottom: -space.xs },
  share: { marginLeft: "auto", maxWidth: "100%" },
}));
