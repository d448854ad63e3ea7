import { useEffect } from "react";

import { useLocationAccess } from "../../hooks/useLocationAccess";
import { isEnoughFor } from "../../services/location";
import LocationExplanation from "../location/LocationExplanation";

/** Rendered after Start or Resume. It calls `onAllowed` as soon as location will do for a drive. */
export default function TrackingGate({ onAllowed, onManual, onDismiss }) {
  const { access, isAsking, ask } = useLocationAccess();
  const isAllowed = isEnoughFor("tracking", access);
  useEffect(() => {
    if (isAllowed) onAllowed();
  }, [isAllowed, onAllowed]);

  if (access === null || isAllowed) return null;
  return (
    <LocationExplanation
      purpose="tracking"
      state={access}
      onAsk={ask}
      {...{ isAsking, onManual, onDismiss }}
    />
  );
}
