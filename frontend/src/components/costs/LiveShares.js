import { isBlank } from "@tripcost/domain";

import { showMoney } from "../../services/display";
import Card from "../ui/Card";
import MoneyRow from "../ui/MoneyRow";

/** Each share as the costs are typed, once the trip has people in it. */
export default function LiveShares({ form: { draft, reading } }) {
  const { quote, counted } = reading;
  if (!quote || counted.some(({ name }) => isBlank(name))) return null;
  return (
    <Card title="Each person">
      {counted.map(({ id, name }, index) => (
        <MoneyRow key={id} name={name} amount={showMoney(quote.shares[index], draft.currency)} />
      ))}
    </Card>
  );
}
