import { useAction } from "../../hooks/useAction";
import { removeVehicle } from "../../store/vehiclesSlice";
import ConfirmButton from "../ui/ConfirmButton";

export default function DeleteVehicle({ vehicle, onDeleted }) {
  return (
    <ConfirmButton
      icon="trash"
      label="Delete vehicle"
      question={{
        title: "Delete this vehicle?",
        message: `Trips already saved with ${vehicle.name} stay as they are.`,
        confirmLabel: "Delete",
      }}
      action={useAction(() => removeVehicle(vehicle.id), { onSuccess: onDeleted })}
    />
  );
}
