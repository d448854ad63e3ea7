import { togglePaid, tripLines } from "@tripcost/domain";
import { StyleSheet, View } from "react-native";

import { useAction } from "../../hooks/useAction";
import { showDistance, showMoney } from "../../services/display";
import { changeTrip } from "../../store/tripsSlice";
import { paidSummary } from "../history/paidSummary";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import Pill from "../ui/Pill";
import Row from "../ui/Row";
import ShareLine from "./ShareLine";

const SPLIT_CAPTIONS = {
  equal: "Total, split among everyone",
  passengers: "Total, split among passengers",
  selected: "Total, split among those selected",
};

export default function SharesCard({ trip }) {
  const { total, emptyDistance } = trip.quote;
  const toggling = useAction((personId) =>
    changeTrip(trip.id, (current) => togglePaid(current, personId, Date.now())),
  );
  return (
    <Card>
      <View>
        <Row spread>
          <AppText variant="display" testID="total" style={styles.total}>
            {showMoney(total, trip.currency)}
          </AppText>
          <Pill {...paidSummary(trip)} />
        </Row>
        <AppText variant="small" tone="secondary">
          {SPLIT_CAPTIONS[trip.splitMode]}
        </AppText>
      </View>
      <Notice
        tone="danger"
        message={toggling.error && `The mark was not saved. ${toggling.error.message}`}
      />
      {tripLines(trip).map((line) => (
        <ShareLine
          key={line.person.id}
          line={line}
          trip={trip}
          onTogglePaid={() => toggling.mutate(line.person.id)}
        />
      ))}
      {emptyDistance && (
        <Notice
          message={`For ${showDistance({ value: emptyDistance, unit: trip.distance.unit })} no payer was aboard, so that stretch is split evenly among all payers.`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { maxWidth: "100%" },
});
