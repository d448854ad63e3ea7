import { placedWaypoints } from "@tripcost/domain";

import PlanningProblem from "./PlanningProblem";

function explain(error, waypoints) {
  const name = placedWaypoints(waypoints)[error.waypoint]?.text;
  if (name && error.code === "off_map") return `The road map does not cover ${name}.`;
  if (name && error.code === "no_route") return `No road on the map leads to ${name}.`;
  return error.message;
}

/** Says why there is no route, naming the waypoint at fault. */
export default function RouteProblem({ draft, routes: { error, retry }, onTypeDistance }) {
  if (!error) return null;
  return (
    <PlanningProblem
      message={explain(error, draft.waypoints)}
      onRetry={retry}
      onTypeDistance={onTypeDistance}
    />
  );
}
