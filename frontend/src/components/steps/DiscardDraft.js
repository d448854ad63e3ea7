import { useState } from "react";

import { useAction } from "../../hooks/useAction";
import { discardDraft } from "../../store/draftsSlice";
import Button from "../ui/Button";
import ConfirmDialog from "../ui/ConfirmDialog";

export default function DiscardDraft({ draft, ...button }) {
  const [isAsking, setIsAsking] = useState(false);
  const discarding = useAction(discardDraft);
  return (
    <>
      <Button
        variant="link"
        label={draft.isEdit ? "Discard changes" : "Discard this trip"}
        onPress={() => setIsAsking(true)}
        {...button}
      />
      {isAsking && (
        <ConfirmDialog
          title={draft.isEdit ? "Discard your changes?" : "Discard this trip?"}
          message={
            draft.isEdit ? "The trip stays as it was saved." : "What you entered will be lost."
          }
          confirmLabel="Discard"
          error={discarding.error}
          onConfirm={() => discarding.mutate(draft.id)}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
