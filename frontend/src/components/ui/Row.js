import { StyleSheet, View } from "react-native";

import { space } from "../../theme";

/** Children side by side. They wrap when large text or a narrow screen leaves no room. */
export default function Row({ spread, style, ...props }) {
  return <View style={[styles.row, spread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  spread: { justifyContent: "space-between" },
});
