import { FlatList, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import HistoryCard from "../components/history/HistoryCard";
import HistoryTop from "../components/history/HistoryTop";
import Page from "../components/layout/Page";
import { useBottomClearance } from "../hooks/useBottomClearance";
import { selectTrips } from "../store/tripsSlice";
import { column, space } from "../theme";

const renderTrip = ({ item }) => (
  <View style={styles.item}>
    <HistoryCard trip={item} />
  </View>
);

export default function HistoryScreen() {
  return (
    <Page>
      <FlatList
        data={useSelector(selectTrips)}
        renderItem={renderTrip}
        ListHeaderComponent={HistoryTop}
        contentContainerStyle={{ paddingBottom: useBottomClearance() }}
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        windowSize={7}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  item: { ...column, paddingTop: space.xxs, paddingBottom: space.md },
});
