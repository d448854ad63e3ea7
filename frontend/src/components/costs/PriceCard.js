import { useNavigation } from "@react-navigation/native";
import { ENERGY_UNITS, priceUnitsFor } from "@tripcost/domain";
import { useSelector } from "react-redux";

import { ENERGY_LABELS } from "../../services/display";
import { selectIsPro } from "../../store/entitlementSlice";
import Button from "../ui/Button";
import Card from "../ui/Card";
import NumberField from "../ui/NumberField";
import Segmented from "../ui/Segmented";

const perUnit = (unit) => `Per ${ENERGY_UNITS[unit].name}`;

export default function PriceCard({ form: { draft, reading, edit } }) {
  const navigation = useNavigation();
  const isPro = useSelector(selectIsPro);
  const { energyType } = reading;
  const { text, unit } = draft.prices[energyType];
  const units = priceUnitsFor(energyType);
  const set = (change) => edit((next) => Object.assign(next.prices[energyType], change));

  return (
    <Card title={energyType === "electric" ? "Charging" : ENERGY_LABELS[energyType]}>
      <NumberField
        label="Price"
        suffix={`${draft.currency} per ${ENERGY_UNITS[unit].label}`}
        value={text}
        error={reading.price.error}
        onChangeText={(typed) => set({ text: typed })}
      />
      {units.length > 1 && (
        <Segmented
          bare
          label="Price unit"
          options={Object.fromEntries(units.map((option) => [option, perUnit(option)]))}
          value={unit}
          onChange={(option) => set({ unit: option })}
        />
      )}
      {isPro && (
        <Button
          variant="link"
          icon="location-dot"
          label="Nearby prices"
          onPress={() => navigation.navigate("NearbyPrices", { draftId: draft.id })}
        />
      )}
    </Card>
  );
}
