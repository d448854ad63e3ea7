import { ENERGY_LABELS } from "../../services/display";
import Segmented from "../ui/Segmented";

export default function EnergyTypeField(props) {
  return <Segmented label="Energy" options={ENERGY_LABELS} {...props} />;
}
