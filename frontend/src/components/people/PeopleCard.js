import { LIMITS, emptyPerson, isBlank } from "@tripcost/domain";
import { useState } from "react";
import { useSelector } from "react-redux";

import { SPLIT_LABELS, showMoney } from "../../services/display";
import { newId } from "../../services/ids";
import { selectTrip } from "../../store/tripsSlice";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ConfirmDialog from "../ui/ConfirmDialog";
import Notice from "../ui/Notice";
import Segmented from "../ui/Segmented";
import PersonRow from "./PersonRow";

/** What a person had paid on the trip being edited, and under which name. */
function paymentOf(trip, { id }) {
  const amount = trip?.marks[id]?.amount;
  if (!amount) return null;
  const { name } = trip.participants.find((person) => person.id === id);
  return { id, name, amount: showMoney(amount, trip.currency) };
}

/** Who rides, who drives and who pays, with each share once the costs are known. */
export default function PeopleCard({ form }) {
  const { draft, reading, edit } = form;
  const { participants } = draft;
  const savedTrip = useSelector((state) => selectTrip(state, draft.id));
  const [addedId, setAddedId] = useState(null);
  const [leaving, setLeaving] = useState(null);
  const hasRoom = participants.length < LIMITS.participants;

  function add() {
    const person = emptyPerson(newId());
    setAddedId(person.id);
    edit((next) => next.participants.push(person));
  }

  function remove({ id }) {
    setLeaving(null);
    edit((next) => (next.participants = participants.filter((person) => person.id !== id)));
  }

  return (
    <Card title="Who shares the cost">
      <Segmented
        label="Split among"
        options={SPLIT_LABELS}
        value={draft.splitMode}
        onChange={(mode) => edit((next) => (next.splitMode = mode))}
      />
      {participants.map((person, index) => {
        const paid = paymentOf(savedTrip, person);
        const isLast = index === participants.length - 1;
        return (
          <PersonRow
            key={person.id}
            {...{ form, index, paid }}
            isNew={person.id === addedId}
            onSubmit={() => isLast && hasRoom && !isBlank(person.name) && add()}
            onRemove={participants.length > 1 && (() => (paid ? setLeaving(paid) : remove(person)))}
          />
        );
      })}
      <Notice tone="warning" message={reading.payers.error?.message} />
      {hasRoom ? (
        <Button variant="secondary" icon="user-plus" label="Add person" onPress={add} />
      ) : (
        <Notice message={`A trip can have at most ${LIMITS.participants} people.`} />
      )}
      {leaving && (
        <ConfirmDialog
          title="Remove someone who has paid?"
          message={`${leaving.name} has paid ${leaving.amount}, which is then due back. The trip will no longer show it.`}
          confirmLabel="Remove"
          onConfirm={() => remove(leaving)}
          onCancel={() => setLeaving(null)}
        />
      )}
    </Card>
  );
}
