import { energyWorking, padAmount } from "@tripcost/domain";

import { EXTRA_LABELS, showEnergyCostName, showMoney, showNumber } from "../../services/display";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import MoneyRow from "../ui/MoneyRow";

const DISTANCE_SOURCES = {
  route: "The distance is the planned route's.",
  gps: "The distance was measured by GPS.",
  odometer: "The distance is from the odometer.",
  manual: "The distance was typed in.",
};

// Arabic digits would otherwise run the sum from right to left.
const keepInOrder = (term) => (/[\u0660-\u0669]/.test(term) ? `${term}\u200e` : term);

function showWorking(trip) {
  const terms = energyWorking({ ...trip, consumption: trip.vehicle.consumption }).flatMap(
    ({ operator, value, label }) => [operator, showNumber(value), label],
  );
  return [...terms.filter(Boolean), "=", showNumber(trip.quote.energy)].map(keepInOrder).join(" ");
}

function showBasis({ vehicle, energyUsed, distanceSource }) {
  const consumption = {
    saved: `Consumption is that of ${vehicle.name}.`,
    catalogue: `Consumption is based on the catalogue's ${vehicle.name}.`,
    custom: "Consumption is your own figure.",
  }[vehicle.source];
  return `${DISTANCE_SOURCES[distanceSource]} ${energyUsed ? "The energy is what was really used." : consumption}`;
}

export default function BreakdownCard({ trip }) {
  const { currency, vehicle, quote } = trip;
  return (
    <Card title="How it adds up">
      <MoneyRow
        name={showEnergyCostName(vehicle.energyType)}
        amount={showMoney(quote.energy, currency)}
      >
        <AppText variant="small" tone="secondary">
          {showWorking(trip)}
        </AppText>
      </MoneyRow>
      {trip.extras.map(({ id, type, label, amount, included }) => {
        const money = showMoney(padAmount(amount, currency), currency);
        return (
          <MoneyRow
            key={id}
            name={EXTRA_LABELS[type]}
            detail={[label, !included && `${money}, not included`].filter(Boolean).join(" · ")}
            amount={included ? money : "–"}
          />
        );
      })}
      <MoneyRow name="Total" amount={showMoney(quote.total, currency)} />
      <AppText variant="small" tone="muted">
        {showBasis(trip)}
      </AppText>
    </Card>
  );
}
