import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import TabBar from "../components/layout/TabBar";
import HistoryScreen from "../screens/HistoryScreen";
import PreferencesScreen from "../screens/PreferencesScreen";
import VehicleListScreen from "../screens/VehicleListScreen";

const { Navigator, Screen } = createBottomTabNavigator();

export default function Tabs() {
  return (
    <Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Screen name="History" component={HistoryScreen} />
      <Screen name="Vehicles" component={VehicleListScreen} />
      <Screen name="Settings" component={PreferencesScreen} />
    </Navigator>
  );
}
