import { isSameName } from "@tripcost/domain";

import { newId } from "../../services/ids";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

/** A renamed person keeps their payment, unless the name is now someone else's. */
export default function PaidNote({ person, paid, onChange }) {
  if (!paid || isSameName(person.name, paid.name)) return null;
  return (
    <Notice
      tone="warning"
      message={`${paid.amount} was paid as ${paid.name}, and still counts here.`}
    >
      <Button
        variant="link"
        label="This is someone else"
        onPress={() => onChange({ id: newId() })}
      />
    </Notice>
  );
}
