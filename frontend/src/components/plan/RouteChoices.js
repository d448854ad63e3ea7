import { decodeLine, isSameRoute, placedWaypoints, simplifyLine } from "@tripcost/domain";
import { StyleSheet, View } from "react-native";

import { showDuration, showKm } from "../../services/display";
import { space } from "../../theme";
import MapFrame from "../map/MapFrame";
import { pinsOf } from "../map/shapes";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import OptionRow from "../ui/OptionRow";
import Pill from "../ui/Pill";
import Row from "../ui/Row";

const DRAWN_POINTS = 800;

// A long route has many thousands of points, and the screen is drawn again on every keystroke.
const drawnLines = new WeakMap();
function lineOf(option) {
  if (!drawnLines.has(option)) {
    drawnLines.set(option, simplifyLine(decodeLine(option.polyline), DRAWN_POINTS));
  }
  return drawnLines.get(option);
}

function tagsOf(option, options, unit) {
  const isBestBy = (field) =>
    options.length > 1 && options.every((other) => option[field] <= other[field]);
  return [
    isBestBy("durationMin") && { label: "Fastest", tone: "success" },
    isBestBy("distanceKm") && { label: "Shortest", tone: "success" },
    option.hasToll && { label: "Toll", tone: "warning" },
    option.ferryKm > 0 && { label: `+ ${showKm(option.ferryKm, unit)} by ferry`, tone: "warning" },
  ].filter(Boolean);
}

function describeGaps(route, waypoints, unit) {
  const placed = placedWaypoints(waypoints);
  const describe = ({ waypoint, distanceM }) =>
    `The nearest road is ${showKm(distanceM / 1000, unit)} from ${placed[waypoint].text}.`;
  return route?.offRoad?.map(describe).join(" ");
}

/** The map and the list of routes. Either one chooses. */
export default function RouteChoices({ draft, routes: { options, choose } }) {
  const { unit } = draft.manualDistance;
  const pins = pinsOf(draft.waypoints);
  const chosen = options.find(
    (option) => !draft.isManual && draft.route && isSameRoute(option, draft.route),
  );
  if (pins.length < 2) return null;

  return (
    <>
      <MapFrame
        label="Map of the waypoints and routes"
        pins={pins}
        line={chosen && lineOf(chosen)}
        alternatives={options
          .filter((option) => option !== chosen)
          .map((option) => ({ points: lineOf(option), onPress: () => choose(option) }))}
      />
      {options.length > 0 && (
        <Card style={styles.card}>
          {draft.isManual && (
            <Notice message="The distance you typed below is used. Choose a route to use its distance." />
          )}
          <View role="radiogroup" aria-label="Route">
            {options.map((option) => (
              <OptionRow
                key={`${option.distanceKm} ${option.durationMin}`}
                title={`${showKm(option.distanceKm, unit)} · ${showDuration(option.durationMin)}`}
                checked={option === chosen}
                onPress={() => choose(option)}
              >
                <Row style={styles.tags}>
                  {tagsOf(option, options, unit).map((tag) => (
                    <Pill key={tag.label} {...tag} />
                  ))}
                </Row>
              </OptionRow>
            ))}
          </View>
          <Notice tone="warning" message={describeGaps(chosen, draft.waypoints, unit)} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs, gap: space.xs },
  tags: { gap: space.xxs },
});
