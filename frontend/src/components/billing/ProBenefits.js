import { LIMITS } from "@tripcost/domain";
import { View } from "react-native";

import { radius, size, space, themedStyles } from "../../theme";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";

const BENEFITS = [
  {
    icon: "location-arrow",
    title: "Track drives by GPS",
    detail: "Record the real distance and route, with pauses.",
  },
  {
    icon: "user-group",
    title: "Pickups and drop-offs",
    detail: "Each passenger pays for the distance they rode.",
  },
  {
    icon: "gauge-high",
    title: "Odometer and actual consumption",
    detail: "Use the car's own figures when you know them.",
  },
  {
    icon: "gas-pump",
    title: "Nearby fuel prices",
    detail: "Official prices, where they are supported.",
  },
  {
    icon: "car-side",
    title: "Unlimited saved vehicles",
    detail: `The free plan keeps ${LIMITS.freeVehicles}.`,
  },
];

export default function ProBenefits() {
  const styles = useStyles();
  return (
    <Card title="What you get">
      <View role="list" style={styles.list}>
        {BENEFITS.map(({ icon, title, detail }) => (
          <View key={title} role="listitem" style={styles.benefit}>
            <View style={styles.badge}>
              <Icon name={icon} />
            </View>
            <View style={styles.words}>
              <AppText variant="smallStrong">{title}</AppText>
              <AppText variant="small" tone="secondary">
                {detail}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: space.sm },
  benefit: { flexDirection: "row", gap: space.sm },
  badge: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.small,
    backgroundColor: colors.raised,
  },
  words: { flex: 1 },
}));
