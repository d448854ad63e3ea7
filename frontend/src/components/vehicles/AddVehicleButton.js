import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import { selectMayAddVehicle } from "../../store/vehiclesSlice";
import Button from "../ui/Button";

/** Opens the paywall before the form is filled in, rather than after. */
export default function AddVehicleButton({ draftId, variant }) {
  const navigation = useNavigation();
  const mayAdd = useSelector(selectMayAddVehicle);
  const open = () =>
    mayAdd
      ? navigation.navigate("VehicleEdit", draftId && { draftId })
      : navigation.navigate("Paywall", { reason: "vehicles" });
  return <Button variant={variant} icon="plus" label="Add vehicle" onPress={open} />;
}
