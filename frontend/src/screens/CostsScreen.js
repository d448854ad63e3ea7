import DriveCard from "../components/costs/DriveCard";
import ExtrasCard from "../components/costs/ExtrasCard";
import LiveShares from "../components/costs/LiveShares";
import PriceCard from "../components/costs/PriceCard";
import withDraft from "../components/layout/withDraft";
import StepScreen from "../components/steps/StepScreen";
import VehiclePicker from "../components/vehicles/VehiclePicker";

function CostsScreen({ form }) {
  return (
    <StepScreen form={form} title="Costs">
      {form.draft.drive && <DriveCard form={form} />}
      <VehiclePicker form={form} />
      <PriceCard form={form} />
      <ExtrasCard form={form} />
      <LiveShares form={form} />
    </StepScreen>
  );
}

export default withDraft(CostsScreen);
