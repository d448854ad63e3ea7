import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";

import { useReducedMotion } from "../../hooks/useReducedMotion";
import { useColors, useScheme } from "../../theme";
import Pin from "./Pin";
import RouteDrawing from "./RouteDrawing";

const EDGE_PADDING = { top: 40, right: 40, bottom: 40, left: 40 };
// Fitting a single point would zoom in as far as the map can.
const MARGIN_DEGREES = 0.002;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function cornersAround(points) {
  const edge = (pick, axis) =>
    points.reduce((found, point) => pick(found, point[axis]), points[0][axis]);
  return [
    {
      latitude: edge(Math.min, "lat") - MARGIN_DEGREES,
      longitude: edge(Math.min, "lng") - MARGIN_DEGREES,
    },
    {
      latitude: edge(Math.max, "lat") + MARGIN_DEGREES,
      longitude: edge(Math.max, "lng") + MARGIN_DEGREES,
    },
  ];
}

function PlatformMap({ line, alternatives, pins, inset = EDGE_PADDING, points }) {
  const colors = useColors();
  const scheme = useScheme();
  const isMotionReduced = useReducedMotion();
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);
  // As text, so that the camera moves only when what it should show has changed.
  const view = JSON.stringify({ corners: cornersAround(points), edgePadding: inset });

  useEffect(() => {
    if (!isReady) return;
    const { corners, edgePadding } = JSON.parse(view);
    map.current?.fitToCoordinates(corners, { edgePadding, animated: !isMotionReduced });
  }, [isReady, view, isMotionReduced]);

  return (
    <MapView
      // Google's map takes its theme only as it is created.
      key={scheme}
      ref={map}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      initialRegion={{ ...toCoordinate(points[0]), latitudeDelta: 0.2, longitudeDelta: 0.2 }}
      onMapReady={() => setIsReady(true)}
      showsUserLocation={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
    >
      {alternatives.map(({ points: alternative, onPress }, index) => (
        <Polyline
          key={index}
          testID={`alternative-${index}`}
          coordinates={alternative.map(toCoordinate)}
          strokeColor={colors.fieldEdge}
          strokeWidth={5}
          tappable
          onPress={onPress}
        />
      ))}
      {line.length > 1 && (
        <Polyline
          coordinates={line.map(toCoordinate)}
          strokeColor={colors.action}
          strokeWidth={6}
          zIndex={1}
        />
      )}
      {pins.map((pin) => (
        <Marker key={pin.label} coordinate={toCoordinate(pin)} anchor={{ x: 0.5, y: 0.5 }}>
          <Pin label={pin.label} />
        </Marker>
      ))}
    </MapView>
  );
}

/** Takes the same props as RouteDrawing, which stands in when there is nothing to put on a map. */
export default function RouteMap({ line = [], alternatives = [], pins = [], inset }) {
  const points = [line, pins, ...alternatives.map((alternative) => alternative.points)].flat();
  if (points.length === 0) return <RouteDrawing />;
  return <PlatformMap {...{ line, alternatives, pins, inset, points }} />;
}
