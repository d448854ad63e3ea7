import { useState } from "react";

import { useAction } from "../../hooks/useAction";
import { removeVehicle } from "../../store/vehiclesSlice";
import Button from "../ui/Button";
import ConfirmDialog from "../ui/ConfirmDialog";

export default function DeleteVehicle({ vehicle, onDeleted }) {
  const [isAsking, setIsAsking] = useState(false);
  const removing = useAction(removeVehicle, { onSuccess: onDeleted });
  return (
    <>
      <Button
        variant="danger"
        icon="trash"
        label="Delete vehicle"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && !removing.isSuccess && (
        <ConfirmDialog
          title="Delete this vehicle?"
          message={`Trips already saved with ${vehicle.name} stay as they are.`}
          confirmLabel="Delete"
          error={removing.error}
          onConfirm={() => removing.mutate(vehicle.id)}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
