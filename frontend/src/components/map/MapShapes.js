import { Marker, Polyline } from "react-native-maps";

import { useColors } from "../../theme";
import Pin from "./Pin";

export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

// iOS gives a tap to the nearest line that listens, so the chosen one has to listen too.
const stayChosen = () => {};

/** The lines and pins on a phone's map. */
export default function MapShapes({ line, alternatives, pins }) {
  const colors = useColors();
  return (
    <>
      {alternatives.map(({ points, onPress }, index) => (
        <Polyline
          key={index}
          testID={`alternative-${index}`}
          coordinates={points.map(toCoordinate)}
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
          tappable
          onPress={stayChosen}
        />
      )}
      {pins.map((pin) => (
        <Marker key={pin.label} coordinate={toCoordinate(pin)} anchor={{ x: 0.5, y: 0.5 }}>
          <Pin label={pin.label} />
        </Marker>
      ))}
    </>
  );
}
