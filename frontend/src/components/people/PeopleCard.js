import { LIMITS, emptyPerson, isBlank } from "@tripcost/domain";
import { useState } from "react";

import { SPLIT_LABELS, showMoney } from "../../services/display";
import { newId } from "../../services/ids";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import Segmented from "../ui/Segmented";
import PersonRow from "./PersonRow";

/** Who rides, who drives and who pays, with each share once the costs are known. */
export default function PeopleCard({ form: { draft, reading, edit } }) {
  const { participants, splitMode } = draft;
  const [addedId, setAddedId] = useState(null);
  const hasRoom = participants.length < LIMITS.participants;
  const change = (index, fields) => edit((next) => Object.assign(next.participants[index], fields));

  function add() {
    const person = emptyPerson(newId());
    setAddedId(person.id);
    edit((next) => next.participants.push(person));
  }

  const makeDriver = (index) =>
    edit((next) =>
      next.participants.forEach((person, other) => (person.isDriver = other === index)),
    );

  function shareOf(person) {
    const share = reading.quote?.shares[reading.counted.indexOf(person)];
    return share && showMoney(share, draft.currency);
  }

  return (
    <Card title="Who shares the cost">
      <Segmented
        label="Split among"
        options={SPLIT_LABELS}
        value={splitMode}
        onChange={(mode) => edit((next) => (next.splitMode = mode))}
      />
      {participants.map((person, index) => (
        <PersonRow
          key={person.id}
          person={person}
          number={index + 1}
          share={shareOf(person)}
          error={reading.people[index].error}
          isNew={person.id === addedId}
          onRename={(name) => change(index, { name })}
          onSubmit={() =>
            index === participants.length - 1 && hasRoom && !isBlank(person.name) && add()
          }
          onDrive={() => makeDriver(index)}
          onPays={splitMode === "selected" && (() => change(index, { pays: !person.pays }))}
          onRemove={
            participants.length > 1 && (() => edit((next) => next.participants.splice(index, 1)))
          }
        />
      ))}
      <Notice tone="warning" message={reading.payers.error?.message} />
      {hasRoom ? (
        <Button variant="secondary" icon="user-plus" label="Add person" onPress={add} />
      ) : (
        <Notice message={`A trip can have at most ${LIMITS.participants} people.`} />
      )}
    </Card>
  );
}
