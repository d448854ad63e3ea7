import { useState } from "react";

import { useAction } from "../../hooks/useAction";
import { discardDrive } from "../../store/driveSlice";
import Button from "../ui/Button";
import ConfirmDialog from "../ui/ConfirmDialog";

export default function DiscardDrive() {
  const [isAsking, setIsAsking] = useState(false);
  const discard = useAction(discardDrive);
  return (
    <>
      <Button variant="danger" label="Discard drive" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title="Discard this drive?"
          message="Its distance, route, pickups and drop-offs are erased. This cannot be undone."
          confirmLabel="Discard"
          busy={discard.isPending}
          error={discard.error}
          onConfirm={discard.mutate}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
