import { useMutation } from "@tanstack/react-query";

import { openLocationSettings } from "../../services/location";
import Button from "../ui/Button";
import ErrorText from "../ui/ErrorText";

export const canOpenSettings = openLocationSettings !== null;

export default function OpenSettingsButton({ access, variant }) {
  const open = useMutation({ mutationFn: () => openLocationSettings(access) });
  return (
    <>
      <Button variant={variant} icon="gear" label="Open Settings" onPress={open.mutate} />
      <ErrorText message={open.error && "Settings did not open. Open it from your home screen."} />
    </>
  );
}
