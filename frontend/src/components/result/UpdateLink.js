import { StyleSheet } from "react-native";

import { useAction } from "../../hooks/useAction";
import { publishLink } from "../../store/linkActions";
import { textWidth } from "../../theme";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import ErrorText from "../ui/ErrorText";
import Row from "../ui/Row";

/** Stays in view for as long as the link shows an older version of the trip. */
export default function UpdateLink({ tripId }) {
  const { mutate, isPending, error } = useAction(() => publishLink(tripId));
  return (
    <>
      <ErrorText message={error?.message} />
      <Row spread>
        <AppText role="status" variant="small" tone="warning" style={styles.reason}>
          The link does not show your latest changes.
        </AppText>
        <Button
          icon="arrows-rotate"
          label={error ? "Retry" : "Update link"}
          busy={isPending}
          onPress={mutate}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { flexGrow: 1, maxWidth: "100%", flexBasis: textWidth(110) },
});
