import { useNavigation } from "@react-navigation/native";
import { ENERGY_UNITS } from "@tripcost/domain";
import { useSelector } from "react-redux";

import { PRICE_UNIT_LABELS, showEnergyCostName } from "../../services/display";
import { selectIsPro } from "../../store/entitlementSlice";
import { selectSettings } from "../../store/settingsSlice";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import NumberField from "../ui/NumberField";
import Segmented from "../ui/Segmented";

export default function PriceCard({ form: { draft, reading, edit } }) {
  const navigation = useNavigation();
  const isPro = useSelector(selectIsPro);
  const { energyType } = reading;
  const { text, unit } = draft.prices[energyType];
  const { currency } = useSelector(selectSettings);
  const set = (change) => edit((next) => Object.assign(next.prices[energyType], change));

  return (
    <Card title={showEnergyCostName(energyType)}>
      {!draft.isEdit && draft.currency !== currency && (
        <Notice
          message={`This trip is in ${draft.currency}, and Settings say ${currency}. Switching keeps the numbers as typed.`}
        >
          <Button
            variant="link"
            label={`Switch to ${currency}`}
            onPress={() => edit((next) => (next.currency = currency))}
          />
        </Notice>
      )}
      <NumberField
        label="Price"
        suffix={`${draft.currency} per ${ENERGY_UNITS[unit].label}`}
        value={text}
        error={reading.price.error}
        onChangeText={(typed) => set({ text: typed })}
      />
      {energyType !== "electric" && (
        <Segmented
          bare
          label="Price unit"
          options={PRICE_UNIT_LABELS}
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
