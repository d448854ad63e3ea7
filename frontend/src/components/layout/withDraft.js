import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useDraft } from "../../hooks/useDraft";
import { FormCheckContext, useFormCheck } from "../../hooks/useFormCheck";
import { selectDraft } from "../../store/draftsSlice";

/**
 * For a screen that works on the draft named by its `draftId`. The screen gets `form`, which is
 * `{ draft, reading, edit, check }`. When that draft is gone, History opens instead.
 */
export default function withDraft(DraftScreen) {
  function Form({ draft, ...props }) {
    const check = useFormCheck();
    return (
      <FormCheckContext value={check}>
        <DraftScreen {...props} form={{ ...useDraft(draft), check }} />
      </FormCheckContext>
    );
  }

  return function DraftGate({ navigation, route }) {
    const isFocused = useIsFocused();
    // A step that is out of sight catches up when it is back, and not on every keystroke.
    const draft = useSelector(
      (state) => selectDraft(state, route.params.draftId),
      (shown, latest) => shown === latest || !isFocused,
    );
    const isLost = isFocused && !draft;
    useEffect(() => {
      if (isLost) navigation.popTo("Tabs");
    }, [isLost, navigation]);
    return draft ? <Form key={draft.id} {...{ draft, navigation, route }} /> : null;
  };
}
