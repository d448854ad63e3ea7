import { placedWaypoints, waypointRole } from "@tripcost/domain";
import { useContext } from "react";
import { View } from "react-native";

import { showStretch } from "../../services/display";
import { radius, size, space, themedStyles } from "../../theme";
import Pin, { PIN_SIZE } from "../map/Pin";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Tap from "../ui/Tap";
import Grip from "./Grip";
import PlaceField from "./PlaceField";
import { WaypointListContext } from "./listContext";

const GAP_HEIGHT = 28;

function legAfter({ route, waypoints, manualDistance: { unit } }, index) {
  const placed = placedWaypoints(waypoints);
  const leg = route?.legs[placed.indexOf(waypoints[index])];
  return leg && showStretch(leg, unit);
}

export default function WaypointRow({ id }) {
  const styles = useStyles();
  const list = useContext(WaypointListContext);
  const { draft } = list.form;
  const count = draft.waypoints.length;
  const index = draft.waypoints.findIndex((waypoint) => waypoint.id === id);
  // A removed row is drawn once more, before the drag library lets go of it.
  if (index < 0) return null;

  const role = waypointRole(index, count);
  const isLast = index === count - 1;
  const leg = !draft.isManual && legAfter(draft, index);
  const step = (by) => list.arrangement.move(index, index + by);
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <Pin label={String(index + 1)} style={styles.pin} />
        {!isLast && (
          <>
            <View style={styles.line} />
            <Tap
              aria-label={`Insert a stop after ${role}`}
              onPress={() => list.insert(index + 1)}
              style={styles.insert}
            >
              <View style={styles.plus}>
                <Icon name="plus" size={11} />
              </View>
            </Tap>
          </>
        )}
      </View>
      <View style={styles.body}>
        <PlaceField
          list={list}
          index={index}
          label={role}
          grip={
            <Grip
              label={`Move ${role}, position ${index + 1} of ${count}`}
              isOpen={list.movingId === id}
              onStep={step}
              onToggle={() => list.toggleMoveButtons(id)}
            />
          }
        />
        {list.movingId === id && (
          <Row style={styles.moves}>
            <Button
              variant="chip"
              icon="arrow-up"
              label="Move up"
              disabled={index === 0}
              onPress={() => step(-1)}
            />
            <Button
              variant="chip"
              icon="arrow-down"
              label="Move down"
              disabled={isLast}
              onPress={() => step(1)}
            />
          </Row>
        )}
        {(!isLast || leg) && (
          <AppText variant="small" tone="secondary" style={styles.leg}>
            {isLast ? `Back to the start: ${leg}` : leg}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", backgroundColor: colors.card, borderRadius: radius.field },
  rail: { width: size.target, alignItems: "center" },
  pin: { marginTop: (size.field - PIN_SIZE) / 2 },
  line: { flex: 1, width: 2, marginBottom: GAP_HEIGHT, backgroundColor: colors.hairline },
  insert: {
    position: "absolute",
    bottom: 0,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: 3,
    borderRadius: radius.small,
  },
  plus: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  body: { flex: 1 },
  moves: { paddingTop: space.xs },
  leg: { minHeight: GAP_HEIGHT, paddingVertical: space.xxs, paddingLeft: space.sm },
}));
