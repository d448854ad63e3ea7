import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { openDraft } from "../../store/draftsSlice";
import { selectIsPro } from "../../store/entitlementSlice";
import Button from "../ui/Button";
import Row from "../ui/Row";

export default function StartButtons() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isPro = useSelector(selectIsPro);
  const start = (screen, kind) =>
    navigation.navigate(screen, { draftId: dispatch(openDraft(kind)) });
  return (
    <Row>
      <Button
        variant="accent"
        icon="route"
        label="Plan trip"
        onPress={() => start("PlanTrip", "planned")}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon={isPro ? "location-arrow" : "lock"}
        label="Track drive"
        aria-label={isPro ? "Track drive" : "Track drive, needs Pro"}
        onPress={() =>
          isPro
            ? start("TrackDrive", "tracked")
            : navigation.navigate("Paywall", { reason: "tracking" })
        }
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
