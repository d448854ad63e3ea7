import { isBlank } from "@tripcost/domain";

import { showDistance } from "../../services/display";
import NumberField from "../ui/NumberField";

/** A typed distance. It takes over from a route or from GPS as soon as there is text in it. */
export default function ManualDistanceField({ form: { draft, reading, edit }, ...props }) {
  const { text, unit } = draft.manualDistance;
  const { value, error } = draft.isManual ? reading.distance : {};
  return (
    <NumberField
      label={draft.roundTrip ? "Distance one way" : "Distance"}
      suffix={unit}
      value={text}
      error={error}
      hint={value && draft.roundTrip && `There and back: ${showDistance(value.distance)}`}
      onChangeText={(typed) =>
        edit((next) => {
          next.manualDistance.text = typed;
          next.isManual = !isBlank(typed);
        })
      }
      {...props}
    />
  );
}
