import { StyleSheet, View } from "react-native";

import { radius, space, useColors } from "../../theme";
import AppText from "./AppText";

const TONES = {
  neutral: { fill: "raised", ink: "secondary" },
  accent: { fill: "accent", ink: "onAccent" },
  success: { fill: "successTint", ink: "success" },
  warning: { fill: "warningTint", ink: "warning" },
};

export default function Pill({ label, tone = "neutral" }) {
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[fill] }]}>
      <AppText variant="tiny" tone={ink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.field,
  },
});
