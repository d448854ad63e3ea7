import { useIsFocused, useNavigation } from "@react-navigation/native";
import { readDraft } from "@tripcost/domain";
import { useSelector } from "react-redux";

import { selectUnfinished } from "../../store/draftsSlice";
import DiscardDraft from "./DiscardDraft";
import { stepsOf } from "./steps";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

function UnfinishedTrip({ draft }) {
  const navigation = useNavigation();
  const reading = readDraft(draft);
  const steps = stepsOf(draft);
  const { screen } = steps.find((step) => step.problem(reading)) ?? steps[steps.length - 1];
  return (
    <Notice
      title={reading.title.value || reading.defaultTitle}
      message={draft.isEdit ? "Has changes that are not saved yet." : "Not saved yet."}
    >
      <Button
        variant="link"
        label="Continue"
        onPress={() => navigation.navigate(screen, { draftId: draft.id })}
      />
      <DiscardDraft draft={draft} />
    </Notice>
  );
}

/** A notice for each half-entered trip that `isWanted`. */
export default function UnfinishedTrips({ isWanted }) {
  const drafts = useSelector(selectUnfinished);
  // Out of sight they would be redrawn on every keystroke of a draft.
  if (!useIsFocused()) return null;
  return drafts.filter(isWanted).map((draft) => <UnfinishedTrip key={draft.id} draft={draft} />);
}
