import Button from "../ui/Button";
import Notice from "../ui/Notice";

/** Why search or routing failed, with the two ways on. */
export default function PlanningProblem({ message, onRetry, onTypeDistance }) {
  return (
    <Notice tone="danger" message={message}>
      <Button variant="link" label="Retry" onPress={onRetry} />
      <Button variant="link" label="Type the distance" onPress={onTypeDistance} />
    </Notice>
  );
}
