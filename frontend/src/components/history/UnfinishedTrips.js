import { useNavigation } from "@react-navigation/native";
import { readDraft } from "@tripcost/domain";
import { useSelector } from "react-redux";

import { selectUnfinished } from "../../store/draftsSlice";
import DiscardDraft from "../steps/DiscardDraft";
import { stepsOf } from "../steps/steps";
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

/** Half-entered trips. A drive that is still being set up or recorded has its own notice. */
export default function UnfinishedTrips() {
  return useSelector(selectUnfinished)
    .filter(({ kind, drive }) => kind === "planned" || drive)
    .map((draft) => <UnfinishedTrip key={draft.id} draft={draft} />);
}
