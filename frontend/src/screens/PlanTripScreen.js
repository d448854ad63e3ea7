import { useRef } from "react";

import withDraft from "../components/layout/withDraft";
import MapCredit from "../components/map/MapCredit";
import CoverageHint from "../components/plan/CoverageHint";
import ManualDistanceField from "../components/plan/ManualDistanceField";
import RouteChoices from "../components/plan/RouteChoices";
import RouteProblem from "../components/plan/RouteProblem";
import WaypointsCard from "../components/plan/WaypointsCard";
import StepScreen from "../components/steps/StepScreen";
import Card from "../components/ui/Card";
import Segmented from "../components/ui/Segmented";
import Waiting from "../components/ui/Waiting";
import { useRouteOptions } from "../hooks/useRouteOptions";
import { DISTANCE_LABELS } from "../services/display";

function PlanTripScreen({ form }) {
  const { draft, edit } = form;
  const scrollRef = useRef(null);
  const distanceInput = useRef(null);
  const routes = useRouteOptions(form);

  const onTypeDistance = () => distanceInput.current.focus();
  const setWaypoint = (id, { text, place }) =>
    edit((next) => {
      const row = next.waypoints.find((waypoint) => waypoint.id === id);
      row.text = text;
      row.place = place && { label: place.label, town: place.town, lat: place.lat, lng: place.lng };
    });

  return (
    <StepScreen form={form} title={draft.isEdit ? "Edit trip" : "Plan trip"} scrollRef={scrollRef}>
      <WaypointsCard {...{ form, setWaypoint, scrollRef, onTypeDistance }} />
      {routes.isLoading && <Waiting label="Finding routes…" />}
      <RouteProblem {...{ draft, routes, onTypeDistance }} />
      <CoverageHint {...{ draft, setWaypoint, onTypeDistance }} />
      <RouteChoices draft={draft} routes={routes} />
      <Card title="Or type the distance">
        <ManualDistanceField form={form} ref={distanceInput} />
        <Segmented
          bare
          label="Distance unit"
          options={DISTANCE_LABELS}
          value={draft.manualDistance.unit}
          onChange={(unit) => edit((next) => (next.manualDistance.unit = unit))}
        />
      </Card>
      <MapCredit />
    </StepScreen>
  );
}

export default withDraft(PlanTripScreen);
