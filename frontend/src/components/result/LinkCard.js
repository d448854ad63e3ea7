import { useState } from "react";

import { useAction } from "../../hooks/useAction";
import { publishLink } from "../../store/linkActions";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ConfirmDialog from "../ui/ConfirmDialog";
import Notice from "../ui/Notice";
import LiveLink from "./LiveLink";

const WHAT_IS_UPLOADED =
  "This uploads the title, distance and total, each name with its amount and paid mark, and the " +
  "route without the 300 m at each end. Anyone with the link can see them for 7 days.";

export default function LinkCard({ trip, state }) {
  const [isAsking, setIsAsking] = useState(false);
  const publishing = useAction(() => publishLink(trip.id));

  function publish() {
    setIsAsking(false);
    publishing.mutate();
  }

  return (
    <Card title="Share">
      {publishing.error && (
        <Notice tone="danger" message={publishing.error.message}>
          <Button variant="link" label="Retry" onPress={publish} />
        </Notice>
      )}
      {state === "current" || state === "outdated" ? (
        <LiveLink trip={trip} />
      ) : (
        <>
          <AppText variant="small" tone="secondary">
            {state === "gone"
              ? "The earlier link is expired or not found. You can make a new one."
              : "Send a link where each person sees their amount and marks it paid. They need no app."}
          </AppText>
          <Button
            icon="share-nodes"
            label="Share link"
            busy={publishing.isPending}
            onPress={() => setIsAsking(true)}
          />
        </>
      )}
      {isAsking && (
        <ConfirmDialog
          title="Share this trip?"
          message={WHAT_IS_UPLOADED}
          variant="primary"
          confirmLabel="Create link"
          onConfirm={publish}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
