export default function linkRemovalsReducer(state = []) {
  return state;
}

export const loadLinkRemovals = () => async () => {};
