import {
  CONSUMPTION_UNITS,
  ENERGY_UNITS,
  consumptionUnitsFor,
  convertPrice,
  priceUnitsFor,
} from "@tripcost/domain";

import { unitLabels } from "../../services/display";
import Card from "../ui/Card";
import Segmented from "../ui/Segmented";

const CHOICES = {
  distanceUnit: { label: "Distance unit", options: { km: "Kilometres", mi: "Miles" } },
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
        label="Fuel is priced per"
        options={Object.fromEntries(
          priceUnitsFor("petrol").map((unit) => [unit, ENERGY_UNITS[unit].name]),
        )}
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
