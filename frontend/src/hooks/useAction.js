import { useMutation } from "@tanstack/react-query";
import { useDispatch } from "react-redux";

/** Dispatches a thunk and keeps its progress and failure for the screen to show. */
export function useAction(makeThunk, options) {
  const dispatch = useDispatch();
  return useMutation({ mutationFn: async (argument) => dispatch(makeThunk(argument)), ...options });
}
