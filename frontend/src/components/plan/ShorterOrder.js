import { useMutation } from "@tanstack/react-query";
import { placedWaypoints, routeKey, routeRequest } from "@tripcost/domain";

import { findShorterOrder } from "../../services/api/maps";
import { showDuration, showKm } from "../../services/display";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

// With fewer than two stops there is only one order.
const FEWEST_WAYPOINTS = 4;

function describeSaving({ savedKm, savedMin }, unit) {
  const distance = `Saves ${showKm(savedKm, unit)}`;
  if (Math.abs(savedMin) < 0.5) return `${distance} and takes the same time.`;
  const time = showDuration(Math.abs(savedMin));
  return savedMin > 0 ? `${distance} and ${time}.` : `${distance}, but takes ${time} longer.`;
}

function Suggestion({ draft, request, onAccept }) {
  const asking = useMutation({ mutationFn: () => findShorterOrder(request) });
  const answer = asking.data;
  if (answer?.savedKm > 0) {
    const placed = placedWaypoints(draft.waypoints);
    const names = answer.order.map((from, index) => `${index + 1}. ${placed[from].text}`);
    return (
      <Notice
        tone="success"
        title={describeSaving(answer, draft.manualDistance.unit)}
        message={names.join("\n")}
      >
        <Button variant="link" label="Use this order" onPress={() => onAccept(answer.order)} />
        <Button variant="link" label="Keep mine" onPress={asking.reset} />
      </Notice>
    );
  }
  if (answer) return <Notice message="No shorter order was found." />;
  return (
    <>
      <Notice tone="danger" message={asking.error?.message} />
      <Button
        variant="link"
        icon="wand-magic-sparkles"
        label="Suggest a shorter order"
        busy={asking.isPending}
        onPress={asking.mutate}
      />
    </>
  );
}

/** Offers an order of the stops, and changes nothing until it is accepted. */
export default function ShorterOrder({ draft, onAccept }) {
  const request = routeRequest(draft);
  if (!request || request.waypoints.length < FEWEST_WAYPOINTS) return null;
  // The key drops a suggestion as soon as the waypoints it was for have changed.
  return <Suggestion key={routeKey(draft)} {...{ draft, request, onAccept }} />;
}
