import { createContext, useContext, useEffect, useMemo, useState } from "react";

import { useSettled } from "./useSettled";

const TYPING_PAUSE_MS = 700;

export const FormCheckContext = createContext({ isRevealed: false, invalidInputs: new Set() });

/** `reveal()` shows every error of the form, and moves to the first field that has one. */
export function useFormCheck() {
  const [isRevealed, setIsRevealed] = useState(false);
  const [invalidInputs] = useState(() => new Set());
  return useMemo(() => {
    function reveal() {
      setIsRevealed(true);
      const [first] = invalidInputs;
      first?.current?.focus();
    }
    return { isRevealed, invalidInputs, reveal };
  }, [isRevealed, invalidInputs]);
}

/** Holds an error back while its field is untouched, or in the middle of being typed. */
export function useVisibleError(error, text, inputRef) {
  const { isRevealed, invalidInputs } = useContext(FormCheckContext);
  const isTyped = useSettled(text, TYPING_PAUSE_MS) === text && text !== "";
  const isInvalid = Boolean(error);
  useEffect(() => {
    if (!isInvalid) return undefined;
    invalidInputs.add(inputRef);
    return () => invalidInputs.delete(inputRef);
  }, [isInvalid, invalidInputs, inputRef]);
  return isRevealed || isTyped ? error : undefined;
}
