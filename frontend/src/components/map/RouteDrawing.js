import { fitToFrame, toSvgPath } from "@tripcost/domain";
import { useId, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { useColors } from "../../theme";
import Pin, { PIN_SIZE } from "./Pin";
import Scenery from "./Scenery";

const EVEN_INSET = { top: 28, right: 28, bottom: 28, left: 28 };
const ROUNDED = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" };
const TOUCH_WIDTH = 28;

// In a browser the library's onPress puts unknown attributes on the element, and only null
// stops it from replacing onClick.
const pressProps = (onPress) =>
  Platform.OS === "web" ? { onPress: null, onClick: onPress } : { onPress };

/**
 * Routes and numbered pins, drawn with no tile service. It fills its parent. `line` is the chosen
 * route's points, `alternatives` are `{ points, onPress }` and `pins` are `{ lat, lng, label }`.
 */
export default function RouteDrawing({
  line = [],
  alternatives = [],
  pins = [],
  inset = EVEN_INSET,
}) {
  const colors = useColors();
  const skyId = useId().replace(/\W/g, "");
  const [frame, setFrame] = useState(null);
  const everything = [line, pins, ...alternatives.map(({ points }) => points)].flat();
  const place = frame && everything.length > 0 && fitToFrame(everything, { ...frame, inset });
  const chosenPath = place && toSvgPath(line, place);

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapBottom }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
    >
      {frame && (
        <Svg width={frame.width} height={frame.height}>
          <Defs>
            <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.mapTop} />
              <Stop offset="1" stopColor={colors.mapBottom} />
            </LinearGradient>
          </Defs>
          <Rect width={frame.width} height={frame.height} fill={`url(#${skyId})`} />
          <Scenery width={frame.width} height={frame.height} isMap={Boolean(place)} />
          {alternatives.map(({ points, onPress }, index) => {
            const path = { ...ROUNDED, d: toSvgPath(points, place), ...pressProps(onPress) };
            return [
              <Path key="seen" {...path} stroke={colors.mapAlternative} strokeWidth={3} />,
              <Path
                key="touched"
                {...path}
                testID={`alternative-${index}`}
                stroke="transparent"
                strokeWidth={TOUCH_WIDTH}
              />,
            ];
          })}
          {chosenPath && (
            <>
              <Path {...ROUNDED} d={chosenPath} stroke={colors.mapInk} strokeWidth={8} />
              <Path {...ROUNDED} d={chosenPath} stroke={colors.accent} strokeWidth={4} />
            </>
          )}
        </Svg>
      )}
      {place &&
        pins.map((pin) => {
          const { x, y } = place(pin);
          const corner = { left: x - PIN_SIZE / 2, top: y - PIN_SIZE / 2 };
          return <Pin key={pin.label} label={pin.label} style={[styles.pin, corner]} />;
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: "absolute", pointerEvents: "none" },
});
