import { useCallback, useState } from "react";

import { useLocationAccess } from "../../hooks/useLocationAccess";
import { isEnoughFor } from "../../services/location";
import LocationExplanation from "../location/LocationExplanation";
import PriceLookup from "./PriceLookup";

/** The prices, or what keeps the app from knowing where to look. */
export default function PricesNearMe({ form, onDone }) {
  const { access, isAsking, ask, recheck } = useLocationAccess();
  const [hasNoFix, setHasNoFix] = useState(false);
  const isAllowed = isEnoughFor("prices", access);
  if (hasNoFix && !isAllowed) setHasNoFix(false);
  // The cause may be a permission that was taken away in the meantime.
  const onNoFix = useCallback(() => recheck().then(() => setHasNoFix(true)), [recheck]);

  if (access === null) return null;
  if (isAllowed && !hasNoFix) return <PriceLookup {...{ form, onNoFix, onDone }} />;
  return (
    <LocationExplanation
      purpose="prices"
      state={isAllowed ? "noFix" : access}
      isAsking={isAsking}
      onAsk={isAllowed ? () => setHasNoFix(false) : ask}
      onManual={onDone}
      onDismiss={onDone}
    />
  );
}
