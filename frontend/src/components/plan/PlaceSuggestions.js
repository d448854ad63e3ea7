import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { showCount } from "../../services/display";
import { space } from "../../theme";
import AppText from "../ui/AppText";
import Notice from "../ui/Notice";
import OptionRow from "../ui/OptionRow";
import Waiting from "../ui/Waiting";
import PlanningProblem from "./PlanningProblem";

const ICONS = {
  town: "city",
  street: "road",
  address: "house",
  coordinates: "location-crosshairs",
};

// Only a browser's arrow keys move the highlight.
const bringIntoView = (row) => void row?.scrollIntoView({ block: "nearest" });

function Suggestions({ search: { places, isCurrent, error, retry }, highlighted, ...on }) {
  useAnnouncement(isCurrent && places.length > 0 && showCount(places.length, "suggestion"));
  if (error) {
    return (
      <PlanningProblem message={error.message} onRetry={retry} onTypeDistance={on.onTypeDistance} />
    );
  }
  if (places.length === 0) {
    if (!isCurrent) return <Waiting label="Searching…" />;
    return <Notice message="No place matches. Try the town's name, or paste coordinates." />;
  }
  return places.map((place, index) => (
    <OptionRow
      key={`${place.label} ${place.lat}`}
      testID="suggestion"
      icon={ICONS[place.kind] ?? "location-dot"}
      title={place.name}
      detail={place.detail}
      lit={index === highlighted}
      ref={index === highlighted && index > 0 ? bringIntoView : undefined}
      onPress={() => on.onChoose(place)}
    >
      {place.note && (
        <AppText variant="small" tone="secondary">
          {place.note}
        </AppText>
      )}
      {!place.routable && (
        <AppText variant="smallStrong" tone="warning">
          Off the road map
        </AppText>
      )}
    </OptionRow>
  ));
}

export default function PlaceSuggestions(props) {
  return (
    <View style={styles.list}>
      <Suggestions {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.xs, paddingRight: space.xs },
});
