import { ActivityIndicator, StyleSheet, View } from "react-native";

import { space, useColors } from "../../theme";
import AppText from "./AppText";

export default function Waiting({ label }) {
  return (
    <View role="status" style={styles.waiting}>
      <ActivityIndicator aria-hidden color={useColors().action} />
      <AppText variant="small" tone="secondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flexDirection: "row", alignItems: "center", gap: space.xs, padding: space.sm },
  label: { flexShrink: 1 },
});
