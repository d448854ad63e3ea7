import { linkState } from "@tripcost/domain";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Header from "../components/layout/Header";
import Screen from "../components/layout/Screen";
import MapCredit from "../components/map/MapCredit";
import BreakdownCard from "../components/result/BreakdownCard";
import LinkCard from "../components/result/LinkCard";
import ResultHero from "../components/result/ResultHero";
import RouteCard from "../components/result/RouteCard";
import SharesCard from "../components/result/SharesCard";
import UpdateLink from "../components/result/UpdateLink";
import UnfinishedTrips from "../components/steps/UnfinishedTrips";
import { stepsOf } from "../components/steps/steps";
import AppText from "../components/ui/AppText";
import ConfirmDialog from "../components/ui/ConfirmDialog";
import Notice from "../components/ui/Notice";
import Waiting from "../components/ui/Waiting";
import { useAction } from "../hooks/useAction";
import { openEdit, openRepeat } from "../store/draftsSlice";
import { removeTrip } from "../store/linkActions";
import { selectAreTripsLoaded, selectTrip } from "../store/tripsSlice";

export default function TripResultScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const trip = useSelector((state) => selectTrip(state, route.params.tripId));
  const isHistoryLoaded = useSelector(selectAreTripsLoaded);
  const [openedAt] = useState(Date.now);
  const [isAsking, setIsAsking] = useState(false);
  const removing = useAction(removeTrip, { onSuccess: () => navigation.popTo("Tabs") });

  if (!trip) {
    return (
      <Screen header={<Header title="Trip" onBack={navigation.goBack} />}>
        {!isHistoryLoaded && <Waiting label="Opening the trip…" />}
        <Notice
          message={isHistoryLoaded && removing.isIdle && "This trip is not on this device."}
        />
      </Screen>
    );
  }

  const link = linkState(trip, openedAt);
  const hero = (
    <ResultHero
      trip={trip}
      onBack={navigation.goBack}
      onEdit={() =>
        navigation.navigate(stepsOf(trip)[0].screen, { draftId: dispatch(openEdit(trip)) })
      }
      onDuplicate={() => navigation.navigate("Costs", { draftId: dispatch(openRepeat(trip)) })}
      onDelete={() => setIsAsking(true)}
    />
  );
  return (
    <Screen header={hero} footer={link === "outdated" && <UpdateLink tripId={trip.id} />}>
      <UnfinishedTrips isWanted={({ id }) => id === trip.id} />
      <SharesCard trip={trip} />
      <AppText variant="small" tone="secondary" style={styles.disclaimer}>
        Prices, routes and costs are estimates. Check them before you settle up. The app moves no
        money.
      </AppText>
      <LinkCard trip={trip} state={link} />
      <BreakdownCard trip={trip} />
      <RouteCard trip={trip} />
      {trip.route && <MapCredit />}
      {isAsking && (
        <ConfirmDialog
          title="Delete this trip?"
          message={
            trip.share
              ? "It goes from this device now. Its link goes as soon as the server can be reached."
              : "It goes from this device, and cannot be brought back."
          }
          confirmLabel="Delete trip"
          busy={removing.isPending}
          error={removing.error}
          onConfirm={() => removing.mutate(trip.id)}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { textAlign: "center" },
});
