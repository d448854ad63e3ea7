import { energyFamily } from "@tripcost/domain";

import ConsumptionField from "./ConsumptionField";
import EnergyTypeField from "./EnergyTypeField";

export default function CustomChoice({ form: { draft, edit } }) {
  const { custom } = draft.vehicle;
  const family = energyFamily(custom.energyType);
  return (
    <>
      <EnergyTypeField
        value={custom.energyType}
        onChange={(energyType) => edit((next) => (next.vehicle.custom.energyType = energyType))}
      />
      <ConsumptionField
        energyType={custom.energyType}
        value={custom[family]}
        onChange={(figure) => edit((next) => (next.vehicle.custom[family] = figure))}
      />
    </>
  );
}
