import { rideStage, smallestAmount } from "@tripcost/domain";
import { StyleSheet } from "react-native";

import { showKm, showMoney } from "../../services/display";
import { space } from "../../theme";
import MoneyRow from "../ui/MoneyRow";
import Pill from "../ui/Pill";
import Row from "../ui/Row";
import Toggle from "../ui/Toggle";

function describeRide(person, { drive, distance: { unit }, distanceSource }) {
  if (rideStage(person) === "awaited") return ["Never picked up"];
  const scale =
    drive && distanceSource !== "gps" ? ` of GPS's ${showKm(drive.distanceKm, unit)}` : "";
  const at = (kilometres) => showKm(Number(kilometres), unit) + scale;
  return [
    person.pickupKm && `In at ${at(person.pickupKm)}`,
    person.dropoffKm && `Out at ${at(person.dropoffKm)}`,
  ];
}

function describe({ person, status, tookLeftover }, trip) {
  const { currency } = trip;
  return [
    person.isDriver && "Driver",
    ...describeRide(person, trip),
    tookLeftover && `Takes a leftover ${showMoney(smallestAmount(currency), currency)}`,
    status === "free" && "Nothing to pay",
  ]
    .filter(Boolean)
    .join(" · ");
}

export default function ShareLine({ line, trip, onTogglePaid }) {
  const { person, share, status, balance } = line;
  const difference = { short: "still owed", over: "due back" }[status];
  return (
    <MoneyRow
      testID="share"
      name={person.name}
      detail={describe(line, trip)}
      amount={showMoney(share, trip.currency)}
    >
      {status !== "free" && (
        <Row spread style={styles.paid}>
          <Toggle
            label={difference ? "Settled" : "Paid"}
            aria-label={`${difference ? "Settled" : "Paid"}: ${person.name}`}
            checked={status === "paid"}
            onPress={onTogglePaid}
          />
          {difference && (
            <Pill tone="warning" label={`${showMoney(balance, trip.currency)} ${difference}`} />
          )}
        </Row>
      )}
    </MoneyRow>
  );
}

const styles = StyleSheet.create({
  paid: { marginBottom: -space.xs },
});
