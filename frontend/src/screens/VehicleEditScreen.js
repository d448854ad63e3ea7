import { zodResolver } from "@hookform/resolvers/zod";
import { toEntry, vehicleFormSchema } from "@tripcost/domain";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useSelector } from "react-redux";

import Header from "../components/layout/Header";
import LeaveGuard from "../components/layout/LeaveGuard";
import Screen from "../components/layout/Screen";
import Button from "../components/ui/Button";
import ErrorText from "../components/ui/ErrorText";
import DeleteVehicle from "../components/vehicles/DeleteVehicle";
import VehicleFields from "../components/vehicles/VehicleFields";
import { useAction } from "../hooks/useAction";
import { FormCheckContext, useFormCheck } from "../hooks/useFormCheck";
import { selectSettings } from "../store/settingsSlice";
import { saveVehicleFor } from "../store/vehicleActions";
import { selectVehicle } from "../store/vehiclesSlice";

function fieldsOf(vehicle, settings) {
  return {
    name: vehicle?.name ?? "",
    energyType: vehicle?.energyType ?? "petrol",
    catalogueRef: vehicle?.catalogueRef ?? null,
    consumption: vehicle ? toEntry(vehicle.consumption) : { text: "", unit: settings.fuelUnit },
    odometer: vehicle?.odometer
      ? toEntry(vehicle.odometer)
      : { text: "", unit: settings.distanceUnit },
  };
}

export default function VehicleEditScreen({ navigation, route }) {
  const { vehicleId, draftId } = route.params ?? {};
  const vehicle = useSelector((state) => selectVehicle(state, vehicleId));
  const settings = useSelector(selectSettings);
  const check = useFormCheck();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: fieldsOf(vehicle, settings),
    mode: "onChange",
  });

  // Leaving waits for a render, so that the guard has stood down.
  const [isDone, setIsDone] = useState(false);
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const saving = useAction(saveVehicleFor, {
    onSuccess: (saved) =>
      saved ? setIsDone(true) : navigation.navigate("Paywall", { reason: "vehicles" }),
  });
  const submit = handleSubmit(
    (fields) => saving.mutate({ fields, vehicleId, draftId }),
    check.reveal,
  );

  return (
    <FormCheckContext value={check}>
      <Screen
        header={
          <Header title={vehicleId ? "Edit vehicle" : "Add vehicle"} onBack={navigation.goBack} />
        }
        footer={
          <>
            <ErrorText
              message={saving.error && `The vehicle was not saved. ${saving.error.message}`}
            />
            <Button label="Save vehicle" busy={saving.isPending || isDone} onPress={submit} />
          </>
        }
      >
        <VehicleFields control={control} />
        {vehicle && <DeleteVehicle vehicle={vehicle} onDeleted={() => setIsDone(true)} />}
        <LeaveGuard hasChanges={formState.isDirty && !isDone} />
      </Screen>
    </FormCheckContext>
  );
}
