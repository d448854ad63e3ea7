import { useColors } from "../../theme";
import { ICON_SHAPES } from "./iconShapes";

export default function Icon({ name, size = 16, tone = "action" }) {
  const { width, height, svgPathData } = ICON_SHAPES[name];
  return (
    <svg
      aria-hidden
      viewBox={`0 0 ${width} ${height}`}
      width={(size * width) / height}
      height={size}
      style={{ flexShrink: 0 }}
    >
      <path d={svgPathData} fill={useColors()[tone]} />
    </svg>
  );
}
