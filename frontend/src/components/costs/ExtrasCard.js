import { EXTRA_TYPES, LIMITS, emptyExtra } from "@tripcost/domain";
import { useState } from "react";

import { EXTRA_LABELS } from "../../services/display";
import { newId } from "../../services/ids";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import ExtraRow from "./ExtraRow";

function nameOf(extras, index) {
  const { type } = extras[index];
  const earlier = extras.slice(0, index).filter((other) => other.type === type).length;
  return earlier === 0 ? EXTRA_LABELS[type] : `${EXTRA_LABELS[type]} ${earlier + 1}`;
}

export default function ExtrasCard({ form: { draft, reading, edit } }) {
  const { extras } = draft;
  const [addedId, setAddedId] = useState(null);
  const route = draft.isManual ? null : draft.route;
  const needsToll = route?.hasToll && !extras.some(({ type }) => type === "toll");

  function add(type) {
    const extra = emptyExtra(newId(), type);
    setAddedId(extra.id);
    edit((next) => next.extras.push(extra));
  }

  return (
    <Card title="Extras">
      {needsToll && (
        <Notice tone="warning" message="This route has a toll. Its price is not in the total yet.">
          <Button variant="link" label="Enter the toll" onPress={() => add("toll")} />
        </Notice>
      )}
      {route?.ferryKm > 0 && extras.length === 0 && (
        <Notice message="The ferry crossing burns no fuel. Add its fare here." />
      )}
      {extras.map((extra, index) => (
        <ExtraRow
          key={extra.id}
          name={nameOf(extras, index)}
          extra={extra}
          reading={reading.extras[index]}
          currency={draft.currency}
          isNew={extra.id === addedId}
          onChange={(change) => edit((next) => Object.assign(next.extras[index], change))}
          onRemove={() => edit((next) => next.extras.splice(index, 1))}
        />
      ))}
      {extras.length < LIMITS.extras ? (
        <Row>
          {EXTRA_TYPES.map((type) => (
            <Button
              key={type}
              variant="chip"
              icon="plus"
              label={EXTRA_LABELS[type]}
              aria-label={`Add ${type}`}
              onPress={() => add(type)}
            />
          ))}
        </Row>
      ) : (
        <Notice message={`A trip can have at most ${LIMITS.extras} extras.`} />
      )}
    </Card>
  );
}
