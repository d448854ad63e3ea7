import { readDraft } from "@tripcost/domain";
import { useCallback, useMemo } from "react";
import { useDispatch } from "react-redux";

import { editDraft } from "../store/draftsSlice";

/** `reading` holds each field's value or error, and `edit(recipe)` changes the draft in place. */
export function useDraft(draft) {
  const dispatch = useDispatch();
  const reading = useMemo(() => readDraft(draft), [draft]);
  const edit = useCallback((recipe) => dispatch(editDraft(draft.id, recipe)), [dispatch, draft.id]);
  return { draft, reading, edit };
}
