import { CONSUMPTION_UNITS, consumptionUnitsFor, convertPrice } from "@tripcost/domain";

import { DISTANCE_LABELS, PRICE_UNIT_LABELS, unitLabels } from "../../services/display";
import Card from "../ui/Card";
import Segmented from "../ui/Segmented";

const CHOICES = {
  distanceUnit: { label: "Distance unit", options: DISTANCE_LABELS },
  fuelUnit: {
    label: "Fuel consumption",
    options: unitLabels(CONSUMPTION_UNITS, consumptionUnitsFor("petrol")),
  },
  electricUnit: {
    label: "Electric consumption",
    options: unitLabels(CONSUMPTION_UNITS, consumptionUnitsFor("electric")),
  },
};

export default function UnitsCard({ settings, onChange }) {
  const { defaultFuelPrice } = settings;
  return (
    <Card title="Units">
      {Object.entries(CHOICES).map(([name, choice]) => (
        <Segmented
          key={name}
          {...choice}
          value={settings[name]}
          onChange={(unit) => onChange({ [name]: unit })}
        />
      ))}
      <Segmented
        label="Fuel price"
        options={PRICE_UNIT_LABELS}
        value={settings.fuelPriceUnit}
        onChange={(unit) =>
          onChange({
            fuelPriceUnit: unit,
            defaultFuelPrice: defaultFuelPrice && convertPrice(defaultFuelPrice, unit),
          })
        }
      />
    </Card>
  );
}
