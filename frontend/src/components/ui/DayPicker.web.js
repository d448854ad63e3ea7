import { fieldSurface, space, type, useColors } from "../../theme";

const WHOLE_DAY = /^[12]\d{3}-\d\d-\d\d$/;

/** The browser's own date field. A half-typed date leaves the day as it was. */
export default function DayPicker({ label, day, onChange }) {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={day}
      min="1970-01-01"
      max="2999-12-31"
      onChange={({ target }) => WHOLE_DAY.test(target.value) && onChange(target.value)}
      onBlur={({ target }) => (target.value = day)}
      style={{
        ...fieldSurface(colors),
        boxSizing: "border-box",
        width: "100%",
        padding: `0 ${space.sm}px`,
        borderStyle: "solid",
        color: colors.text,
        fontFamily: type.body.fontFamily,
        fontSize: type.body.fontSize,
      }}
    />
  );
}
