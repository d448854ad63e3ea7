import { StyleSheet, View } from "react-native";

import { radius } from "../../theme";
import RouteMap from "./RouteMap";

/** A map as a card of its own. `label` describes it to a screen reader. */
export default function MapFrame({ label, ...map }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <RouteMap {...map} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 240, borderRadius: radius.card, overflow: "hidden" },
});
